import { parseArgs } from 'node:util';
import { prepareDatabase } from '../launcher/prepareDatabase.ts';
import { assertPortIsFree, runProcesses, waitUntilListening } from '../launcher/processes.ts';
import { LaunchError, readLaunchSettings, type LaunchSettings } from '../launcher/launchSettings.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import { EXPO_ENVIRONMENT } from '../web/exportWebBuild.ts';

function printSummary({ appUrl, apiUrl, mailboxUrl }: LaunchSettings): void {
  const formatRows = (rows: Record<string, string>): string[] =>
    Object.entries(rows).map(([name, value]) => `  ${name.padEnd(12)}${value}`);
  const lines = [
    '\nHomestand is running. Ctrl-C stops it.',
    ...formatRows({ App: appUrl.href, API: apiUrl.href, Mailbox: mailboxUrl.href }),
    '\nTest logins. The sign-in code shows here and in the mailbox.',
    ...formatRows(TEST_LOGINS),
  ];
  console.log(`${lines.join('\n')}\n`);
}

async function startDevelopment(isPhone: boolean): Promise<number> {
  const settings = readLaunchSettings(isPhone);
  const { appUrl, apiUrl, mailboxUrl } = settings;
  const urls = [appUrl, apiUrl, mailboxUrl];
  await Promise.all(urls.map(assertPortIsFree));
  const backendEnvironment = { DATABASE_URL: settings.databaseUrl, PUBLIC_URL: apiUrl.origin };
  await prepareDatabase(backendEnvironment);

  void Promise.all(urls.map(waitUntilListening)).then(() => printSummary(settings));
  return runProcesses([
    {
      moduleName: 'tsx/cli',
      args: ['watch', '--clear-screen=false', 'backend/main.ts'],
      directory: '.',
      environment: { ...backendEnvironment, HOST: apiUrl.hostname, PORT: apiUrl.port, MAILBOX_PORT: mailboxUrl.port },
      stdin: 'ignore',
    },
    {
      moduleName: 'expo/bin/cli',
      args: ['start', '--port', appUrl.port, ...(isPhone ? ['--go', '--lan'] : ['--localhost'])],
      directory: isPhone ? 'expo-go' : '.',
      environment: {
        ...EXPO_ENVIRONMENT,
        // Metro does not watch files when CI is set.
        CI: undefined,
        EXPO_PUBLIC_API_URL: apiUrl.origin,
        // A browser needs neither the announcement on the local network nor the native debugger's download.
        ...(!isPhone && { EXPO_UNSTABLE_HEADLESS: '1' }),
        REACT_NATIVE_PACKAGER_HOSTNAME: appUrl.hostname,
      },
      stdin: 'inherit',
    },
  ]);
}

try {
  const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
  process.exit(await startDevelopment(values.phone));
} catch (error) {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exit(1);
}
