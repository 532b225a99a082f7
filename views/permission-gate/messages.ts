import {defineScopedMessages} from '../../helpers/text';

export const messages = defineScopedMessages('permissionGate', {
  title: 'Counterproof',
  'reason.request':
    'Point the camera at your work and see it reversed, as if for the first time. For that, Counterproof needs the camera.',
  'reason.denied':
    'Camera access is off. Turn it on in Settings for a live mirror, or work from a photo.',
  'reason.unavailable':
    'This device has no camera, but you can work from a photo.',
  privacy: 'Nothing leaves this device.',
  'action.allow': 'Allow',
  'action.usePhoto': 'Use a photo instead',
});
