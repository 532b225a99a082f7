import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import type {IPoint} from '../../domain/geometry/types';

/** Every callback is a worklet. */
interface IPointerSurfaceProps {
  onStart: (point: IPoint) => void;
  onMove: (point: IPoint) => void;
  onEnd: (wasCancelled: boolean) => void;
}

/** Fills its parent and tracks the first finger only. A pan would average them. */
export const PointerSurface: FC<IPointerSurfaceProps> = ({
  onStart,
  onMove,
  onEnd,
}) => {
  const pointerId = useSharedValue<number | null>(null);

  const findTrackedTouch = ({changedTouches}: GestureTouchEvent) => {
    'worklet';
    return changedTouches.find(touch => touch.id === pointerId.value);
  };

  const stopTracking = (wasCancelled: boolean) => {
    'worklet';
    if (pointerId.value !== null) {
      pointerId.value = null;
      onEnd(wasCancelled);
    }
  };

  const gesture = Gesture.Manual()
    .onTouchesDown(({changedTouches}, stateManager) => {
      const touch = changedTouches[0];
      if (touch && pointerId.value === null) {
        pointerId.value = touch.id;
        onStart({x: touch.x, y: touch.y});
        stateManager.activate();
      }
    })
    .onTouchesMove(event => {
      const touch = findTrackedTouch(event);
      if (touch) {
        onMove({x: touch.x, y: touch.y});
      }
    })
    .onTouchesUp((event, stateManager) => {
      if (findTrackedTouch(event)) {
        stopTracking(false);
        stateManager.end();
      }
    })
    .onTouchesCancelled(() => stopTracking(true))
    .onFinalize(() => stopTracking(true));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
};
