import { WebSocket } from 'ws';

// Node has these and Hermes does not, so code that uses one must fail here as it would on a phone.
const MISSING_PROPERTIES = [
  [globalThis, ['crypto']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];
for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) delete owner[name];
}

globalThis.WebSocket = WebSocket;
