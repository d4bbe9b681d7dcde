import { once } from 'node:events';
import { usersApi } from '@homestand/domain/api/users';
import { startTemporaryBackend } from '../../../dev/backend/startBackend.ts';
import { loadDemoData } from '../../../dev/demo/loadDemoData.ts';
import { createRouteParams } from '../../../dev/routes/createRouteParams.ts';

const backend = await startTemporaryBackend();
try {
  const demo = await loadDemoData(backend);
  const { staff } = demo;
  const leagues = await Promise.all(
    demo.leagues.map(async (demoLeague) => {
      const { name, sport } = demoLeague.league;
      return { name, sport, params: await createRouteParams(staff, demoLeague) };
    }),
  );
  const user = await staff.call(usersApi.getCurrentUser, {});
  process.send({ apiUrl: backend.url, staff: { token: staff.token, user }, leagues });
  await once(process, 'disconnect');
} finally {
  await backend.close();
}
