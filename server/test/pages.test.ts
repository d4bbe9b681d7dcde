import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { videosApi } from '@homestand/domain/api/videos';
import { sportSchema } from '@homestand/domain/sports/sport';
import { drawCard } from '../src/previews/drawCard.ts';
import { createGamePreview } from '../src/previews/gamePreview.ts';
import { drawText } from '../src/previews/text.ts';
import { startTestBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createScorer } from './support/events.ts';
import { createTestLeague } from './support/leagues.ts';
import { createTestGroup } from './support/pickup.ts';

const MARKUP_NAME = '<b>"A&B"</b>';
const ESCAPED_NAME = '&lt;b&gt;&quot;A&amp;B&quot;&lt;/b&gt;';

const backend = await startTestBackend();
const fetchText = async (path) => (await fetch(backend.url + path)).text();
const getTag = (page, name) => page.match(new RegExp(`property="og:${name}" content="([^"]*)"`))[1];
const getImageUrl = (page) => getTag(page, 'image').replaceAll('&amp;', '&');
const listOutlines = (svg) => [...svg.matchAll(/<path transform="[^"]*" d="([^"]*)"/g)].map(([, outline]) => outline);

/** A league in which every text that users type is MARKUP_NAME. */
async function createMarkupLeague() {
  const testLeague = await createTestLeague(backend, { name: MARKUP_NAME, teamNames: [MARKUP_NAME, 'Bravo'] });
  const { league, params, staff, teams, addGame, addPlayer } = testLeague;
  const teamId = teams[MARKUP_NAME].id;
  const player = await addPlayer(MARKUP_NAME, MARKUP_NAME);
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: MARKUP_NAME, note: MARKUP_NAME } });
  const game = await addGame(MARKUP_NAME, 'Bravo', { venueId: venue.id });
  await staff.call(videosApi.addVideo, {
    params: { gameId: game.id },
    body: { url: 'aqz-KE-bpKQ', title: MARKUP_NAME },
  });
  const scorer = createScorer(staff, game);
  await scorer.addEvents({ type: 'goal', teamId, playerId: player.id, minute: 3 });
  await scorer.finishGame();
  const leaguePaths = ['', '/standings', '/leaders'].map((suffix) => `/league/${league.id}${suffix}`);
  return { ...testLeague, paths: [`/game/${game.id}`, `/team/${teamId}`, `/player/${player.id}`, ...leaguePaths] };
}

