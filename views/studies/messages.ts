import {defineScopedMessages} from '../../helpers/text';

export const messages = defineScopedMessages('studies', {
  title: 'Studies',
  empty: 'No studies yet — tap Capture in the Studio.',
  'selection.start': 'Select',
  'selection.title': '{count} of 2 selected',
  'action.options': 'Rename or delete',
  'action.rename': 'Rename',
  'action.delete': 'Delete',
  'action.save': 'Save',
  'rename.title': 'Rename Study',
  'rename.field': 'Title',
  'rename.error.empty': 'The title is empty. Enter at least one character.',
  'rename.error.tooLong':
    'The title is too long. The limit is {limit} characters.',
  'delete.title': 'Delete this Study?',
  'delete.warning':
    '“{title}” will be removed from this device. This cannot be undone.',
  'delete.error': 'Could not delete it. The Study is still here; try again.',
  'viewer.caption': '{mode} · {date}',
});
