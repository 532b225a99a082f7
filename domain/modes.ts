import {NO_EFFECTS, type IEffects} from './effects';
import type {ModeParams} from './modeParams';

const BLACK_MIRROR_CONTRAST = 1.1;

interface IModeTraits {
  isFree: boolean;
  showsGuides: boolean;
  locksExposure: boolean;
  requiresLiveSource: boolean;
  touchAction: 'toggleBars' | 'editCrop' | 'sampleValue';
  getEffects: (params: ModeParams) => Partial<IEffects>;
}

const DEFAULT_TRAITS: IModeTraits = {
  isFree: false,
  showsGuides: false,
  locksExposure: false,
  requiresLiveSource: false,
  touchAction: 'toggleBars',
  getEffects: () => ({}),
};

const defineMode = <IconName extends string>(
  icon: IconName,
  traits: Partial<IModeTraits>,
) => ({icon, ...DEFAULT_TRAITS, ...traits});

/** In mode strip order. */
export const MODES = {
  mirror: defineMode('swap', {isFree: true, showsGuides: true}),
  composition: defineMode('borderless-table', {
    isFree: true,
    showsGuides: true,
    touchAction: 'editCrop',
  }),
  blackMirror: defineMode('tablet', {
    getEffects: ({darkness}) => ({
      colorFilter: {
        kind: 'tone',
        contrast: BLACK_MIRROR_CONTRAST,
        gain: 1 - darkness,
      },
    }),
  }),
  grayscale: defineMode('bg-colors', {
    getEffects: ({grayscaleEnabled, contrast}) => ({
      colorFilter: grayscaleEnabled ? {kind: 'tone', contrast, gain: 1} : null,
    }),
  }),
  stepBack: defineMode('fullscreen-exit', {
    getEffects: ({stepScale}) => ({stepScale}),
  }),
  fog: defineMode('cloud', {
    getEffects: ({fogRadius}) => ({blurRadius: fogRadius}),
  }),
  temperature: defineMode('fire', {
    locksExposure: true,
    getEffects: ({tempIntensity}) => ({
      colorFilter: {kind: 'temperature', intensity: tempIntensity},
    }),
  }),
  value: defineMode('aim', {locksExposure: true, touchAction: 'sampleValue'}),
  delay: defineMode('history', {
    requiresLiveSource: true,
    getEffects: ({delaySeconds}) => ({delaySeconds}),
  }),
};

export type ModeId = keyof typeof MODES;

export const MODE_IDS = Object.keys(MODES) as ModeId[];
export const FALLBACK_MODE: ModeId = 'mirror';

export const getModeEffects = (
  modeId: ModeId,
  params: ModeParams,
): IEffects => ({...NO_EFFECTS, ...MODES[modeId].getEffects(params)});
