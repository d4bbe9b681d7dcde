import { invitationsApi } from '@homestand/domain/api/invitations';
import { teamLogoApi } from '@homestand/domain/api/teams';
import { TEST_LOGINS } from '../../testLogins.ts';
import type { DemoLeague } from '../createDemoLeague.ts';
import { drawCrest } from '../drawCrest.ts';
import type { Demo } from '../loadDemoData.ts';
import { saveProfile } from '../profiles.ts';

/** The team of the captain's test login. */
export const CAPTAIN_TEAM_NAME = 'Harbour Rovers';

export const MEMBER_EMAILS = { idris: 'idris@homestand.test', tomas: 'tomas@homestand.test' };

const TEAM_MEMBERS = [
  { email: TEST_LOGINS.captain, displayName: 'Callum Reid', username: 'callum_reid', role: 'captain' },
  { email: MEMBER_EMAILS.idris, displayName: 'Idris Mensah', username: 'idris_m', role: 'teamMember' },
  { email: MEMBER_EMAILS.tomas, displayName: 'Tomás Quiroga', username: 'tomas_quiroga', role: 'teamMember' },
] as const;

/** Every second team gets a logo, so that screens show generated crests too. */
export async function addTeamLogos({
  staff,
  leagues,
}: Pick<Demo, 'staff'> & { leagues: Pick<DemoLeague, 'league'>[] }): Promise<void> {
  const teams = leagues.flatMap(({ league }) => league.teams.filter((_team, index) => index % 2 === 0));
  // Sequential, because the server limits an account's concurrent uploads.
  for (const [index, team] of teams.entries()) {
    const file = new Blob([new Uint8Array(await drawCrest(team, index))]);
    await staff.call(teamLogoApi.uploadImage, { params: { teamId: team.id }, file });
  }
}

export async function addTeamMembers({ backend, staff, getLeague }: Demo): Promise<void> {
  const team = getLeague('football').league.teams.find(({ name }) => name === CAPTAIN_TEAM_NAME);
  if (!team) throw new Error(`No demo team has name "${CAPTAIN_TEAM_NAME}"`);
  for (const { email, role, ...profile } of TEAM_MEMBERS) {
    const member = await backend.signIn(email);
    await saveProfile(member, profile);
    const { token } = await staff.call(invitationsApi.createTeamInvitation, {
      params: { teamId: team.id },
      body: { role },
    });
    await member.call(invitationsApi.acceptInvitation, { params: { token } });
  }
}
