import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {isSameSize} from '../domain/geometry/rect';
import type {IRect} from '../domain/geometry/types';

/** Returns a view's bounds in its own coordinates, and its `onLayout` handler. */
export const useLayoutBounds = () => {
  const [bounds, setBounds] = useState<IRect>({
    x: 0,
    y: 0,
    width: 0,
    height: 0,
  });
  const handleLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      const nextBounds = {
        x: 0,
        y: 0,
        width: layout.width,
        height: layout.height,
      };
      setBounds(current =>
        isSameSize(current, nextBounds) ? current : nextBounds,
      );
    },
    [],
  );
  return [bounds, handleLayout] as const;
};
