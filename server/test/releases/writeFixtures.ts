import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import appManifest from '../../../mobile/package.json' with { type: 'json' };
import { createDeployment } from '../support/production.ts';
import { fillDatabase, stopFilledServer } from './fillDatabase.ts';
import { dumpDatabase, getFixturePaths, runCommand } from './releaseFixtures.ts';

const { dumpPath, snapshotPath } = getFixturePaths(appManifest.version);
await mkdir(path.dirname(dumpPath), { recursive: true });
const deployment = await createDeployment();
try {
  const server = await deployment.startServer();
  const samplesByKind = await fillDatabase(server);
  const { staff, ids } = samplesByKind.league;
  // The app's stores need Jest's React Native environment.
  await runCommand(
    'npm',
    ['run', 'test:app', '--', '--selectProjects=ios', '--testMatch=**/releases/writeSnapshot.ts'],
    {
      env: {
        ...process.env,
        SNAPSHOT_OPTIONS: JSON.stringify({ snapshotPath, apiUrl: server.url, token: staff.token, ids }),
      },
    },
  );
  await stopFilledServer(server, samplesByKind);
  await dumpDatabase(deployment.databaseUrl, dumpPath);
  console.log(`Wrote ${dumpPath} and ${snapshotPath}`);
} finally {
  await deployment.close();
}
