import sql, { join, raw } from 'sql-template-tag';

export async function listTableNames(database) {
  const rows = await database.queryRows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  return rows.map(({ tablename }) => tablename);
}

/** Every row of the application's tables, as text. */
export async function listStoredRows(database) {
  const statements = (await listTableNames(database)).map(
    (name) => sql`SELECT ${name}::text AS "tableName", stored_row::text AS text FROM ${raw(name)} stored_row`,
  );
  return database.queryRows(sql`${join(statements, ' UNION ALL ')} ORDER BY 1, 2`);
}
