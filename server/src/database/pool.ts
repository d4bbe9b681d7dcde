import pg from 'pg';
import type { Logger } from 'pino';

const { TIMESTAMPTZ, DATE, INT8 } = pg.types.builtins;

/** These are not startup parameters, because a connection pooler refuses those that it does not know. */
async function configureSession(client: pg.ClientBase, idleTransactionTimeoutMs = 0): Promise<void> {
  const settings = {
    // Statements read one league's rows. The default page cost, for spinning disks, makes the planner scan every
    // league's instead, and compiling a statement takes longer than running it.
    random_page_cost: 1.1,
    jit: 'off',
    // An instant inside a JSON value is formatted in the session's zone.
    timezone: 'UTC',
    // Releases the locks of a process that has lost its network.
    idle_in_transaction_session_timeout: idleTransactionTimeoutMs,
  };
  await client.query('SELECT set_config(key, value, false) FROM json_each_text($1)', [settings]);
}

/** Rows carry instants as ISO 8601 strings, dates as YYYY-MM-DD and counts as numbers, as responses do. */
export function createPool(connectionString: string, logger: Logger, queryTimeoutMs?: number): pg.Pool {
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: 12,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    query_timeout: queryTimeoutMs,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits the hook, but its type says void.
    onConnect: (client) => configureSession(client, queryTimeoutMs),
  });
  // An unhandled "error" event ends the process, and the pool's listener covers idle clients only.
  const logConnectionError = (error: Error): void => logger.warn(`PostgreSQL connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
