import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { measureAssetKilobytes, measureTransferKilobytes } from '../../dev/backend/transferSize.ts';
import { startTestBackend } from './support/backend.ts';
import { createScorer } from './support/events.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();

test('the assets that a page names are served with their media types, and cached for a year', async () => {
  const page = await (await fetch(`${backend.url}/game/${randomUUID()}`)).text();
  const responses = await Promise.all(page.match(/\/assets\/[^"]+/g).map((path) => fetch(backend.url + path)));
  expect(responses.map(({ headers }) => headers.get('content-type'))).toEqual([
    'image/png',
    'text/css; charset=utf-8',
    'text/javascript; charset=utf-8',
  ]);
  for (const { headers } of responses) expect(headers.get('cache-control')).toContain('max-age=31536000');
  expect((await fetch(`${backend.url}/assets/page.ts`)).status).toBe(404);
});

test('a first visit to a game with 120 key events transfers under 30 KB, fonts included', async () => {
  const { staff, addGame, addPlayer } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const players = await Promise.all(Array.from({ length: 20 }, () => addPlayer('Alpha', randomUUID())));
  const goals = Array.from({ length: 120 }, (_value, index) => ({
    type: 'goal',
    teamId: game.homeTeamId,
    playerId: players[index % players.length].id,
    minute: 1 + Math.floor(index * 0.7),
  }));
  await createScorer(staff, game).addEvents(...goals);
  const url = `${backend.url}/game/${game.id}`;
  expect((await (await fetch(url)).text()).match(/class="time"/g)).toHaveLength(120);
  const kilobytes = (await measureTransferKilobytes(url)) + (await measureAssetKilobytes(backend));
  expect(kilobytes).toBeLessThan(30);
});

test.each(['Śląsk Łódź', 'Beşiktaş İğdır', 'Păulești', 'Sông Lam Nghệ An Đà Nẵng', 'Динамо Київ'])(
  'a first visit to a game of %s transfers under 30 KB, with the font for its letters',
  async (teamName) => {
    const game = await (
      await createTestLeague(backend, { teamNames: [teamName, 'Bravo'] })
    ).addResult(teamName, 'Bravo', 2, 1);
    const url = `${backend.url}/game/${game.id}`;
    const assetKilobytes = await measureAssetKilobytes(backend, await (await fetch(url)).text());
    expect(assetKilobytes).toBeGreaterThan(await measureAssetKilobytes(backend));
    expect((await measureTransferKilobytes(url)) + assetKilobytes).toBeLessThan(30);
  },
);
