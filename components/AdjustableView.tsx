import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface IAdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** Presents its children to a screen reader as one slider. */
export const AdjustableView: FC<IAdjustableViewProps> = ({
  label,
  valueText,
  onAdjust,
  ...viewProps
}) => (
  <View
    accessible
    accessibilityRole="adjustable"
    aria-label={label}
    aria-valuetext={valueText}
    accessibilityActions={ACTIONS}
    onAccessibilityAction={({nativeEvent}) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
    }
    {...viewProps}
  />
);
