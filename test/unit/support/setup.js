import fc from 'fast-check';

fc.configureGlobal({seed: 1618, numRuns: 300});

// Hermes lacks these, so code that needs them must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
