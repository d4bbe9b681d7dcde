import { timeoutManager } from '@tanstack/react-query';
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

// The garbage-collection timers of finished queries and mutations would keep Jest running for up to five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
