import { usersApi } from '@homestand/domain/api/users';
import type { Demo } from '../loadDemoData.ts';

export async function addProfiles({ staff, fan }: Demo): Promise<void> {
  await staff.call(usersApi.updateCurrentUser, {
    body: { displayName: 'Marta Ibáñez', username: 'marta_ibanez', hasAcceptedTerms: true },
  });
  await fan.call(usersApi.updateCurrentUser, {
    body: { displayName: 'Sam Whitlock', username: 'sam_whitlock', hasAcceptedTerms: true },
  });
}
