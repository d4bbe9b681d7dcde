import sql, { join, raw } from 'sql-template-tag';

export async function listTableNames(database) {
  const rows = await database.queryRows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  return rows.map(({ tablename }) => tablename);
}

/** Every row of the application's tables whose text matches `pattern`. */
export async function listStoredRows(database, pattern = '') {
  const statements = (await listTableNames(database)).map(
    (name) => sql`SELECT ${name}::text AS "tableName", stored_row::text AS text FROM ${raw(name)} stored_row`,
  );
  return database.queryRows(sql`
    SELECT * FROM (${join(statements, ' UNION ALL ')}) stored_rows WHERE text ~ ${pattern} ORDER BY 1, 2`);
}
