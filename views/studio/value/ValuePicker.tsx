import {useEffect, type FC} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  usePictureTransform,
  type IPictureProps,
} from '../../../components/viewport/usePictureTransform';
import {
  mapToPicture,
  mapToScreen,
} from '../../../domain/geometry/pictureTransform';
import {translateInside} from '../../../domain/geometry/rect';
import type {IPoint, IRect} from '../../../domain/geometry/types';
import type {IToneSample} from '../../../domain/tone';
import {sampleTone} from '../../../rendering/toneSampling';
import {PointerSurface} from '../PointerSurface';
import {Loupe} from './Loupe';

interface IValuePickerProps extends IPictureProps {
  loupeBounds: IRect;
  toneSample: SharedValue<IToneSample | null>;
}

/** Samples the source under the finger. The last reading stays after release. */
export const ValuePicker: FC<IValuePickerProps> = ({
  source,
  area,
  flipped,
  loupeBounds,
  toneSample,
}) => {
  const transform = usePictureTransform({source, area, flipped});
  const isPressed = useSharedValue(false);
  // In picture coordinates, so that the marker follows the artwork on a flip.
  const samplePoint = useSharedValue<IPoint | null>(null);

  const movePointer = (point: IPoint) => {
    'worklet';
    if (transform.value) {
      const insidePoint = translateInside(
        {...point, width: 0, height: 0},
        transform.value.rect,
      );
      samplePoint.value = mapToPicture(transform.value, insidePoint);
      isPressed.value = true;
    }
  };

  const updateSample = () => {
    'worklet';
    if (isPressed.value && source.value && samplePoint.value) {
      toneSample.value = sampleTone(source.value, samplePoint.value);
    }
  };

  const releasePointer = () => {
    'worklet';
    // A short tap can end before the reaction below has run.
    updateSample();
    isPressed.value = false;
  };

  useAnimatedReaction(() => [source.value, samplePoint.value], updateSample);

  // Picture coordinates mean another place once a live picture has rotated.
  useAnimatedReaction(
    () => source.value?.size.width,
    (width, previousWidth) => {
      if (width !== previousWidth) {
        samplePoint.value = null;
      }
    },
  );

  useEffect(() => () => toneSample.set(null), [toneSample]);

  const screenPoint = useDerivedValue(
    () =>
      transform.value &&
      samplePoint.value &&
      mapToScreen(transform.value, samplePoint.value),
  );

  return (
    <>
      <Loupe point={screenPoint} bounds={loupeBounds} toneSample={toneSample} />
      <PointerSurface
        onStart={movePointer}
        onMove={movePointer}
        onEnd={releasePointer}
      />
    </>
  );
};
