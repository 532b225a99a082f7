import {defineScopedMessages} from '../../helpers/text';

export const messages = defineScopedMessages('compare', {
  'action.swap': 'Swap',
  divider: 'Divider',
  'source.live': 'Live view',
  'source.still': 'Current photo',
  'source.change': 'Change picture: {title}',
  'picker.title': 'Choose a picture',
});
