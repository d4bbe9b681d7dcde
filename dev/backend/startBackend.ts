import pino from 'pino';
import { createInboxPushSender } from '@homestand/server/alerts/PushSender';
import { buildPageAssets } from '@homestand/server/buildPageAssets';
import type { ServerContext } from '@homestand/server/context';
import { createServer } from '@homestand/server/createServer';
import { createDatabase } from '@homestand/server/database/database';
import { createPool } from '@homestand/server/database/pool';
import { createSmtpMailer } from '@homestand/server/mail/mailer';
import { parseSettings } from '@homestand/server/settings';
import type { ReaderProcess } from '@homestand/server/sheetReader/ReaderProcess';
import { TEST_LOGINS } from '../testLogins.ts';
import { AdjustableClock } from './AdjustableClock.ts';
import { ApiClient } from './ApiClient.ts';
import { createSourceReader } from './createSourceReader.ts';
import { createTemporaryDatabase } from './databases.ts';
import { FakePushSender } from './FakePushSender.ts';
import { findSignInCode, startMailbox, type Mailbox, type ReceivedMail } from './mailbox.ts';

export interface Backend {
  url: string;
  context: ServerContext;
  clock: AdjustableClock;
  mailbox: Mailbox;
  pushSender: FakePushSender;
  sheetReader: ReaderProcess;
  guest: ApiClient;
  signIn(email: string): Promise<ApiClient>;
  /** Number of statements that routes, services and jobs have run. */
  getQueryCount(): number;
  close(): Promise<void>;
}

export const DEVELOPMENT_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  JWT_SECRET: 'development-only-secret-0123456789abcdef',
  MAIL_FROM: 'Homestand <mail@homestand.test>',
  OPERATOR_EMAILS: TEST_LOGINS.operator,
  OPERATOR_NAME: 'Riverside Sports Trust',
  OPERATOR_ADDRESS: '12 Ferry Lane, Riverside',
};

/** The server's dev entry point: the production server, handed a local mailbox and an adjustable clock. */
export async function startBackend(
  environment: Record<string, string>,
  onMail?: (mail: ReceivedMail) => void,
  logPush?: (line: string) => void,
): Promise<Backend> {
  const mailbox = await startMailbox(onMail);
  const settings = parseSettings({ ...DEVELOPMENT_ENVIRONMENT, SMTP_URL: mailbox.smtpUrl, ...environment });
  const logger = pino({ level: environment.LOG_LEVEL ?? 'error' });
  const clock = new AdjustableClock();
  const pool = createPool(settings.databaseUrl, logger);

  let queryCount = 0;
  pool.on('connect', (client) => {
    const runQuery = client.query.bind(client) as (...parameters: unknown[]) => never;
    client.query = (...parameters: unknown[]) => {
      if ((parameters[0] as { name?: string }).name?.startsWith('statement_')) queryCount++;
      return runQuery(...parameters);
    };
  });

  const pushSender = new FakePushSender(createInboxPushSender(createDatabase(pool), clock), logPush);
  const sheetReader = createSourceReader();
  const server = await createServer({
    settings,
    pool,
    logger,
    clock,
    pushSender,
    sheetReader,
    mailer: createSmtpMailer(settings),
    pageAssets: await buildPageAssets(),
  });
  const url = `http://127.0.0.1:${server.port}`;
  // With PORT=0 the address is known only after listening.
  settings.publicUrl = environment.PUBLIC_URL ?? url;
  const guest = new ApiClient(url);

  return {
    url,
    context: server.context,
    clock,
    mailbox,
    pushSender,
    sheetReader,
    guest,
    signIn: (email) => guest.signIn(email, () => findSignInCode(mailbox.messages, email)),
    getQueryCount: () => queryCount,
    async close() {
      await server.close();
      sheetReader.killProcess();
      logger.level = 'silent';
      await Promise.all([pool.end(), mailbox.close()]);
    },
  };
}

/** A backend on its own empty database, which close() drops. */
export async function startTemporaryBackend(environment: Record<string, string> = {}): Promise<Backend> {
  const database = await createTemporaryDatabase();
  const backend = await startBackend({ DATABASE_URL: database.url, ...environment });
  return { ...backend, close: () => backend.close().finally(() => database.drop()) };
}
