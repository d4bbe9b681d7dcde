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

const logger = pino();

try {
  const settings = parseSettings(process.env);
  const pool = createPool(settings.databaseUrl, logger);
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
  logger.info({ host: settings.host, port: server.port }, 'Server is listening');

  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await server.close();
  sheetReader.killProcess();
  await pool.end();
} catch (error) {
  logger.fatal(error);
  process.exit(1);
}
