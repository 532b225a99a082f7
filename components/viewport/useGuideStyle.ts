import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {THEME} from '../../helpers/theme';
import type {IStrokeStyle} from '../../rendering/haloStroke';
import {useStoreSelector} from '../../store/hooks';
import {selectUserSettings} from '../../store/settings';

const LINE_WIDTH = 1.25;

const LINE_COLORS = {
  white: {color: 'white', haloColor: 'black'},
  black: {color: 'black', haloColor: 'white'},
  accent: {color: THEME.color.accent, haloColor: 'black'},
};

export const useGuideStyle = (): IStrokeStyle => {
  const {overlayColor, overlayOpacity} = useStoreSelector(selectUserSettings);
  const {scale} = useWindowDimensions();
  return useMemo(
    () => ({
      ...LINE_COLORS[overlayColor],
      opacity: overlayOpacity,
      width: LINE_WIDTH,
      pixelRatio: scale,
    }),
    [overlayColor, overlayOpacity, scale],
  );
};
