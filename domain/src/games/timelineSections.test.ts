import { expect, test } from 'vitest';
import { buildTimelineSections } from './timelineSections.ts';

/** Two sets of 20 plays, of which the first set's last is a key event. */
const timeline = Array.from({ length: 40 }, (_value, index) => ({
  eventId: index,
  periodLabel: index < 20 ? 'Set 1' : 'Set 2',
  isKeyEvent: index === 19,
}));
const listSummaryIds = (sections) =>
  sections.map(({ label, summaryEntries }) => [label, summaryEntries.map(({ eventId }) => eventId)]);

test('a long timeline collapses to its key events and keeps the rest for expanding', () => {
  const sections = buildTimelineSections(timeline, false);
  expect(listSummaryIds(sections)).toEqual([
    ['Set 1', [19]],
    ['Set 2', []],
  ]);
  expect(sections.flatMap(({ entries }) => entries)).toEqual(timeline);
});

test('a live timeline leads with its latest plays', () => {
  expect(listSummaryIds(buildTimelineSections(timeline, true))).toEqual([
    ['Set 2', [39, 38, 37, 36, 35]],
    ['Set 1', [19]],
  ]);
});

test('a short timeline is shown whole', () => {
  expect(listSummaryIds(buildTimelineSections(timeline.slice(0, 3), false))).toEqual([['Set 1', [0, 1, 2]]]);
});
