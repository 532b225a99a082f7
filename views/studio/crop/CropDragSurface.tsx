import {useEffect, type FC} from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  usePictureTransform,
  type IPictureProps,
} from '../../../components/viewport/usePictureTransform';
import type {Crop} from '../../../domain/crop';
import {applyCropDrag, type ICropDrag} from '../../../domain/geometry/cropDrag';
import {findCropHandle} from '../../../domain/geometry/cropHandles';
import {getCropRect} from '../../../domain/geometry/cropPlacement';
import type {IPoint} from '../../../domain/geometry/types';
import {PointerSurface} from '../PointerSurface';
import {useParam} from '../useParam';
import {CropRatioBadge} from './CropRatioBadge';

interface IActiveDrag extends ICropDrag {
  startPoint: IPoint;
}

interface ICropDragSurfaceProps extends IPictureProps {
  draftCrop: SharedValue<Crop | null>;
}

/** Updates `draftCrop` on the UI thread and writes the store when a drag ends. */
export const CropDragSurface: FC<ICropDragSurfaceProps> = ({
  draftCrop,
  ...pictureProps
}) => {
  const [storedCrop, setStoredCrop] = useParam('crop');
  const transform = usePictureTransform(pictureProps);
  const activeDrag = useSharedValue<IActiveDrag | null>(null);

  const startDrag = (startPoint: IPoint) => {
    'worklet';
    const picture = transform.value;
    const crop = draftCrop.value ?? storedCrop;
    const handle =
      picture && findCropHandle(getCropRect(crop, picture), startPoint);
    activeDrag.value = picture && handle && {crop, handle, picture, startPoint};
  };

  const updateDrag = ({x, y}: IPoint) => {
    'worklet';
    const drag = activeDrag.value;
    if (drag) {
      draftCrop.value = applyCropDrag(drag, {
        x: x - drag.startPoint.x,
        y: y - drag.startPoint.y,
      });
    }
  };

  const endDrag = (wasCancelled: boolean) => {
    'worklet';
    if (!activeDrag.value) {
      return;
    }
    activeDrag.value = null;
    if (wasCancelled) {
      draftCrop.value = null;
    } else if (draftCrop.value) {
      scheduleOnRN(setStoredCrop, draftCrop.value);
    }
  };

  // A rotation or a flip invalidates the coordinates of a drag.
  useAnimatedReaction(
    () => transform.value,
    (current, previous) => current !== previous && endDrag(true),
  );

  // The draft stays until the store's crop has replaced it, so nothing flickers.
  useEffect(() => () => draftCrop.set(null), [draftCrop, storedCrop]);

  return (
    <>
      <CropRatioBadge activeDrag={activeDrag} draftCrop={draftCrop} />
      <PointerSurface onStart={startDrag} onMove={updateDrag} onEnd={endDrag} />
    </>
  );
};