test('a name with markup stays text on every page and in its tags, and every page has a preview image', async () => {
  const { paths, staff, params } = await createMarkupLeague();
  const invitation = await staff.call(invitationsApi.createLeagueInvitation, { params });
  for (const path of [...paths, new URL(invitation.url).pathname]) {
    const page = await fetchText(`${path}?fbclid=1`);
    expect(page, path).not.toMatch(/A&B|<b>"/);
    expect(page.split('<main>')[1], path).toContain(ESCAPED_NAME);
    expect(getTag(page, 'title'), path).toContain(ESCAPED_NAME);
    expect(getTag(page, 'description'), path).not.toBe('');
    expect(getTag(page, 'url')).toBe(backend.url + path);
    expect(page).toContain(`href="homestand:/${path}"`);

    const image = Buffer.from(await (await fetch(getImageUrl(page))).arrayBuffer());
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
    expect(image.length).toBeLessThan(300_000);
  }
});

test('the image draws each character of a name with markup as an outline of the bundled font', () => {
  const team = { id: 'a', name: MARKUP_NAME, logoUrl: null };
  const svg = drawCard(
    { layout: 'matchup', teams: [team, team], overline: '', headline: 'VS', status: '', footer: '' },
    new Map(),
  ).toString();
  const style = { x: 0, y: 0, size: 10, maxWidth: 100 };
  const expectedOutlines = [...'<B>"A&B"</B>'].flatMap((character) => listOutlines(drawText(character, style)));
  expect(new Set(expectedOutlines).size).toBe(7);
  expect(listOutlines(svg).join()).toContain(expectedOutlines.join());
  expect(svg).not.toMatch(/<(text|b)\b/i);
});

test.each([
  ['Ολυμπιακός', 'Olympiakos'],
  ['Ñandú ⚽️ Київ', 'Ñandú Київ'],
])('the image draws %j as %j', (text, expectedText) => {
  const style = { x: 0, y: 0, size: 10, maxWidth: 100 };
  expect(drawText(text, style).toString()).toBe(drawText(expectedText, style).toString());
});

test('a live score is on the page and never in its preview, until the game is final', async () => {
  const { staff, addGame } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const scheduledPage = await fetchText(`/game/${game.id}`);
  expect(scheduledPage).not.toContain('class="score"');

  const scorer = createScorer(staff, game);
  await scorer.addEvents({ type: 'goal', teamId: game.homeTeamId, minute: 3 });
  const livePage = await fetchText(`/game/${game.id}`);
  expect(livePage).toContain('<title>Live: Alpha 1–0 Bravo');
  expect(getTag(livePage, 'title')).toBe('Alpha vs Bravo');
  expect(getImageUrl(livePage)).toBe(getImageUrl(scheduledPage));

  await scorer.finishGame();
  const finalPage = await fetchText(`/game/${game.id}`);
  expect(getTag(finalPage, 'title')).toBe('Final: Alpha 1–0 Bravo');
  expect(getImageUrl(finalPage)).not.toBe(getImageUrl(livePage));
});

test("a private league's pages and images cannot be told from unknown ones, even after they were cached", async () => {
  const { league, paths } = await createMarkupLeague();
  const allPaths = paths.flatMap((path) => [path, `/previews${path}`]);
  await Promise.all(allPaths.map(fetchText));
  await backend.context.database.execute(sql`UPDATE leagues SET is_private = true WHERE id = ${league.id}`);
  for (const path of allPaths) {
    const [id] = path.match(/[\da-f-]{36}/);
    const unknownId = randomUUID();
    const response = await fetch(backend.url + path);
    expect(response.status, path).toBe(404);
    expect((await response.text()).replaceAll(id, unknownId)).toBe(await fetchText(path.replace(id, unknownId)));
  }
});

test('a table link shows its division, and damaged filters fall back to the first', async () => {
  const { league, addDivision } = await createTestLeague(backend);
  const division = await addDivision('Second Division', ['Echo', 'Foxtrot']);
  const page = await fetchText(`/league/${league.id}/standings?divisionId=${division.id}`);
  expect([page.includes('Echo'), page.includes('Alpha')]).toEqual([true, false]);
  expect(await fetchText(`/league/${league.id}/standings?divisionId=12`)).toContain('Alpha');
});

test("a table marks only the adjusted team with its footnote's asterisk", async () => {
  const { league, staff, teams } = await createTestLeague(backend);
  await staff.call(tableSettingsApi.createAdjustment, {
    params: { teamId: teams.Alpha.id },
    body: { points: -3, reason: 'Late fees' },
  });
  const page = await fetchText(`/league/${league.id}/standings`);
  expect(page.match(/\w+\*(?=<)/g)).toEqual(['Alpha*']);
});

test('a bout page and its preview image show the winner of a submission from behind', async () => {
  const { addBout, recordEnding } = await createCombatLeague(backend, 'jiujitsu', { Ana: 'Atlas', Bea: 'Lotus' });
  const ending = { method: 'submission', winner: 'away', elapsedSeconds: 185 };
  const bout = await recordEnding(await addBout('Ana', 'Bea'), ending, [4, 2]);
  const page = await fetchText(`/game/${bout.id}`);
  expect(page.match(/<b>(Ana|Bea)<|>Winner</g)).toEqual(['<b>Ana<', '<b>Bea<', '>Winner<']);
  const detail = await backend.guest.call(gamesApi.getGame, { params: { gameId: bout.id } });
  expect(createGamePreview(detail).card).toMatchObject({ headline: 'L–W', status: 'Final · Submission · 3:05' });
});

test("a past season's table link keeps that table, and names the season", async () => {
  const { league, staff, params, addResult } = await createTestLeague(backend);
  const { divisionId } = await addResult('Bravo', 'Alpha', 2, 0);
  const [season] = (await staff.call(leaguesApi.getLeague, { params })).seasons;
  await staff.call(seasonsApi.startSeason, { params, body: { name: 'Next' } });
  const page = await fetchText(`/league/${league.id}/standings?divisionId=${divisionId}`);
  expect(getTag(page, 'title')).toContain(`${season.name} · ${league.name}`);
  expect(getTag(page, 'description')).toContain('1. Bravo (3 Pts)');
});

test("a past season's tabs stay in that season, and one link leads to the current one", async () => {
  const { league, staff, params, addResult } = await createTestLeague(backend);
  const { id: gameId } = await addResult('Bravo', 'Alpha', 2, 0);
  await staff.call(seasonsApi.startSeason, { params, body: { name: 'Next' } });
  const followLink = (page, label) =>
    fetchText(page.match(new RegExp(`href="([^"]*)"[^>]*>${label}<`))[1].replaceAll('&amp;', '&'));

  const leadersPage = await fetchText(`/league/${league.id}/leaders?seasonId=${league.currentSeasonId}`);
  const gamesPage = await followLink(leadersPage, 'Games');
  const standingsPage = await followLink(gamesPage, 'Standings');
  expect(gamesPage).toContain(gameId);
  expect(getTag(standingsPage, 'description')).toContain('1. Bravo (3 Pts)');
  expect(await followLink(standingsPage, 'Games')).toContain(gameId);
  expect(await followLink(gamesPage, 'Go to the current season')).toContain('No games scheduled');
});

test.each(sportSchema.options)('a new %s league has all of its pages', async (sport) => {
  const { league, addGame, addPlayer } = await createTestLeague(backend, { sport });
  expect(await fetchText(`/league/${league.id}`)).toContain('No games scheduled');
  expect(await fetchText(`/league/${league.id}/leaders`)).toContain('No leaders yet');
  const game = await addGame('Alpha', 'Bravo');
  const player = await addPlayer('Alpha', 'Ana');
  for (const path of [
    `/game/${game.id}`,
    `/team/${game.homeTeamId}`,
    `/player/${player.id}`,
    `/league/${league.id}`,
    `/league/${league.id}/standings`,
  ]) {
    expect(await fetchText(path), path).toContain('Alpha');
  }
});

test('a cached page follows the clock', async () => {
  const game = await (await createTestLeague(backend)).addGame('Alpha', 'Bravo', { startAt: '2040-05-05T12:00:00Z' });
  backend.clock.offsetMs = Date.parse(game.startAt) - Date.now();
  expect(await fetchText(`/game/${game.id}`)).toContain('Today, 12:00');
  backend.clock.offsetMs += 86_400_000;
  expect(await fetchText(`/game/${game.id}`)).toContain('Yesterday, 12:00');
});

test("an invitation's page is neither stored nor indexed, and says when the link has expired", async () => {
  const { staff, params } = await createTestLeague(backend);
  const { url } = await staff.call(invitationsApi.createLeagueInvitation, { params });
  const response = await fetch(url);
  expect(response.headers.get('cache-control')).toBe('private, no-store');
  expect(await response.text()).toMatch(/noindex.*to join as league staff/s);
  backend.clock.offsetMs = 8 * 86_400_000;
  expect(await (await fetch(url)).text()).toContain('This link has expired');
});

test('an unknown link gets a page, and an API error stays JSON', async () => {
  const headers = { Accept: 'text/html' };
  for (const id of [randomUUID(), 'truncated']) expect(await fetchText(`/game/${id}`)).toContain('Game not found');
  expect(await (await fetch(`${backend.url}/unknown`, { headers })).text()).toContain('Page not found');
  const response = await fetch(`${backend.url}/games/${randomUUID()}`, { headers });
  expect((await response.json()).error.code).toBe('not_found');
});

test('without their settings there are no app-link files and no store links', async () => {
  for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
    expect((await fetch(`${backend.url}/.well-known/${fileName}`)).status).toBe(404);
  }
  expect(await fetchText('/game/1')).not.toContain('Get it for');
});

test('the address that story images print finds a league by name, and no pickup group', async () => {
  const { league } = await createTestLeague(backend, { name: `Zephyr ${MARKUP_NAME}` });
  const { group } = await createTestGroup(backend);
  const page = await fetchText('/?query=zephyr');
  expect(page.match(/(?<=href="\/league\/)[^"]+/g)).toEqual([league.id]);
  expect(page).toContain(ESCAPED_NAME);
  expect(await fetchText('/?query=')).toContain(league.id);
  expect(await fetchText(`/?query=${group.name}`)).toContain('No league found');
});
