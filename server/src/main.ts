import pino from 'pino';
import { createServer } from './createServer.ts';
import { createPool } from './database/pool.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { parseSettings } from './settings.ts';

const logger = pino();

try {
  const settings = parseSettings(process.env);
  const pool = createPool(settings.databaseUrl, logger);
  const server = await createServer({
    settings,
    pool,
    logger,
    mailer: createSmtpMailer(settings),
    clock: { now: () => new Date() },
  });
  logger.info({ host: settings.host, port: server.port }, 'Server is listening');

  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await server.close();
  await pool.end();
} catch (error) {
  logger.fatal(error);
  process.exit(1);
}
