import { expect, test } from 'vitest';
import { groupHeldEvents } from './heldEvents.ts';

test('a held event is grouped with its own corrections, and a correction of an applied event stands alone', () => {
  const groups = groupHeldEvents(
    [
      { id: 'first', type: 'goal' },
      { id: 'second', type: 'goal' },
      { id: 'assist', type: 'goal', targetId: 'first', assistId: 'Abe' },
      { id: 'undo', type: 'void', targetId: 'second' },
      { id: 'removal', type: 'void', targetId: 'applied' },
    ].map((event) => ({ event })),
  );
  expect(groups).toMatchObject([
    { eventIds: ['first', 'assist'], isUndone: false, event: { assistId: 'Abe', targetId: null } },
    { eventIds: ['second', 'undo'], isUndone: true, event: { type: 'goal' } },
    { eventIds: ['removal'], isUndone: false, event: { type: 'void', targetId: 'applied' } },
  ]);
});
