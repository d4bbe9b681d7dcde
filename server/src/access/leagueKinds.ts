import type { Endpoint } from '@homestand/domain/api/endpoint';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { membersApi } from '@homestand/domain/api/members';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { reportsApi } from '@homestand/domain/api/reports';
import { resultsApi } from '@homestand/domain/api/results';
import { playerPhotoApi, rostersApi } from '@homestand/domain/api/rosters';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { teamLogoApi, teamsApi } from '@homestand/domain/api/teams';
import { videosApi } from '@homestand/domain/api/videos';
import { UNAVAILABLE_MESSAGES, type LeagueKind } from '@homestand/domain/leagues/leagueKind';
import { createConflictError } from '../http/errors.ts';

function listEndpoints(...apis: Record<string, Endpoint>[]): Endpoint[] {
  return apis.flatMap((api) => Object.values(api));
}

const ENDPOINT_GROUPS: { kinds: LeagueKind[]; endpoints: Endpoint[] }[] = [
  {
    kinds: ['league', 'pickup', 'standalone'],
    endpoints: [
      ...listEndpoints(eventsApi, resultsApi, videosApi, reportsApi, seasonsApi),
      gamesApi.deleteGame,
      scheduleApi.updateGame,
      teamsApi.updateTeam,
      tableSettingsApi.updateRules,
      leagueSetupApi.setLeagueArchived,
      leagueSetupApi.getDeletionImpact,
      leagueSetupApi.deleteLeague,
    ],
  },
  {
    // Not for a pickup group: it has no rosters, logos and photos have public URLs, and its members join by code.
    kinds: ['league', 'standalone'],
    endpoints: [
      ...listEndpoints(rostersApi, membersApi, invitationsApi, sheetsApi),
      ...[teamLogoApi, playerPhotoApi].flatMap(({ uploadImage, deleteImage }) => [uploadImage, deleteImage]),
      teamsApi.createPlayer,
    ],
  },
  { kinds: ['pickup'], endpoints: listEndpoints(pickupGroupsApi, pickupGamesApi, pickupChargesApi) },
  { kinds: ['standalone'], endpoints: listEndpoints(standaloneTeamsApi) },
];

const KINDS_BY_ENDPOINT = new Map(
  ENDPOINT_GROUPS.flatMap(({ kinds, endpoints }) => endpoints.map((endpoint) => [endpoint, kinds] as const)),
);

/** The kinds that a route behind allowRoles serves. An endpoint that is not listed is for ordinary leagues only. */
export function listLeagueKinds(endpoint: Endpoint): LeagueKind[] {
  return KINDS_BY_ENDPOINT.get(endpoint) ?? ['league'];
}

export function requireLeagueKind(endpoint: Endpoint, kind: LeagueKind): void {
  if (!listLeagueKinds(endpoint).includes(kind))
    throw createConflictError('wrong_league_kind', UNAVAILABLE_MESSAGES[kind]);
}
