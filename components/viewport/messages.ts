import {defineScopedMessages} from '../../helpers/text';

export const messages = defineScopedMessages('viewport', {
  'camera.interrupted': 'Camera paused. It will resume by itself.',
  'camera.failed': 'The camera stopped working.',
  'still.failed':
    'This photo can no longer be opened. Choose it again, or use the camera.',
  'delay.filling': 'Filling…',
});
