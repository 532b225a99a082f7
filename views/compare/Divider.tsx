import {useRef, type FC} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {AdjustableView} from '../../components/AdjustableView';
import {sharedMessages} from '../../components/messages';
import {PositionedView} from '../../components/PositionedView';
import {centerRect, getCenter} from '../../domain/geometry/rect';
import {clampSplitFraction} from '../../domain/geometry/splitLayout';
import type {IRect} from '../../domain/geometry/types';
import {useFormatText} from '../../helpers/text';
import {createStyleHook, THEME} from '../../helpers/theme';
import {messages} from './messages';

const ACCESSIBILITY_STEP = 0.05;

const useLocalStyles = createStyleHook(({color}) => ({
  target: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  grip: {width: 4, height: 48, borderRadius: 2, backgroundColor: color.text},
  stackedGrip: {width: 48, height: 4},
}));

interface IDividerProps {
  rect: IRect;
  isStacked: boolean;
  trackLength: number;
  fraction: number;
  onChange: (fraction: number) => void;
}

export const Divider: FC<IDividerProps> = ({
  rect,
  isStacked,
  trackLength,
  fraction,
  onChange,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const dragStart = useRef({fraction, position: 0});

  // Absolute positions, because this view moves during the gesture.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({absoluteX, absoluteY}) => {
      dragStart.current = {
        fraction,
        position: isStacked ? absoluteY : absoluteX,
      };
    })
    .onUpdate(({absoluteX, absoluteY}) => {
      const distance =
        (isStacked ? absoluteY : absoluteX) - dragStart.current.position;
      onChange(
        clampSplitFraction(dragStart.current.fraction + distance / trackLength),
      );
    });

  const targetSize = {
    width: Math.max(rect.width, THEME.size.touchTarget),
    height: Math.max(rect.height, THEME.size.touchTarget),
  };
  return (
    <PositionedView rect={centerRect(targetSize, getCenter(rect))}>
      <GestureDetector gesture={gesture}>
        <AdjustableView
          label={formatText(messages.divider)}
          valueText={formatText(sharedMessages['format.percent'], {
            value: fraction,
          })}
          onAdjust={direction =>
            onChange(
              clampSplitFraction(fraction + direction * ACCESSIBILITY_STEP),
            )
          }
          style={styles.target}>
          <View style={[styles.grip, isStacked && styles.stackedGrip]} />
        </AdjustableView>
      </GestureDetector>
    </PositionedView>
  );
};
