import {MODE_IDS, type ModeId} from './modes';

const COMPACT_MODE_COUNT = 5;

/** The modes that the compact strip puts under More. */
export const OVERFLOW_MODE_IDS = MODE_IDS.slice(COMPACT_MODE_COUNT);

/** An active overflow mode takes the last position, so that it stays visible. */
export const listCompactModes = (activeMode: ModeId): ModeId[] =>
  OVERFLOW_MODE_IDS.includes(activeMode)
    ? [...MODE_IDS.slice(0, COMPACT_MODE_COUNT - 1), activeMode]
    : MODE_IDS.slice(0, COMPACT_MODE_COUNT);
