import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import type {IRect} from '../domain/geometry/types';
import {createStyleHook} from '../helpers/theme';

const useLocalStyles = createStyleHook(() => ({
  view: {position: 'absolute', pointerEvents: 'box-none'},
}));

interface IPositionedViewProps extends ViewProps {
  rect: IRect;
}

/** Occupies `rect` in its parent. Only its children receive touches. */
export const PositionedView: FC<IPositionedViewProps> = ({
  rect: {x, y, width, height},
  style,
  ...viewProps
}) => {
  const styles = useLocalStyles();
  return (
    <View
      style={[styles.view, {left: x, top: y, width, height}, style]}
      {...viewProps}
    />
  );
};
