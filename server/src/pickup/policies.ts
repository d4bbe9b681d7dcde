import { allowRoles } from '../access/policies.ts';

export const allowOrganisers = allowRoles('staff');
export const allowMembers = allowRoles('staff', 'leagueMember');
