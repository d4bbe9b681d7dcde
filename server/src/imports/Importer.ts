import type { ImportFields } from '@homestand/domain/imports/fields';
import type { RowReport } from '@homestand/domain/imports/importReport';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import type { NameResolver } from './NameResolver.ts';
import type { Table, TableRecord } from './spreadsheet/table.ts';

export interface PlanInput<Field extends string> {
  database: Database;
  league: LeagueDetail;
  names: NameResolver;
  table: Table<Field>;
  records: TableRecord<Field>[];
  /** Collects problems and skipped rows; see mapRows. */
  rejectedRows: RowReport[];
}

export interface ImportPlan {
  rows: RowReport[];
  notices: string[];
  /** Runs after saveNewEntities, in the transaction that made the plan. */
  save(write: LeagueWrite): Promise<void>;
}

/** What differs between importing games and importing rosters. */
export interface Importer<Field extends string> {
  getFields(sport: Sport): ImportFields<Field>;
  createPlan(input: PlanInput<Field>): Promise<ImportPlan>;
}
