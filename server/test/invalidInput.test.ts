import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { ROUTES } from '../src/features.ts';
import { startProductionBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { createRouteParams } from './support/routeParams.ts';

const backend = await startProductionBackend();

const INVALID_VALUES = [
  null,
  'a\0b',
  '\ud800',
  "'; --",
  'x'.repeat(5_000),
  -1,
  1e30,
  0.5,
  [[]],
  { a: 1 },
  '0000-01-01T00:00:00Z',
];

let testLeague;
let validValuesByField;

// One league per route, because some of the values are valid for some fields and change the league.
beforeEach(async () => {
  testLeague = await createTestLeague(backend);
  validValuesByField = {
    divisionId: testLeague.division.id,
    teamId: testLeague.teams.Alpha.id,
    homeTeamId: testLeague.teams.Alpha.id,
    awayTeamId: testLeague.teams.Bravo.id,
    timeZone: 'UTC',
  };
});

/** A plausible value for a JSON Schema, so that one invalid field gets past the validation of the others. */
function createExample(schema, fieldName) {
  if (fieldName in validValuesByField) return validValuesByField[fieldName];
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'date-time') return '2027-01-09T10:00:00Z';
  if (schema.type !== 'object')
    return { string: randomUUID(), integer: 1, number: 1, boolean: true, array: [] }[schema.type];
  return Object.fromEntries(
    (schema.required ?? []).map((name) => [name, createExample(schema.properties[name], name)]),
  );
}

function createInvalidInputs(zodSchema) {
  if (!zodSchema) return [];
  const rootSchema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  return (rootSchema.anyOf ?? rootSchema.oneOf ?? [rootSchema]).flatMap((schema) =>
    Object.keys(schema.properties ?? {}).flatMap((name) =>
      INVALID_VALUES.map((value) => ({ ...createExample(schema), [name]: value })),
    ),
  );
}

const endpoints = ROUTES.map((route) => route.endpoint).filter(
  ({ path, query, body }) => path.includes(':') || query || body,
);

test.each(endpoints)('$method $path answers invalid input without a server error', async (endpoint) => {
  const params = await createRouteParams(testLeague, endpoint);
  const inputs = [
    ...Object.keys(params).flatMap((name) =>
      ['1', 'a\0b', randomUUID()].map((value) => ({ params: { ...params, [name]: value } })),
    ),
    ...createInvalidInputs(endpoint.query).map((query) => ({ params, query })),
    ...createInvalidInputs(endpoint.body).map((body) => ({ params, body })),
    ...(endpoint.body ? [{ params, body: [] }] : []),
  ];
  for (const input of inputs) {
    const response = await testLeague.staff.sendRequest(endpoint, input);
    expect(response.status, JSON.stringify(input).slice(0, 400)).toBeLessThan(500);
  }
});

test.each([
  ['malformed JSON', '{"email":', 400, 'body'],
  ['a missing field', '{}', 400, 'email'],
  ['a body over the limit', JSON.stringify({ email: 'x'.repeat(1_100_000) }), 413, '1 MB'],
])('%s is refused with a message that names the cause', async (_name, body, expectedStatus, expectedText) => {
  const response = await fetch(`${backend.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect((await response.json()).error.message).toContain(expectedText);
});

test('a malformed percent-encoding in the path is a 400', async () => {
  expect((await fetch(`${backend.url}/games/%E0%A4%A`)).status).toBe(400);
});
