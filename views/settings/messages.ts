import {defineScopedMessages} from '../../helpers/text';

export const messages = defineScopedMessages('settings', {
  title: 'Settings',
  'studio.title': 'Studio',
  'studio.defaultMode': 'Default mode',
  'studio.keepAwake': 'Keep screen awake',
  'valueScale.caption': 'Value scale direction',
  'valueScale.darkIsOne': '1 = darkest',
  'valueScale.lightIsOne': '1 = lightest',
  'overlay.title': 'Overlays',
  'overlay.color': 'Overlay colour',
  'overlay.color.white': 'White',
  'overlay.color.black': 'Black',
  'overlay.color.accent': 'Accent',
  'overlay.opacity': 'Overlay line opacity',
  'overlay.opacityCaption': 'Overlay line opacity: {value, number, percent}',
  'purchases.title': 'Full Studio',
  'purchases.none': 'You are using the free tools.',
  'purchases.trial': 'Your free trial is active.',
  'purchases.monthly': 'Your monthly subscription is active.',
  'purchases.yearly': 'Your yearly subscription is active.',
  'purchases.permanent': 'Your permanent purchase is active.',
  'purchases.restore': 'Restore purchases',
  'purchases.manage': 'Manage subscription',
  privacy:
    'Counterproof has no account and collects nothing. Your pictures stay on this device.',
});
