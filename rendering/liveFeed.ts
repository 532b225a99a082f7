import {makeMutable} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {
  appendFrame,
  DELAY_MAX_PIXEL_COUNT,
  getFillCountdown,
} from '../domain/delayBuffer';
import type {IFrame} from '../services/camera';

/**
 * Owns every delivered camera image. All of its state changes on the UI runtime,
 * where the scene is also recorded, so no image is disposed during a draw.
 */
export const createLiveFeed = () => {
  const displayedFrame = makeMutable<IFrame | null>(null);
  const fillCountdown = makeMutable(0);
  const buffer = makeMutable<IFrame[]>([]);
  const delaySeconds = makeMutable(0);

  const replaceFrames = (
    nextBuffer: IFrame[],
    nextDisplayed: IFrame | null,
  ) => {
    'worklet';
    const ownedFrames = new Set([displayedFrame.value, ...buffer.value]);
    buffer.value = nextBuffer;
    displayedFrame.value = nextDisplayed;
    fillCountdown.value = getFillCountdown(nextBuffer, delaySeconds.value);
    ownedFrames.forEach(frame => {
      if (frame && frame !== nextDisplayed && !nextBuffer.includes(frame)) {
        frame.image.dispose();
      }
    });
  };

  const receiveFrame = (frame: IFrame) => {
    'worklet';
    // Full-size frames still arrive just after Delay starts.
    const isOversized =
      delaySeconds.value > 0 &&
      frame.image.width() * frame.image.height() > DELAY_MAX_PIXEL_COUNT;
    const nextBuffer = appendFrame(buffer.value, frame, delaySeconds.value);
    if (isOversized || !nextBuffer.includes(frame)) {
      frame.image.dispose();
    } else {
      replaceFrames(nextBuffer, nextBuffer[0] ?? null);
    }
  };

  /** Empties the buffer. The displayed frame stays until the next one arrives. */
  const restartBuffer = (nextDelaySeconds: number) =>
    scheduleOnUI(() => {
      'worklet';
      delaySeconds.value = nextDelaySeconds;
      replaceFrames([], displayedFrame.value);
    });

  const releaseFrames = () =>
    scheduleOnUI(() => {
      'worklet';
      replaceFrames([], null);
    });

  return {
    displayedFrame,
    fillCountdown,
    receiveFrame,
    restartBuffer,
    releaseFrames,
  };
};

export type LiveFeed = ReturnType<typeof createLiveFeed>;
