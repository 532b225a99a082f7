export type ColorFilter =
  | {kind: 'tone'; contrast: number; gain: number}
  | {kind: 'temperature'; intensity: number};

/** What a mode does to the picture. The scene knows effects, not modes. */
export interface IEffects {
  colorFilter: ColorFilter | null;
  /** In pixels of a picture whose short side is 720. Overrides `colorFilter`. */
  blurRadius: number;
  /** Size relative to the fitted picture; null means no gray surround. */
  stepScale: number | null;
  delaySeconds: number;
}

export const NO_EFFECTS: IEffects = {
  colorFilter: null,
  blurRadius: 0,
  stepScale: null,
  delaySeconds: 0,
};
