import sql, { join, raw, type Sql } from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';

/** pg would send a JavaScript array as a SQL array. null becomes SQL NULL. */
export function toJsonb(value: unknown): Sql {
  return sql`${value === null ? null : JSON.stringify(value)}::jsonb`;
}

/** The rows of `statement` as one JSON array, in the statement's order. */
export function buildJsonArray(statement: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${statement}) item)`;
}

/** A SET list that skips undefined values. Keys are column names and must not come from a request. */
export function buildAssignments(valuesByColumn: Record<string, unknown>): Sql {
  const assignments = Object.entries(valuesByColumn).map(
    ([column, value]) => sql`${raw(column)} = ${value === undefined ? raw(column) : value}`,
  );
  return join(assignments, ', ');
}

/** True when the normalised column contains every word of searchText. */
export function buildSearchCondition(column: Sql, searchText: string): Sql {
  const words = normalizeSearchText(searchText).split(' ');
  return sql`${column} LIKE ALL (${words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)}::text[])`;
}

/** The same condition, for a column that has an index on list_ngrams. */
export function buildIndexedSearchCondition(column: Sql, searchText: string): Sql {
  const text = normalizeSearchText(searchText);
  if (text === '') return sql`true`;
  return sql`${buildSearchCondition(column, text)} AND list_ngrams(${column}) @> list_ngrams(${text})`;
}
