import {useEffect, useEffectEvent} from 'react';
import {useServices} from './appContext';
import {useScreen} from './ScreenProvider';

/** Handles the system Back action while the caller is mounted and visible. */
export const useBackHandler = (onBack: () => void, isEnabled = true): void => {
  const {navigator} = useServices();
  const {isVisible} = useScreen();
  // Subscribing again on every render would change the handlers' order.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isVisible && isEnabled) {
      return navigator.onBackPress(() => {
        handleBack();
        return true;
      });
    }
  }, [navigator, isVisible, isEnabled]);
};
