import path from 'node:path';
import pino from 'pino';
import { createInboxPushSender } from './alerts/PushSender.ts';
import { createServer } from './createServer.ts';
import { createDatabase } from './database/database.ts';
import { createPool } from './database/pool.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { readPageAssets } from './pages/assets.ts';
import { PAGE_ASSETS_DIRECTORY } from './paths.ts';
import { parseSettings } from './settings.ts';
import { ReaderProcess } from './sheetReader/ReaderProcess.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const logger = pino();

try {
  const settings = parseSettings(process.env);
  const pool = createPool(settings.databaseUrl, logger, settings.queryTimeoutMs);
  const clock = { now: () => new Date() };
  const sheetReader = new ReaderProcess({ modulePath: path.join(import.meta.dirname, 'sheetReaderMain.js') });
  const server = await createServer({
    settings,
    pool,
    logger,
    mailer: createSmtpMailer(settings),
    clock,
    sheetReader,
    pageAssets: readPageAssets(PAGE_ASSETS_DIRECTORY),
    pushSender: createInboxPushSender(createDatabase(pool), clock),
  });
  // The listeners stay, because npm forwards a signal that the process group has already received.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ host: settings.host, port: server.port }, 'Server is listening');

  await stopSignal;
  setTimeout(() => {
    logger.fatal(`Requests or jobs were still running ${SHUTDOWN_TIMEOUT_MS} ms after the stop signal`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  sheetReader.killProcess();
  await pool.end();
} catch (error) {
  logger.fatal(error);
  process.exit(1);
}
