import {defineScopedMessages} from '../helpers/text';

export const sharedMessages = defineScopedMessages('shared', {
  'action.back': 'Back',
  'action.cancel': 'Cancel',
  'action.close': 'Close',
  'action.compare': 'Compare',
  'action.done': 'Done',
  'action.openSettings': 'Open Settings',
  'action.retry': 'Retry',
  'state.locked': '{name}, locked',

  'mode.mirror': 'Mirror',
  'mode.composition': 'Composition',
  'mode.blackMirror': 'Black Mirror',
  'mode.grayscale': 'Grayscale',
  'mode.stepBack': 'Step Back',
  'mode.fog': 'Fog',
  'mode.temperature': 'Temperature',
  'mode.value': 'Value',
  'mode.delay': 'Delay',

  'camera.denied': 'Camera access is off.',
  'camera.unavailable': 'This device has no camera.',

  'study.reference': 'Reference',
  'study.missing': 'Picture missing',

  'format.percent': '{value, number, percent}',

  'restore.restored': 'Full Studio is restored.',
  'restore.nothingToRestore': 'No earlier purchase was found to restore.',
  'restore.failed':
    'Could not restore purchases. Check your connection and try again.',

  'error.storeUnavailable': 'Store unavailable, try again',
  'error.insufficientStorage': 'Not enough storage',
  'error.writeFailed': 'Could not save. Free some storage and try again.',
  'error.preferencesNotSaved':
    'Could not store your changes. They will last until the app closes.',
  'error.indexUnreadable':
    'The details of some Studies could not be read. Their pictures are safe and can still be opened.',
  'error.photoEmpty': 'That file is empty. Choose another photo.',
  'error.photoUnreadable':
    'That photo could not be read. If it is in the cloud, download it first.',
  'error.photoNotDecodable':
    'That file is not an image that Counterproof can open. Try a JPEG, PNG or WebP.',
  'error.photoFileTooLarge':
    'That file is too large. The limit is {megabytes} MB.',
  'error.photoTooManyPixels':
    'That photo is too large. The limit is {megapixels} megapixels.',
});
