export const FREE_ASPECT = 'free';
const PRESET_ASPECTS = [FREE_ASPECT, '1:1', '4:5', '3:4', '2:3', '16:9'];
export const MAX_ASPECT_RATIO = 5;

/** Returns width / height for a "width:height" aspect, or null if it is free. */
export const getAspectRatio = (aspect: string): number | null => {
  'worklet';
  if (aspect === FREE_ASPECT) {
    return null;
  }
  const [width, height] = aspect.split(':');
  return Number(width) / Number(height);
};

export const swapAspect = (aspect: string): string => {
  'worklet';
  return aspect.split(':').reverse().join(':');
};

// The tolerance admits decimal pairs whose quotient rounds to just above 5.
export const isSupportedRatio = (ratio: number): boolean =>
  ratio > 0 && Math.max(ratio, 1 / ratio) <= MAX_ASPECT_RATIO + 1e-9;

export const isValidAspect = (aspect: string): boolean => {
  const ratio = getAspectRatio(aspect);
  return ratio === null || isSupportedRatio(ratio);
};

/** The presets, with `selectedAspect` replacing its swapped preset or appended. */
export const listAspectOptions = (selectedAspect: string): string[] => {
  const presets = PRESET_ASPECTS.map(preset =>
    swapAspect(preset) === selectedAspect ? selectedAspect : preset,
  );
  return presets.includes(selectedAspect)
    ? presets
    : [...presets, selectedAspect];
};
