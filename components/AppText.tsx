import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';
import {createStyleHook, THEME, type ColorRole} from '../helpers/theme';

/** Bars share the screen with the picture, so their text grows less. */
const BAR_MAX_FONT_SCALE = 1.3;

const useLocalStyles = createStyleHook(() => ({
  display: {fontSize: 30, fontWeight: '600'},
  heading: {fontSize: 18, fontWeight: '600'},
  strong: {fontSize: 15, fontWeight: '600'},
  body: {fontSize: 15},
  caption: {fontSize: 13},
  bar: {fontSize: 11},
  centered: {textAlign: 'center'},
}));

interface IAppTextProps extends TextProps {
  variant?: 'display' | 'heading' | 'strong' | 'body' | 'caption' | 'bar';
  color?: ColorRole;
  isCentered?: boolean;
}

export const AppText: FC<IAppTextProps> = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}) => {
  const styles = useLocalStyles();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'bar' ? BAR_MAX_FONT_SCALE : undefined}
      style={[
        styles[variant],
        {color: THEME.color[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};
