import type {IPoint} from '../../domain/geometry/types';

/** An animated style that moves a view to `topLeft`, or hides it for null. */
export const getPositionStyle = (topLeft: IPoint | null) => {
  'worklet';
  return {
    opacity: topLeft ? 1 : 0,
    transform: [{translateX: topLeft?.x ?? 0}, {translateY: topLeft?.y ?? 0}],
  };
};
