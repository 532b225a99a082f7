import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStyleHook, THEME} from '../helpers/theme';
import {AppText} from './AppText';
import {TouchTarget, type ITouchTargetProps} from './TouchTarget';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  plain: 'accent',
} as const;

const useLocalStyles = createStyleHook(({color, size}) => ({
  button: {
    flexDirection: 'row',
    gap: size.gap,
    paddingHorizontal: size.margin,
    paddingVertical: 4,
    borderRadius: size.radius,
  },
  primary: {backgroundColor: color.accent},
  secondary: {backgroundColor: color.control},
  destructive: {backgroundColor: color.control},
  plain: {paddingHorizontal: 12},
  label: {flexShrink: 1},
}));

interface ITextButtonProps extends ITouchTargetProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
}

export const TextButton: FC<ITextButtonProps> = ({
  label,
  variant = 'secondary',
  isBusy,
  style,
  ...targetProps
}) => {
  const styles = useLocalStyles();
  const color = LABEL_COLORS[variant];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...targetProps}>
      {isBusy && <ActivityIndicator aria-hidden color={THEME.color[color]} />}
      <AppText variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
};
