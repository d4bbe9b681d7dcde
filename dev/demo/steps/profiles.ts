import type { Demo } from '../loadDemoData.ts';
import { saveProfile } from '../profiles.ts';

export async function addProfiles({ staff, fan }: Demo): Promise<void> {
  await saveProfile(staff, { displayName: 'Marta Ibáñez', username: 'marta_ibanez' });
  await saveProfile(fan, { displayName: 'Sam Whitlock', username: 'sam_whitlock' });
}
