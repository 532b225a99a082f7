import type {SkCanvas, SkPicture} from '@shopify/react-native-skia';
import {useEffect} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {useScreen} from '../../helpers/ScreenProvider';
import {recordDrawing} from '../../rendering/recording';

/**
 * Records the worklet `draw` on the UI runtime whenever `input` changes, and
 * owns the recordings. A covered screen records nothing.
 */
export const useRecording = <Value>(
  input: DerivedValue<Value>,
  draw: (canvas: SkCanvas, value: Value) => void,
): DerivedValue<SkPicture> => {
  const {isVisible} = useScreen();
  // Initially false because a derived value first runs on the JS thread, where
  // the UI runtime could dispose an image during the draw.
  const isEnabled = useSharedValue(false);
  useEffect(() => isEnabled.set(isVisible), [isEnabled, isVisible]);

  const recording = useDerivedValue(() =>
    recordDrawing(canvas => {
      if (isEnabled.value) {
        draw(canvas, input.value);
      }
    }),
  );

  // Disposal lags by one update, because a mounting Canvas reads the recording
  // from the JS thread and throws if it has just been disposed.
  const retiredRecording = useSharedValue<SkPicture | null>(null);
  useAnimatedReaction(
    () => recording.value,
    (current, previous) => {
      if (current !== previous) {
        retiredRecording.value?.dispose();
        retiredRecording.value = previous;
      }
    },
  );

  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        retiredRecording.value?.dispose();
        recording.value.dispose();
      }),
    [recording, retiredRecording],
  );

  return recording;
};
