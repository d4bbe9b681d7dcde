import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeAll, expect, test } from 'vitest';
import { buildRequest } from '@homestand/domain/api/endpoint';
import { eventsApi } from '@homestand/domain/api/events';
import { resultsApi } from '@homestand/domain/api/results';
import { LIMITS } from '@homestand/domain/common/limits';
import { EVENT_TYPES, gameEventInputSchema } from '@homestand/domain/events/gameEvent';
import { sportSchema } from '@homestand/domain/sports/sport';
import { ROUTES } from '../src/features.ts';
import { startProductionBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createTestLeague } from './support/leagues.ts';
import { createSamplesByKind, SAMPLE_FACTORIES, SAMPLE_IMAGE } from './support/sampleLeagues.ts';
import { analyzeEndpoint, getSampleKind, prepareRequest } from './support/sampleRequests.ts';
import { analyzeSchema } from './support/schemaFields.ts';

const backend = await startProductionBackend();
let samplesByKind;
beforeAll(async () => {
  samplesByKind = await createSamplesByKind(backend);
});

const MARKUP = '<script>"\'; --%_\\';
const TEXTS = ['a\0b', MARKUP, '=1\r\n\u202e😀', '\u0301', '__proto__', 'constructor', 'x'.repeat(5_000)];
const INSTANTS = ['0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'];
const DATES = ['0000-01-01', '2031-02-30', '2199-12-31', '1900-01-01T00:00', '2199-12-31T23:59'];
const VALUES = [...TEXTS, '', '\ud800', null, true, -1, 0, 0.5, 2 ** 31, 1e30, 1e-300, [], [[]], {}, { a: 1 }];

/** Their valid input needs a code from an email, or another user's proposal. */
const REFUSED_EXAMPLES = ['POST /auth/verify', 'POST /delete-account/confirm', 'POST /games/:gameId/sheet/reject'];

function listValues({ name, part, schema }) {
  if (part === 'params') return [...TEXTS, '1', randomUUID()];
  return [
    ...VALUES,
    ...(schema.format === 'uuid' ? [randomUUID()] : []),
    ...(/date/.test(schema.format) || name === 'localStartAt' ? [...INSTANTS, ...DATES] : []),
    // Normalisation expands this character to 18.
    ...(schema.maxLength ? ['\ufdfa'.repeat(schema.maxLength)] : []),
    ...[schema.minimum, schema.maximum, ...(schema.enum ?? []).slice(0, 30)].filter((value) => value !== undefined),
  ];
}

/** Every input that passes validation, since those reach the handler, and one that fails it. */
function listFieldInputs(endpoint, field) {
  const inputs = listValues(field).map(field.createInput);
  if (field.part !== 'body' || endpoint.upload || endpoint.isHtmlForm) return inputs;
  const invalidInputs = inputs.filter(({ body }) => !endpoint.body.safeParse(body).success);
  return inputs.filter((input) => !invalidInputs.includes(input, 1));
}

function listFiles(csv) {
  const cellVariants = [...(csv?.matchAll(/[^,\n]+/g) ?? [])].flatMap(([cell]) =>
    TEXTS.map((text) => csv.replace(cell, `"${text.replaceAll('"', '""')}"`)),
  );
  const contents = ['', '\0\0\0', 'PK\x03\x04', '<svg/>', 'GIF89a', SAMPLE_IMAGE.slice(0, 60), ...cellVariants];
  return [undefined, ...contents.map((content) => new Blob([content]))];
}

async function sendInput(client, endpoint, input) {
  const response = await (endpoint.isHtmlForm
    ? fetch(backend.url + buildRequest(endpoint, input).url, {
        method: 'POST',
        body: new URLSearchParams({ ...input.body }),
      })
    : client.sendRequest(endpoint, input));
  const text = await response.text();
  // A rate limit would keep later inputs from the handler.
  if (response.status === 429 && (await backend.context.database.execute(sql`DELETE FROM rate_limits`)) > 0) {
    return sendInput(client, endpoint, input);
  }
  const description = `${JSON.stringify(input).slice(0, 500)} ${backend.logEntries.at(-1).err?.stack.slice(0, 400)}`;
  expect.soft(response.status, description).toBeLessThan(500);
  if (response.headers.get('Content-Type')?.includes('html')) expect(text, description).not.toContain('<script>"');
  return { status: response.status, text };
}

test.each(ROUTES.map((route) => [`${route.endpoint.method} ${route.endpoint.path}`, route]))(
  '%s answers malformed, extreme and hostile input without a server error',
  async (routeName, route) => {
    const { endpoint } = route;
    const kind = getSampleKind(endpoint);
    const sample = endpoint.method === 'GET' ? samplesByKind[kind] : await SAMPLE_FACTORIES[kind](backend);
    const { client, input, fields, csv } = await prepareRequest(backend, sample, route);

    // The other inputs differ from this one in one field, so they get as far as that field allows.
    const { status, text } = await sendInput(client, endpoint, input);
    if ((endpoint.body || endpoint.query || endpoint.upload) && !REFUSED_EXAMPLES.includes(routeName)) {
      expect.soft(status, text).toBeLessThan(400);
    }
    const inputs = [
      ...fields.flatMap((field) => listFieldInputs(endpoint, field)),
      ...(endpoint.upload ? listFiles(csv).map((file) => ({ ...input, file })) : []),
    ];
    for (const changedInput of inputs) await sendInput(client, endpoint, changedInput);
  },
);

async function createSportGame(sport) {
  if (['mma', 'jiujitsu'].includes(sport)) {
    const { staff, competitors, addBout } = await createCombatLeague(backend, sport, { Ana: 'North', Bea: 'South' });
    return { staff, player: competitors.Ana, game: await addBout('Ana', 'Bea') };
  }
  const { staff, addPlayer, addGame } = await createTestLeague(backend, { sport });
  return { staff, player: await addPlayer('Alpha', 'Ana'), game: await addGame('Alpha', 'Bravo') };
}

test.each(sportSchema.options)(
  'the rules of %s answer extreme events and results without a server error',
  async (sport) => {
    const { staff, player, game } = await createSportGame(sport);
    const params = { gameId: game.id, teamId: game.homeTeamId, playerId: player.id };
    const events = analyzeSchema(gameEventInputSchema, params)
      .fields.filter(({ name }) => name !== 'type')
      .flatMap((field) => listValues(field).map(field.embedValue))
      .filter((event) => gameEventInputSchema.safeParse(event).success)
      .flatMap((event) => EVENT_TYPES.map((type) => ({ playerId: player.id, ...event, type, id: randomUUID() })));
    while (events.length > 0) {
      const body = { events: events.splice(0, LIMITS.eventsPerRequest) };
      expect((await sendInput(staff, eventsApi.addEvents, { params, body })).status).toBe(200);
    }
    await sendInput(staff, eventsApi.finishGame, { params });

    const { recordResult } = resultsApi;
    for (const field of analyzeEndpoint(recordResult, { ...params, homeScore: 3, awayScore: 0 }).fields) {
      for (const input of listFieldInputs(recordResult, field)) await sendInput(staff, recordResult, input);
    }
  },
);

test.each([
  ['malformed JSON', '{"email":', 'body'],
  ['a missing field', '{}', 'email'],
])('%s is a 400 with a message that names the cause', async (_name, body, expectedText) => {
  const response = await fetch(`${backend.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(400);
  expect((await response.json()).error.message).toContain(expectedText);
});

test('a malformed percent-encoding in the path is a 400', async () => {
  expect((await fetch(`${backend.url}/games/%E0%A4%A`)).status).toBe(400);
});
