import { expect, test } from 'vitest';
import { parseTeamList } from './teamList.ts';

test.each([
  'Rovers\nAtlético 04\n',
  ' Rovers \r\n\r\nAtlético  04',
  'Rovers, Atlético 04',
  '1. Rovers\n2) Atlético 04',
  '- Rovers\n• Atlético 04',
  '#\tTeam\tPts\n1\tRovers\t9\n2\tAtlético 04\t6',
])('reads %j', (text) => {
  expect(parseTeamList(text, []).names).toEqual(['Rovers', 'Atlético 04']);
});

test('a number that is part of a name stays', () => {
  expect(parseTeamList('1. FC Union\n1860\nRovers', []).names).toEqual(['1. FC Union', '1860', 'Rovers']);
});

test('repeats are reported whatever their case and accents', () => {
  expect(parseTeamList('ATLETICO\nRovers\nrovers', ['Atlético'])).toEqual({
    names: ['Rovers'],
    duplicateNames: ['ATLETICO', 'rovers'],
  });
});

test('a comma or semicolon at the end of a line is not part of the name', () => {
  expect(parseTeamList('Rovers,\nUnited;\nCity', []).names).toEqual(['Rovers', 'United', 'City']);
});
