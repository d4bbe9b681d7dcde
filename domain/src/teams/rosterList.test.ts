import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isNumberedList, parseRosterList } from './rosterList.ts';
import { buildRosterPreview } from './rosterPreview.ts';

const parseEntries = (text, areOrdinalsShirtNumbers = false) =>
  parseRosterList(text, areOrdinalsShirtNumbers).flatMap(({ entry }) => (entry ? [[entry.name, entry.number]] : []));

test.each([
  '7 Ana López',
  '07. Ana López',
  '7.Ana López',
  '7) Ana López',
  '7 - Ana López',
  '7-Ana López',
  '7.- Ana López',
  '7: Ana López',
  '#7 Ana López',
  'No. 7 Ana López',
  'Nº7 Ana López',
  'Ana López 7',
  'Ana López #7',
  'Ana López (7)',
  'Ana López(#7)',
  'Ana López – 7',
  'Ana López-7',
  'Ana López, 7',
  '"Ana López",7',
  'Ana López;7',
  '• Ana  López 7 ⚽✅',
  '- *Ana López* 7 (C)',
  '\u2060 7\u00a0Ana López\u200e',
  '7\tAna López',
  '7\tAna\tLópez',
  'Ana López\tDefender\t7',
  '7 Ana López - GK',
  '7 Ana López GK',
  'Ana López, Defender, 7',
  '| 7 | Ana López |',
  'López, Ana\t7',
  'Ana López\t7\tana@example.com\t+34 600 12 34 56\t12/03/2009',
  'Ana López 7 07700 900123',
  'Ana López\t2009\t7',
])('%j is Ana López with number 7', (line) => {
  expect(parseEntries(`${line}\nBea Ruiz`)).toEqual([
    ['Ana López', 7],
    ['Bea Ruiz', null],
  ]);
});

test.each(["Niamh O'Rourke", 'Jean-Luc Picard Jr.', 'Noé N. Díaz', '山田 太郎', 'Pelé'])(
  '%s is kept as typed',
  (name) => {
    expect(parseEntries(name)).toEqual([[name, null]]);
  },
);

test('one line can hold several players', () => {
  expect(parseEntries('Ana 7, Bea Ruiz 0; Carla')).toEqual([
    ['Ana', 7],
    ['Bea Ruiz', 0],
    ['Carla', null],
  ]);
});

test('a header row chooses the columns', () => {
  const text = 'Plantilla 2027:\r\nEdad;Apellidos;Nombre;Dorsal\r\n24;López Gil;Ana María;7\r\n\r\n31;Ruiz;Bea;';
  expect(parseEntries(text)).toEqual([
    ['Ana María López Gil', 7],
    ['Bea Ruiz', null],
  ]);
  expect(parseEntries('Name,Age,#\n"López, Ana",24,7')).toEqual([['Ana López', 7]]);
});

test('a role column is not mistaken for a header row', () => {
  const rows = 'Ana López\tPlayer\nBea Ruiz\tPlayer';
  const expectedEntries = [
    ['Ana López', null],
    ['Bea Ruiz', null],
  ];
  expect(parseEntries(rows)).toEqual(expectedEntries);
  expect(parseEntries(`Harbour Belles 2027\nName\tRole\n${rows}`)).toEqual(expectedEntries);
});

test("a list's own numbering becomes shirt numbers only on request", () => {
  const text = '1. Ana\n2. Bea\n3. Carla';
  expect(isNumberedList(text)).toBe(true);
  expect(parseEntries(text).map(([, number]) => number)).toEqual([null, null, null]);
  expect(parseEntries(text, true).map(([, number]) => number)).toEqual([1, 2, 3]);
  expect(parseEntries('1. Ana 7\n2. Bea #9')).toEqual([
    ['Ana', 7],
    ['Bea', 9],
  ]);
});

test('the preview explains each line that is skipped, invalid or shares a number', () => {
  const lines = parseRosterList(`Squad:\nANA LOPEZ\n9 Ana López\nBea 7\nbea\n${'x'.repeat(81)}`);
  expect(
    buildRosterPreview(lines, [{ name: 'Ana López', number: 7 }]).map(({ status, note }) => [status, note]),
  ).toEqual([
    ['skipped', 'Not a name'],
    ['skipped', 'Already on the roster'],
    ['added', null],
    ['added', 'Ana López also wears 7'],
    ['skipped', 'Listed twice'],
    ['invalid', 'Use at most 80 characters.'],
  ]);
});

test('pasting any text a second time adds nobody', () => {
  const lineArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(fc.array(lineArbitrary), (textLines) => {
      const lines = parseRosterList(textLines.join('\n'));
      const listAddedRows = (roster) => buildRosterPreview(lines, roster).filter(({ status }) => status === 'added');
      expect(listAddedRows(listAddedRows([]))).toEqual([]);
    }),
  );
});
