import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { PushSender } from './alerts/PushSender.ts';
import type { Database } from './database/database.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PageAssets } from './pages/assets.ts';
import type { Settings } from './settings.ts';
import type { SheetReader } from './sheetReader/SheetReader.ts';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to createServer. */
export interface ServerDependencies {
  settings: Settings;
  pool: Pool;
  mailer: Mailer;
  pushSender: PushSender;
  sheetReader: SheetReader;
  clock: Clock;
  logger: Logger;
  pageAssets: PageAssets;
}

/** What routes, services and jobs receive. */
export interface ServerContext extends Omit<ServerDependencies, 'pool'> {
  database: Database;
  rateLimiter: RateLimiter;
  /** True in a request that staff repeat after a CONFIRMATION_REQUIRED error. */
  isConfirmed?: boolean;
  /** The user on whose behalf writes are made. Nobody is alerted about their own write. */
  authorId?: string;
}
