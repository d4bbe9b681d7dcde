import { expect, test } from 'vitest';
import { applyNewerPage, applyOlderPage, mergeMessages } from './history.ts';

const getInstant = (sequence) => new Date(sequence).toISOString();
const createMessages = (sequences) =>
  sequences.map((sequence) => ({ id: `${sequence}`, sentAt: getInstant(sequence) }));
const createHistory = (sequences, updatedSequence, hasOlder = false) => ({
  messages: createMessages(sequences),
  updatedAt: getInstant(updatedSequence),
  hasOlder,
});

test('a socket message is inserted once, in order, and leaves the cursor alone', () => {
  expect(mergeMessages(createHistory([5, 1], 1), createMessages([3, 5]))).toEqual(createHistory([5, 3, 1], 1));
});

test('a `since` page adds messages, drops deleted ones and keeps hasOlder', () => {
  const page = { ...createHistory([4, 3], 5), deletedIds: ['2'] };
  expect(applyNewerPage(createHistory([3, 2, 1], 2, true), page)).toEqual(createHistory([4, 3, 1], 5, true));
});

test('a `since` page with a gap replaces everything older than itself', () => {
  const page = { ...createHistory([8, 7], 8, true), deletedIds: [] };
  expect(applyNewerPage(createHistory([9, 2, 1], 2), page)).toEqual(createHistory([9, 8, 7], 8, true));
});

test('an older page is appended only where it was requested', () => {
  const page = { ...createHistory([2, 1], 9), deletedIds: [] };
  expect(applyOlderPage(createHistory([4, 3], 4, true), getInstant(3), page)).toEqual(createHistory([4, 3, 2, 1], 4));
  expect(applyOlderPage(createHistory([8, 7], 8, true), getInstant(3), page)).toEqual(createHistory([8, 7], 8, true));
});
