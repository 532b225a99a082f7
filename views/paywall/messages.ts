import {defineScopedMessages} from '../../helpers/text';

export const messages = defineScopedMessages('paywall', {
  title: 'Full Studio',
  'tools.title': 'Judge value, colour and shape',
  'tools.studies': 'Saved Studies',
  'tools.free': 'The mirror, guides, crop and one reference stay free.',
  'products.title': 'Choose a plan',
  'products.loading': 'Loading prices',
  'product.monthly': 'Monthly',
  'product.yearly': 'Yearly',
  'product.permanent': 'Permanent',
  'price.monthly': '{price} a month',
  'price.yearly': '{price} a year',
  'price.permanent': '{price} once',
  'product.trial': 'Starts with a free trial',
  'products.terms':
    'A subscription renews until you cancel it in your store account.',
  'action.purchase': 'Purchase',
  'action.restore': 'Restore',
  'purchase.failed': 'The purchase did not go through. Try again.',
});
