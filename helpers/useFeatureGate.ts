import type {Feature} from '../domain/gating';
import {useStoreSelector} from '../store/hooks';
import {selectIsUnlocked} from '../store/selectors';
import {useNavigation} from './useNavigation';

/** `runGated` runs `action` now or, if `feature` is locked, after a purchase. */
export const useFeatureGate = (feature: Feature) => {
  const isLocked = !useStoreSelector(state => selectIsUnlocked(state, feature));
  const {showModal} = useNavigation();
  const runGated = (action: () => void) =>
    isLocked
      ? showModal({name: 'paywall', props: {onUnlocked: action}})
      : action();
  return {isLocked, runGated};
};
