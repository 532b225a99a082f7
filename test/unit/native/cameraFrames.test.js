import {Skia} from '@shopify/react-native-skia';
import {DELAY_MAX_PIXEL_COUNT} from '../../../domain/delayBuffer';
import {createFrameCallback} from '../../../native/camera/frameCallback';
import {createLiveFeed} from '../../../rendering/liveFeed';
import {deserializeWorklet} from '../support/workletRuntime';

const mockThreads = {pendingJobs: [], threadId: 0};

jest.mock('react-native-vision-camera-worklets', () => ({
  getCurrentThreadMarker: require('../support/workletRuntime').markNative(
    () => mockThreads.threadId,
  ),
}));

jest.mock('react-native-reanimated', () => ({makeMutable: value => ({value})}));

jest.mock('react-native-worklets', () => {
  const {markNative} = require('../support/workletRuntime');
  const enqueueJob = markNative((job, ...args) => {
    mockThreads.pendingJobs.push(() => job(...args));
  });
  return {
    scheduleOnRN: enqueueJob,
    scheduleOnUI: enqueueJob,
    createSynchronizable: value =>
      markNative({
        getBlocking: () => value,
        setBlocking: next => (value = next),
      }),
  };
});

const runPendingJobs = () => {
  while (mockThreads.pendingJobs.length > 0) {
    mockThreads.pendingJobs.shift()();
  }
};

let resources, failingStep;

const runStep = name => {
  if (name === failingStep) {
    throw new Error(`Injected failure in ${name}.`);
  }
};

const acquireResource = (kind, {width = 1280, height = 720} = {}) => {
  runStep(kind);
  const record = {kind, releaseCount: 0};
  resources.push(record);
  const release = () => record.releaseCount++;
  return {width: () => width, height: () => height, dispose: release, release};
};

const createSurface = (width, height) => {
  const ignoreCall = () => {};
  return {
    width: () => width,
    height: () => height,
    flush: ignoreCall,
    dispose: ignoreCall,
    getCanvas: () => ({
      save: ignoreCall,
      restore: ignoreCall,
      translate: ignoreCall,
      scale: ignoreCall,
      rotate: ignoreCall,
      drawImageOptions: () => runStep('draw'),
    }),
    makeImageSnapshot: () => ({
      ...acquireResource('snapshot'),
      makeNonTextureImage: () =>
        acquireResource('rasterImage', {width, height}),
    }),
  };
};

const startCamera = (maxPixelCount = Infinity) => {
  const feed = createLiveFeed();
  const statuses = [];
  const frameCallback = deserializeWorklet(
    createFrameCallback({
      maxPixelCount,
      onFrame: feed.receiveFrame,
      onStatusChange: status => statuses.push(status),
    }),
  );
  const sendFrame = () => {
    try {
      frameCallback({
        ...acquireResource('frame'),
        orientation: 'left',
        isMirrored: false,
        getNativeBuffer: () => acquireResource('buffer'),
      });
    } catch (error) {
      // The camera library catches and logs what the callback throws.
      expect(error.message).toMatch(/^Injected failure/);
    }
  };
  return {feed, statuses, sendFrame};
};

const countResources = kind =>
  resources.filter(resource => resource.kind === kind).length;
const listUnbalancedResources = () =>
  resources.filter(({releaseCount}) => releaseCount !== 1);

beforeEach(() => {
  resources = [];
  failingStep = undefined;
  mockThreads.pendingJobs = [];
  Skia.Surface.MakeOffscreen = createSurface;
  Skia.Image.MakeImageFromNativeBuffer = () => acquireResource('sensorImage');
});

test.each([
  ['nothing fails', []],
  [
    'each step sometimes throws',
    ['buffer', 'sensorImage', 'draw', 'snapshot', 'rasterImage'],
  ],
])(
  '10,000 frames release every resource exactly once when %s',
  (_name, failingSteps) => {
    const {feed, sendFrame} = startCamera(DELAY_MAX_PIXEL_COUNT);
    for (let index = 0; index < 10_000; index++) {
      mockThreads.threadId = index % 4;
      failingStep = failingSteps[index % 11];
      sendFrame();
      if (index % 1000 === 0) {
        feed.restartBuffer(index % 2000 === 0 ? 5 : 0);
      }
      if (index % 3 !== 0) {
        runPendingJobs();
      }
    }
    runPendingJobs();
    feed.releaseFrames();
    runPendingJobs();

    expect(countResources('frame')).toBe(10_000);
    expect(countResources('rasterImage')).toBeGreaterThan(3000);
    expect(listUnbalancedResources()).toEqual([]);
  },
);

test('a stalled consumer holds one image however many frames arrive', () => {
  const {sendFrame} = startCamera();
  Array.from({length: 100}, sendFrame);
  expect(listUnbalancedResources()).toEqual([
    {kind: 'rasterImage', releaseCount: 0},
  ]);
});

test('a failed frame reports a failure, and the next good frame clears it', () => {
  const {sendFrame, statuses} = startCamera();
  for (failingStep of ['sensorImage', undefined, undefined]) {
    sendFrame();
    runPendingJobs();
  }
  expect(statuses).toEqual(['failed', 'running']);
});
