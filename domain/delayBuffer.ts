import {isSameSize} from './geometry/rect';
import type {ISize} from './geometry/types';

const FRAMES_PER_SECOND = 15;

/** 75 RGBA frames of this size take 57 MB. */
export const DELAY_MAX_PIXEL_COUNT = 190_000;

interface ITimedFrame {
  size: ISize;
  timestampMs: number;
}

// Fixed time slots keep the rate at 15 fps whatever the camera's rate or jitter.
const getSlotIndex = (frame: ITimedFrame): number => {
  'worklet';
  return Math.floor((frame.timestampMs * FRAMES_PER_SECOND) / 1000);
};

/** Returns how many slots `frame` must still age before it is displayed. */
const getRemainingSlotCount = (
  frame: ITimedFrame,
  newestFrame: ITimedFrame,
  delaySeconds: number,
): number => {
  'worklet';
  const slotSpan = Math.ceil(delaySeconds * FRAMES_PER_SECOND) - 1;
  return Math.max(
    0,
    slotSpan - (getSlotIndex(newestFrame) - getSlotIndex(frame)),
  );
};

/**
 * Returns the buffer after `frame` arrives, oldest first. Index 0 is the frame
 * to display. The caller releases the frames that the result omits.
 */
export const appendFrame = <Frame extends ITimedFrame>(
  buffer: Frame[],
  frame: Frame,
  delaySeconds: number,
): Frame[] => {
  'worklet';
  const lastFrame = buffer[buffer.length - 1];
  if (
    delaySeconds === 0 ||
    !lastFrame ||
    !isSameSize(lastFrame.size, frame.size) ||
    frame.timestampMs < lastFrame.timestampMs
  ) {
    return [frame];
  }
  if (getSlotIndex(frame) === getSlotIndex(lastFrame)) {
    return buffer;
  }
  const dueCount = buffer.filter(
    buffered => getRemainingSlotCount(buffered, frame, delaySeconds) === 0,
  ).length;
  return [...buffer.slice(Math.max(0, dueCount - 1)), frame];
};

/** Returns the whole seconds until `buffer` spans the delay; 0 once it does. */
export const getFillCountdown = (
  buffer: ITimedFrame[],
  delaySeconds: number,
): number => {
  'worklet';
  const oldestFrame = buffer[0];
  const newestFrame = buffer[buffer.length - 1];
  const remainingSeconds =
    oldestFrame && newestFrame
      ? getRemainingSlotCount(oldestFrame, newestFrame, delaySeconds) /
        FRAMES_PER_SECOND
      : delaySeconds;
  return Math.ceil(remainingSeconds);
};
