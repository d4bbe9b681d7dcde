import { randomUUID } from 'node:crypto';
import { competitorsApi } from '@homestand/domain/api/competitors';
import { eventsApi } from '@homestand/domain/api/events';
import { importsApi } from '@homestand/domain/api/imports';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { platformPostsApi } from '@homestand/domain/api/posts';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { waitForSheet } from '../../../dev/sheets/uploadSheet.ts';
import { listLeagueKinds } from '../../src/access/leagueKinds.ts';
import { createEmail } from './leagues.ts';
import { getOperator } from './pickup.ts';
import { SAMPLE_IMAGE } from './sampleLeagues.ts';
import { analyzeSchema } from './schemaFields.ts';

const CSV_BY_ENDPOINT = new Map([
  [importsApi.importGames, 'Date,Home,Away,Venue\n2031-03-22,Alpha,Echo,South Pitch'],
  [importsApi.importRosters, 'Team,Name,Number\nAlpha,Bea,7'],
]);

export function getSampleKind(endpoint) {
  return Object.values(competitorsApi).includes(endpoint) ? 'combat' : listLeagueKinds(endpoint)[0];
}

/** Values for the fields whose schema alone does not give a valid one. */
export function getFieldValues({ ids }) {
  const { teamIds = [ids.teamId], divisionId, playerId, venueId, gameId } = ids;
  const values = {
    homeTeamId: teamIds[0],
    awayTeamId: teamIds[1],
    entrantIds: teamIds,
    divisionIds: [divisionId],
    homePlayerId: playerId,
    playerIds: [playerId],
    home: [playerId],
    away: [],
    venueIds: [venueId],
    gameIds: [gameId],
    chargeIds: [ids.chargeId],
    ids: [ids.gameVideoId],
    email: createEmail(),
    code: '123456',
    timeZone: 'UTC',
    localStartAt: '2031-03-22T10:00',
    times: ['10:00'],
    url: 'https://youtu.be/bbbbbbbbbbb',
    currency: 'EUR',
    amount: '5',
    ...ids,
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => ![value].flat().includes(undefined)));
}

/** Returns a valid `input`, and the `fields` of its path, query and body. createInput replaces one field's value. */
export function analyzeEndpoint(endpoint, values) {
  const paramNames = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const csv = CSV_BY_ENDPOINT.get(endpoint);
  const input = {
    params: Object.fromEntries(paramNames.map((name) => [name, values[name] ?? randomUUID()])),
    file: endpoint.upload && (csv ? new Blob([csv]) : SAMPLE_IMAGE),
  };
  const fields = paramNames.map((name) => ({
    name,
    part: 'params',
    schema: { type: 'string', format: name.endsWith('Id') ? 'uuid' : undefined },
    createInput: (value) => ({ ...input, params: { ...input.params, [name]: value } }),
  }));
  for (const part of ['query', 'body'].filter((name) => endpoint[name])) {
    const analysis = analyzeSchema(endpoint[part], values);
    input[part] = analysis.example;
    for (const { name, schema, embedValue } of analysis.fields) {
      fields.push({ name, part, schema, createInput: (value) => ({ ...input, [part]: embedValue(value) }) });
    }
  }
  return { input, fields, csv };
}

/** Puts the sample into the state that the endpoint needs, and changes `params` to match. */
async function prepareState(endpoint, params, { staff, member, operator }) {
  if (endpoint.path.startsWith(platformPostsApi.getPost.path)) {
    params.postId = (await operator.call(platformPostsApi.createPost, { body: { title: 'News', body: 'Text' } })).id;
  }
  switch (endpoint) {
    case eventsApi.correctEvents:
      params.gameId = params.finalGameId;
      break;
    case pickupGroupsApi.setRole:
      params.playerId = member.playerId;
      break;
    case scheduleGeneratorApi.previewSchedule:
    case scheduleGeneratorApi.createSchedule:
      await staff.call(scheduleGeneratorApi.undoSchedule, { params });
      break;
    case tableSettingsApi.createTieDecision:
      await staff.call(tableSettingsApi.deleteTieDecision, { params });
      break;
    case standaloneTeamsApi.createTeam:
      await staff.call(invitationsApi.acceptInvitation, {
        params: await operator.call(standaloneTeamsApi.createInvitation, {}),
      });
      break;
    case sheetsApi.confirmSheet:
      await staff.call(sheetsApi.uploadSheet, { params, file: SAMPLE_IMAGE });
      await waitForSheet(staff, params.gameId);
  }
}

/** Returns a `client` that the route admits, with analyzeEndpoint's result for the sample. */
export async function prepareRequest(backend, sample, { endpoint, policy }) {
  const values = getFieldValues(sample);
  const operator = await getOperator(backend);
  await prepareState(endpoint, values, { ...sample, operator });
  return {
    ...analyzeEndpoint(endpoint, values),
    client: policy.audience.includes('operator') ? operator : sample.staff,
  };
}
