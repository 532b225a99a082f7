import type {FC} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/icons/IconButton';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {
  selectActiveMode,
  selectIsExposureLocked,
} from '../../../store/selectors';
import type {IMainControlProps} from '../controls/controlProps';
import {MODE_CONTROLS} from '../controls/modeControls';
import {messages} from '../messages';

const useLocalStyles = createStyleHook(({size}) => ({
  bar: {alignItems: 'center', justifyContent: 'center', gap: 4},
  horizontal: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.maxFormWidth,
    minHeight: 56,
    paddingTop: size.gap,
    paddingHorizontal: size.gap,
  },
  vertical: {flex: 1, width: 74, paddingVertical: size.gap},
}));

interface IControlBarProps extends IMainControlProps {
  onMoreControls: () => void;
}

/** The active mode's main control, and "…" if it has others. */
export const ControlBar: FC<IControlBarProps> = ({
  onMoreControls,
  ...controlProps
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const {Main, Secondary} = MODE_CONTROLS[useStoreSelector(selectActiveMode)];
  const isExposureLocked = useStoreSelector(selectIsExposureLocked);
  return (
    <View
      style={[
        styles.bar,
        controlProps.isVertical ? styles.vertical : styles.horizontal,
      ]}>
      <Main {...controlProps} />
      {(Secondary || isExposureLocked) && (
        <IconButton
          icon="ellipsis"
          label={formatText(messages['action.moreControls'])}
          onPress={onMoreControls}
        />
      )}
    </View>
  );
};
