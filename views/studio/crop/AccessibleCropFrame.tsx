import type {FC} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {PositionedView} from '../../../components/PositionedView';
import {createCrop, getCropRect} from '../../../domain/geometry/cropPlacement';
import {
  applyCropStep,
  CROP_STEP_NAMES,
} from '../../../domain/geometry/cropSteps';
import type {IPictureLayout} from '../../../domain/geometry/types';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {messages} from '../messages';
import {useParam} from '../useParam';

const useLocalStyles = createStyleHook(() => ({frame: {flex: 1}}));

interface IAccessibleCropFrameProps {
  picture: IPictureLayout;
}

/** An invisible element through which a screen reader edits the crop. */
export const AccessibleCropFrame: FC<IAccessibleCropFrameProps> = ({
  picture,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const [crop, setCrop] = useParam('crop');
  const cropRect = getCropRect(crop, picture);
  const {x, y, w, h} = createCrop(crop.aspect, cropRect, {
    ...picture,
    flipped: false,
  });

  const handleAction = ({nativeEvent}: AccessibilityActionEvent) => {
    const stepName = CROP_STEP_NAMES.find(
      name => name === nativeEvent.actionName,
    );
    if (stepName) {
      setCrop(applyCropStep(crop, stepName, picture));
    }
  };

  return (
    <PositionedView rect={cropRect}>
      <View
        accessible
        role="img"
        aria-label={formatText(messages['crop.frame'])}
        aria-valuetext={formatText(messages['crop.position'], {
          left: x,
          top: y,
          width: w,
          height: h,
        })}
        accessibilityActions={CROP_STEP_NAMES.map(name => ({
          name,
          label: formatText(messages[`crop.action.${name}`]),
        }))}
        onAccessibilityAction={handleAction}
        style={styles.frame}
      />
    </PositionedView>
  );
};
