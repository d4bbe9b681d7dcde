import { expect, test } from 'vitest';
import { loadTableSeason } from '../../dev/seasons/tableSeason.ts';
import { startTestBackend } from './support/backend.ts';
import { createEmail } from './support/leagues.ts';

const backend = await startTestBackend();

test('loading a season reports only the rows that differ from the expected table', async () => {
  const rows = [
    { rank: 1, team: 'Bravo', points: 0 },
    { rank: 2, team: 'Alpha', points: 3, scoreFor: 2 },
  ];
  const { differences } = await loadTableSeason(await backend.signIn(createEmail()), {
    name: 'Season',
    sport: 'football',
    divisions: [{ name: 'First', teams: ['Alpha', 'Bravo'] }],
    adjustments: [{ team: 'Alpha', points: -4 }],
    games: [{ date: '2020-05-01', home: 'Alpha', away: 'Bravo', homeScore: 2, awayScore: 0 }],
    expected: [{ division: 'First', rows }],
  });
  expect(differences).toEqual(['First, Alpha: points is -1, expected 3']);
});
