import type {FC} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStyleHook} from '../helpers/theme';

const useLocalStyles = createStyleHook(({size}) => ({
  target: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
}));

export interface ITouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: at least 44 pt, and dimmed while pressed. */
export const TouchTarget: FC<ITouchTargetProps> = ({
  style,
  ...pressableProps
}) => {
  const styles = useLocalStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};
