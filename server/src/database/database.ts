import pLimit from 'p-limit';
import type { Pool, QueryConfig, QueryResult, QueryResultRow } from 'pg';
import type { Sql } from 'sql-template-tag';
import { DatabaseUnavailableError, DEADLOCK_DETECTED, hasSqlState, rethrowDriverError } from './errors.ts';

const MAX_TRANSACTION_ATTEMPTS = 3;

/** Runs SQL on the pool or inside one transaction. */
export interface Database {
  queryRows<Row extends QueryResultRow>(statement: Sql): Promise<Row[]>;
  queryOptionalRow<Row extends QueryResultRow>(statement: Sql): Promise<Row | undefined>;
  /** Throws RowNotFoundError, which routes answer with 404, when there is no row. */
  queryRow<Row extends QueryResultRow>(statement: Sql): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(statement: Sql): Promise<number>;
  /** Joins the current transaction when there is one. After a deadlock, `callback` runs again. */
  runTransaction<Result>(callback: (transaction: Database) => Promise<Result>): Promise<Result>;
}

export class RowNotFoundError extends Error {}

// Statements are prepared once per connection. Pass a list as one array or jsonb value, so the set of texts stays small.
const statementNames = new Map<string, string>();

type QuerySender = <Row extends QueryResultRow>(query: QueryConfig) => Promise<QueryResult<Row>>;

function wrapSender(sendQuery: QuerySender, runTransaction: Database['runTransaction']): Database {
  function runQuery<Row extends QueryResultRow>({ text, values }: Sql): Promise<QueryResult<Row>> {
    if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
    return sendQuery<Row>({ name: statementNames.get(text), text, values }).catch(rethrowDriverError);
  }
  return {
    queryRows: async <Row extends QueryResultRow>(statement: Sql) => (await runQuery<Row>(statement)).rows,
    queryOptionalRow: async <Row extends QueryResultRow>(statement: Sql) => (await runQuery<Row>(statement)).rows[0],
    async queryRow<Row extends QueryResultRow>(statement: Sql) {
      const [row] = (await runQuery<Row>(statement)).rows;
      if (!row) throw new RowNotFoundError(`Statement returned no row: ${statement.text}`);
      return row;
    },
    execute: async (statement) => (await runQuery(statement)).rowCount ?? 0,
    runTransaction,
  };
}

async function attemptTransaction<Result>(
  pool: Pool,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDriverError);
  // pg deprecates overlapping queries on one client, and a read that uses Promise.all can run in a transaction.
  const enqueueQuery = pLimit(1);
  const sendQuery: QuerySender = (query) => enqueueQuery(() => client.query(query));
  const transaction: Database = wrapSender(sendQuery, (nestedCallback) => nestedCallback(transaction));
  let isConnectionBroken = false;
  try {
    await sendQuery({ text: 'BEGIN' }).catch(rethrowDriverError);
    const result = await callback(transaction);
    await sendQuery({ text: 'COMMIT' }).catch(rethrowDriverError);
    return result;
  } catch (error) {
    // A ROLLBACK would wait behind a statement that timed out. Closing the connection rolls back too.
    isConnectionBroken = error instanceof DatabaseUnavailableError;
    if (!isConnectionBroken) await sendQuery({ text: 'ROLLBACK' }).catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export function createDatabase(pool: Pool): Database {
  const sendQuery: QuerySender = (query) => pool.query(query);
  return wrapSender(sendQuery, async (callback) => {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await attemptTransaction(pool, callback);
      } catch (error) {
        if (!hasSqlState(error, DEADLOCK_DETECTED) || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  });
}
