import os from 'node:os';
import { getDevelopmentDatabaseUrl } from '../backend/databases.ts';

/** A problem with the developer's set-up, printed as one line without a stack trace. */
export class LaunchError extends Error {}

export interface LaunchSettings {
  databaseUrl: string;
  appUrl: URL;
  apiUrl: URL;
  mailboxUrl: URL;
}

function readPort(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (Number.isInteger(port) && port >= 1024 && port <= 65535) return port;
  throw new LaunchError(`${variableName} must be in [1024, 65535], received "${process.env[variableName]}".`);
}

function getLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress =
    process.env.LAN_ADDRESS ?? addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanAddress) throw new LaunchError('No local network address was found. Join a network, or set LAN_ADDRESS.');
  return lanAddress;
}

export function readLaunchSettings(isPhone: boolean): LaunchSettings {
  const host = isPhone ? getLanAddress() : '127.0.0.1';
  return {
    databaseUrl: getDevelopmentDatabaseUrl(),
    appUrl: new URL(`${isPhone ? `exp://${host}` : 'http://localhost'}:${readPort('APP_PORT', 8081)}`),
    apiUrl: new URL(`http://${host}:${readPort('PORT', 4000)}`),
    // The mailbox holds sign-in codes, so it stays on loopback in phone mode too.
    mailboxUrl: new URL(`http://127.0.0.1:${readPort('MAILBOX_PORT', 4001)}`),
  };
}
