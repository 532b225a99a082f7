import type {Dispatch, FC, ReactNode, SetStateAction} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IInsets} from '../../../domain/geometry/types';
import {createStyleHook} from '../../../helpers/theme';

const useLocalStyles = createStyleHook(({color}) => ({
  row: {flexDirection: 'row', pointerEvents: 'box-none'},
  center: {flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none'},
  occupied: {backgroundColor: color.scrim},
}));

interface IBarLayoutProps {
  /** Puts the action bar and the control bar beside the picture. */
  isVertical: boolean;
  actionBar: ReactNode;
  controlBar: ReactNode;
  modeStrip: ReactNode;
  /** Reports how much of each edge the bars and the safe area cover. */
  onInsetsChange: Dispatch<SetStateAction<IInsets>>;
}

export const BarLayout: FC<IBarLayoutProps> = ({
  isVertical,
  actionBar,
  controlBar,
  modeStrip,
  onInsetsChange,
}) => {
  const styles = useLocalStyles();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const paddings = {
    top: {paddingTop: top},
    bottom: {paddingBottom: bottom},
    left: {paddingTop: top, paddingBottom: bottom, paddingLeft: left},
    right: {paddingTop: top, paddingBottom: bottom, paddingRight: right},
  };

  const renderEdge = (edge: keyof IInsets, content: ReactNode) => {
    const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      const thickness =
        edge === 'left' || edge === 'right' ? layout.width : layout.height;
      onInsetsChange(insets =>
        insets[edge] === thickness ? insets : {...insets, [edge]: thickness},
      );
    };
    return (
      <View
        style={[paddings[edge], Boolean(content) && styles.occupied]}
        onLayout={handleLayout}>
        {content}
      </View>
    );
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {renderEdge('left', isVertical && actionBar)}
      <View style={styles.center}>
        {renderEdge('top', !isVertical && actionBar)}
        {renderEdge(
          'bottom',
          modeStrip && (
            <>
              {!isVertical && controlBar}
              {modeStrip}
            </>
          ),
        )}
      </View>
      {renderEdge('right', isVertical && controlBar)}
    </View>
  );
};
