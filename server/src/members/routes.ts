import { membersApi } from '@homestand/domain/api/members';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { getMemberList, removeMember } from './service.ts';

const allowStaff = allowRoles('staff');
const allowStaffOrTeam = allowRoles('staff', 'captain', 'teamMember');

export const memberRoutes: Route[] = [
  defineRoute(membersApi.listLeagueMembers, allowStaff, (grant, context) => getMemberList(context, grant)),
  defineRoute(membersApi.removeLeagueMember, allowStaff, ({ params, ...grant }, context) =>
    removeMember(context, grant, params.userId),
  ),
  defineRoute(membersApi.listTeamMembers, allowStaffOrTeam, (grant, context) => getMemberList(context, grant)),
  defineRoute(membersApi.removeTeamMember, allowStaffOrTeam, ({ params, ...grant }, context) =>
    removeMember(context, grant, params.userId),
  ),
];
