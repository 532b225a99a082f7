import {Slider} from '@react-native-assets/slider';
import type {FC} from 'react';
import {clamp} from '../../domain/geometry/rect';
import type {INumericRange} from '../../domain/numericRange';
import {createStyleHook, THEME} from '../../helpers/theme';
import {AdjustableView} from '../AdjustableView';

const THUMB_SIZE = 22;

const useLocalStyles = createStyleHook(({size}) => ({
  horizontal: {
    flexGrow: 1,
    height: size.touchTarget,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  vertical: {
    flexGrow: 1,
    width: size.touchTarget,
    paddingVertical: THUMB_SIZE / 2,
  },
  slider: {flex: 1},
}));

interface IRangeSliderProps {
  label: string;
  range: INumericRange;
  value: number;
  valueText: string;
  isVertical?: boolean;
  onChange: (value: number) => void;
}

export const RangeSlider: FC<IRangeSliderProps> = ({
  label,
  range: {min, max, step},
  value,
  valueText,
  isVertical,
  onChange,
}) => {
  const styles = useLocalStyles();
  const increment = step || (max - min) / 10;

  // The library's thumb takes no label, so this view is the accessible element.
  return (
    <AdjustableView
      label={label}
      valueText={valueText}
      onAdjust={direction =>
        onChange(clamp(value + direction * increment, min, max))
      }
      style={isVertical ? styles.vertical : styles.horizontal}>
      <Slider
        aria-hidden
        vertical={isVertical}
        inverted={isVertical}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        thumbSize={THUMB_SIZE}
        trackHeight={3}
        thumbTintColor={THEME.color.text}
        minimumTrackTintColor={THEME.color.accent}
        maximumTrackTintColor={THEME.color.border}
        style={styles.slider}
        onValueChange={onChange}
      />
    </AdjustableView>
  );
};
