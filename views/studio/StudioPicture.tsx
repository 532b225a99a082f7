import type {FC} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {ActiveModeViewport} from '../../components/viewport/ActiveModeViewport';
import type {IPictureProps} from '../../components/viewport/usePictureTransform';
import type {Crop} from '../../domain/crop';
import type {IPictureLayout, IRect} from '../../domain/geometry/types';
import {MODES} from '../../domain/modes';
import type {IToneSample} from '../../domain/tone';
import {useFormatText} from '../../helpers/text';
import {useStoreSelector} from '../../store/hooks';
import {selectActiveMode} from '../../store/selectors';
import {selectStillPath} from '../../store/session';
import {AccessibleCropFrame} from './crop/AccessibleCropFrame';
import {CropDragSurface} from './crop/CropDragSurface';
import {messages} from './messages';
import {ValuePicker} from './value/ValuePicker';

interface IStudioPictureProps extends IPictureProps {
  picture: IPictureLayout | null;
  uncoveredArea: IRect;
  toneSample: SharedValue<IToneSample | null>;
  showsBars: boolean;
  onToggleBars: () => void;
}

/** The picture, and the touch layer of the active mode. */
export const StudioPicture: FC<IStudioPictureProps> = ({
  picture,
  uncoveredArea,
  toneSample,
  showsBars,
  onToggleBars,
  ...pictureProps
}) => {
  const formatText = useFormatText();
  const {touchAction} = MODES[useStoreSelector(selectActiveMode)];
  const stillPath = useStoreSelector(selectStillPath);
  const draftCrop = useSharedValue<Crop | null>(null);
  const isEditingCrop = touchAction === 'editCrop';
  return (
    <>
      <ActiveModeViewport
        {...pictureProps}
        draftCrop={isEditingCrop ? draftCrop : undefined}
      />
      {isEditingCrop && picture && <AccessibleCropFrame picture={picture} />}
      {isEditingCrop && (
        <CropDragSurface {...pictureProps} draftCrop={draftCrop} />
      )}
      {touchAction === 'sampleValue' && (
        // The key discards the reading when the source changes.
        <ValuePicker
          key={stillPath}
          {...pictureProps}
          loupeBounds={uncoveredArea}
          toneSample={toneSample}
        />
      )}
      {touchAction === 'toggleBars' && (
        <Pressable
          role="button"
          aria-label={formatText(
            messages[showsBars ? 'action.hideBars' : 'action.showBars'],
          )}
          style={StyleSheet.absoluteFill}
          onPress={onToggleBars}
        />
      )}
    </>
  );
};
