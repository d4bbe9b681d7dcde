import { mergeValues } from '@/services/mergeValues';

const PARK = { id: '1', name: 'Park', note: '' };
const HALL = { id: '2', name: 'Hall', note: '' };
const BLANK = { name: '', note: '' };
const NEW_HALL = { name: 'Hall', note: '' };

test.each([
  {
    name: 'changes to different nested fields are both kept',
    base: { rules: { win: 3, draw: 1 } },
    local: { rules: { win: 2, draw: 1 } },
    remote: { rules: { win: 3, draw: 0 } },
    expected: { rules: { win: 2, draw: 0 } },
  },
  {
    name: 'added and removed keys are both applied',
    base: { ana: 'home', ben: 'away' },
    local: { ana: 'home', ben: 'away', cem: 'home' },
    remote: { ana: 'home' },
    expected: { ana: 'home', cem: 'home' },
  },
  { name: 'an equal change is not a conflict', base: 'a', local: 'b', remote: 'b', expected: 'b' },
  { name: 'a conflict keeps the local text', base: 'a', local: 'b', remote: 'c', expected: 'b', conflictCount: 1 },
  { name: 'a list without ids is one value', base: [1], local: [1, 2], remote: [], expected: [1, 2], conflictCount: 1 },
  {
    name: 'an edit follows its item through a remote reorder',
    base: [PARK, HALL],
    local: [{ ...PARK, note: 'Gate B' }, HALL],
    remote: [HALL, { ...PARK, name: 'Mill Park' }],
    expected: [HALL, { id: '1', name: 'Mill Park', note: 'Gate B' }],
  },
  {
    name: 'a local reorder is kept with a remote edit',
    base: [PARK, HALL],
    local: [HALL, PARK],
    remote: [{ ...PARK, note: 'Gate B' }, HALL],
    expected: [HALL, { ...PARK, note: 'Gate B' }],
  },
  {
    name: 'a new item is kept after a deletion',
    base: [PARK],
    local: [PARK, NEW_HALL],
    remote: [],
    expected: [NEW_HALL],
  },
  {
    name: 'a filled placeholder is kept',
    base: [BLANK],
    local: [NEW_HALL],
    remote: [PARK],
    expected: [PARK, NEW_HALL],
  },
  { name: 'a saved item is not added again', base: [BLANK], local: [NEW_HALL], remote: [HALL], expected: [HALL] },
  {
    name: "a new item that takes a renamed item's name is kept",
    base: [HALL],
    local: [{ ...HALL, name: 'Old Hall' }, NEW_HALL],
    remote: [HALL, PARK],
    expected: [{ ...HALL, name: 'Old Hall' }, PARK, NEW_HALL],
  },
  {
    name: 'an edited item that was deleted loses only its id',
    base: [PARK, HALL],
    local: [PARK, { ...HALL, note: 'Gate B' }],
    remote: [PARK],
    expected: [PARK, { id: undefined, name: 'Hall', note: 'Gate B' }],
    conflictCount: 1,
  },
])('$name', ({ expected, conflictCount = 0, ...versions }) => {
  const onConflict = jest.fn();
  expect(mergeValues(versions, onConflict)).toStrictEqual(expected);
  expect(onConflict).toHaveBeenCalledTimes(conflictCount);
});
