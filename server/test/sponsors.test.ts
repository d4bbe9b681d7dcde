import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { sponsorsApi } from '@homestand/domain/api/sponsors';
import { MAX_SPONSORS_PER_LEAGUE, SPONSOR_PLACEMENTS } from '@homestand/domain/content/sponsor';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();

async function createFixture() {
  const testLeague = await createTestLeague(backend);
  const { staff, params } = testLeague;
  return {
    ...testLeague,
    addSponsor: (fields) => staff.call(sponsorsApi.createSponsor, { params, body: { name: 'Bakery', ...fields } }),
  };
}

test("the league and a game's detail carry the sponsors, which only that league's staff can change", async () => {
  const { staff, params, addSponsor, addGame } = await createFixture();
  const { id: gameId } = await addGame('Alpha', 'Bravo');
  const sponsor = await addSponsor();
  expect(sponsor).toMatchObject({ linkUrl: null, placements: SPONSOR_PLACEMENTS });
  const other = await createFixture();
  const foreignInput = { params: { ...other.params, sponsorId: sponsor.id }, body: { name: 'Renamed' } };
  await expect(other.staff.call(sponsorsApi.updateSponsor, foreignInput)).rejects.toMatchObject({ status: 404 });
  expect((await backend.guest.call(leaguesApi.getLeague, { params })).sponsors).toEqual([sponsor]);
  expect((await backend.guest.call(gamesApi.getGame, { params: { gameId } })).sponsors).toEqual([sponsor]);
  await staff.call(sponsorsApi.deleteSponsor, { params: { ...params, sponsorId: sponsor.id } });
  expect((await backend.guest.call(gamesApi.getGame, { params: { gameId } })).sponsors).toEqual([]);
});

test("each public page shows its own placement's sponsors, as text", async () => {
  const { league, teams, addSponsor, addGame } = await createFixture();
  const pathsByPlacement = {
    games: `/league/${league.id}`,
    standings: `/league/${league.id}/standings`,
    teams: `/team/${teams.Alpha.id}`,
    gameDetail: `/game/${(await addGame('Alpha', 'Bravo')).id}`,
  };
  for (const placement of SPONSOR_PLACEMENTS) {
    await addSponsor({ name: `<${placement}>`, linkUrl: 'example.com/?a="b"', placements: [placement] });
  }
  for (const [placement, path] of Object.entries(pathsByPlacement)) {
    const page = await (await fetch(backend.url + path)).text();
    expect(page.match(/&lt;\w+&gt;/g)).toEqual([`&lt;${placement}&gt;`]);
    expect(page).toContain('href="https://example.com/?a=&quot;b&quot;"');
  }
});

test('a sponsor past the limit is refused with a message that states it', async () => {
  const { addSponsor } = await createFixture();
  for (let index = 0; index < MAX_SPONSORS_PER_LEAGUE; index++) await addSponsor();
  await expect(addSponsor()).rejects.toMatchObject({ status: 413, message: 'A league can have at most 20 sponsors.' });
});
