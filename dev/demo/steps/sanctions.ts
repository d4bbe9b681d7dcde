import { sanctionsApi } from '@homestand/domain/api/sanctions';
import type { Demo } from '../loadDemoData.ts';
import { CAPTAIN_TEAM_NAME } from './teams.ts';

const STAFF_SANCTIONS = [
  { reason: 'Abusive language towards the referee', gameCount: 2, isLifted: false },
  { reason: 'Registration form missing', gameCount: 1, isLifted: true },
];

/** The demo results' red cards have already created sanctions. This lengthens the latest, and adds two by hand. */
export async function addSanctions({ staff, getLeague }: Demo): Promise<void> {
  const { league, players } = getLeague('football');
  const { sanctions } = await staff.call(sanctionsApi.listLeagueSanctions, { params: { leagueId: league.id } });
  for (const { id, teamId } of sanctions.slice(0, 1)) {
    const body = { gameCount: 3, reason: 'Red card: violent conduct' };
    await staff.call(sanctionsApi.updateSanction, { params: { teamId, sanctionId: id }, body });
  }

  const teamId = league.teams.find(({ name }) => name === CAPTAIN_TEAM_NAME)?.id ?? '';
  const roster = players.filter((player) => player.teamId === teamId).reverse();
  for (const [index, body] of STAFF_SANCTIONS.entries()) {
    const playerId = roster[index]?.id ?? '';
    const { id } = await staff.call(sanctionsApi.createSanction, { params: { teamId }, body: { ...body, playerId } });
    await staff.call(sanctionsApi.updateSanction, { params: { teamId, sanctionId: id }, body });
  }
}
