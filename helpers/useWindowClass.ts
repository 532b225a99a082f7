import {useSafeAreaFrame} from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;

/** Classifies the window, not the device, so that split screen counts as a phone. */
export const useWindowClass = () => {
  const {width, height} = useSafeAreaFrame();
  if (Math.min(width, height) >= TABLET_MIN_SIDE) {
    return 'tablet';
  }
  return width > height ? 'landscapePhone' : 'portraitPhone';
};
