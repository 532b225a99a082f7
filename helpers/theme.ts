import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

/** Every gray is neutral, so that the interface never biases color judgement. */
export const THEME = {
  color: {
    background: '#000000',
    surface: '#1c1c1c',
    control: '#2e2e2e',
    border: '#8a8a8a',
    scrim: '#000000b8',
    text: '#ffffff',
    secondaryText: '#c4c4c4',
    accent: '#e8b454',
    onAccent: '#000000',
    error: '#ff8a80',
  },
  size: {
    touchTarget: 44,
    margin: 16,
    gap: 8,
    radius: 4,
    maxFormWidth: 560,
  },
} as const;

export type ColorRole = keyof typeof THEME.color;

export const createStyleHook =
  <Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (theme: typeof THEME) => Styles,
  ) =>
  () =>
    useMemo(() => StyleSheet.create(createStyles(THEME)), []);
