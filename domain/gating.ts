import {MODES, type ModeId} from './modes';

interface IGatingContext {
  hasFullStudio: boolean;
  hasStudies: boolean;
}

export type Feature = ModeId | 'expandedStrip' | 'saveStudies' | 'gallery';

/** The only rule that separates free features from Full Studio. */
export const isFeatureUnlocked = (
  feature: Feature,
  {hasFullStudio, hasStudies}: IGatingContext,
): boolean => {
  switch (feature) {
    case 'expandedStrip':
    case 'saveStudies':
      return hasFullStudio;
    case 'gallery':
      return hasFullStudio || hasStudies;
    default:
      return hasFullStudio || MODES[feature].isFree;
  }
};
