import type { RosterImportOptions } from '@homestand/domain/api/imports';
import { newPlayerSchema, type NewPlayer } from '@homestand/domain/api/rosters';
import { groupBy } from '@homestand/domain/common/collections';
import { joinDetails, normalizeSearchText } from '@homestand/domain/common/text';
import { ROSTER_FIELDS, type RosterField } from '@homestand/domain/imports/fields';
import type { RowReport } from '@homestand/domain/imports/importReport';
import type { Player } from '@homestand/domain/teams/team';
import { enterCompetitors, listCompetitors } from '../competitors/queries.ts';
import { createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listRosterPlayers } from '../players/queries.ts';
import { upsertPlayers } from '../rosters/queries.ts';
import { addPlayers } from '../rosters/service.ts';
import { getPlayerKey, parseName, parseNumber, parseOptional } from './cells.ts';
import { mapRows, MissingOptionError, quoteText, RowError, type RowLabel } from './errors.ts';
import type { Importer, ImportPlan, PlanInput } from './Importer.ts';
import { matchRows } from './matchRows.ts';
import type { Entity, TeamEntity } from './NameResolver.ts';
import type { TableRecord } from './spreadsheet/table.ts';

type PlayerIdentity = Pick<Player, 'teamId' | 'name' | 'number'>;

interface PlayerRow extends PlayerIdentity {
  label: RowLabel;
  team: TeamEntity;
  /** Those that a competitor enters. */
  divisions: Entity[];
}

function getNumberedPlayerKey(player: PlayerIdentity): string {
  return `${getPlayerKey(player)} ${player.number}`;
}

const PLAYER_KEYS = [getNumberedPlayerKey, getPlayerKey];

function parseShirtNumber(text: string): number {
  const number = parseNumber(text.replace(/^# ?/, ''));
  if (!newPlayerSchema.shape.number.safeParse(number).success)
    throw new RowError(`${quoteText(text)} is not a shirt number from 0 to 999.`);
  return number;
}

function parsePlayer({ name = '', number, ...values }: TableRecord<RosterField>['values']): NewPlayer {
  const lastName = [values.lastName, values.secondLastName].filter(Boolean).join(' ');
  const includesLastName = normalizeSearchText(name).endsWith(` ${normalizeSearchText(lastName)}`);
  const fullName = includesLastName ? name : `${name} ${lastName}`.trim();
  if (!fullName) throw new RowError('The name is missing.', number === undefined ? 'skipped' : 'problem');
  return { name: parseName(fullName), number: parseOptional(number, parseShirtNumber) ?? null };
}

function readPlayerRows(
  { names, table, records, rejectedRows }: PlanInput<RosterField>,
  teamId: string | undefined,
): PlayerRow[] {
  const selectedTeam = names.storedTeams.find((team) => team.id === teamId);
  if (teamId && !selectedTeam) throw createValidationError({ teamId: 'Choose a team that plays this season.' });
  if (!selectedTeam && !table.columnsByField.has('team')) {
    throw names.storedTeams.length > 0
      ? new MissingOptionError('teamId', 'The file has no team column. Which team is it for?')
      : new MissingOptionError('columnMapping', 'No column was recognised for: Team.');
  }

  names.aliasDivision(
    records.map(({ values }) => values.division),
    records.flatMap(({ values }) => values.team ?? []),
  );
  const rows = mapRows(records, rejectedRows, ({ label, values }) => {
    const player = parsePlayer(values);
    const resolveDivision = (): Entity | undefined => names.resolveDivision(parseOptional(values.division, parseName));
    const resolveTeam = (name: string): TeamEntity =>
      names.hasAcademies ? names.resolveAcademy(name) : names.resolveTeam(name, resolveDivision());
    const team = values.team ? resolveTeam(parseName(values.team)) : selectedTeam;
    if (!team) throw new RowError('The team is missing.');
    const division = names.hasAcademies && resolveDivision();
    return {
      ...player,
      team,
      teamId: team.id,
      divisions: division ? [division] : [],
      label: { ...label, title: player.name },
    };
  });

  // Two people in one team can share a name only when both have a number and the numbers differ.
  const numberedPlayerKeys = new Set(rows.filter((row) => row.number !== null).map(getPlayerKey));
  const firstRowsByKey = new Map<string, PlayerRow>();
  return mapRows(rows, rejectedRows, (row) => {
    const key = getNumberedPlayerKey(row);
    const firstRow = firstRowsByKey.get(key);
    const [division] = row.divisions;
    if (firstRow && division && !firstRow.divisions.includes(division)) {
      firstRow.divisions.push(division);
      throw new RowError(`Listed above, and entered in ${division.name} as well.`, 'skipped');
    }
    if (firstRow || (row.number === null && numberedPlayerKeys.has(getPlayerKey(row))))
      throw new RowError('Listed twice.', 'skipped');
    firstRowsByKey.set(key, row);
    return row;
  });
}

function hasNewNumber(row: PlayerRow, player: Player): boolean {
  return row.number !== null && row.number !== player.number;
}

function describeRow(row: PlayerRow, player: Player | undefined, storedDivisionIds: string[] = []): RowReport {
  const detail = joinDetails([row.team, ...row.divisions].map(({ name }) => name));
  const report = { ...row.label, detail, value: row.number?.toString() };
  if (!player) return { ...report, status: 'created' };
  if (row.divisions.some(({ id }) => !storedDivisionIds.includes(id)))
    return { ...report, status: 'updated', note: 'Enters another division.' };
  if (!hasNewNumber(row, player)) return { ...report, status: 'unchanged' };
  return {
    ...report,
    status: 'updated',
    note: player.number === null ? 'Adds the number.' : `The number was ${player.number}.`,
  };
}

async function saveRows(write: LeagueWrite, rows: PlayerRow[], playersByRow: Map<PlayerRow, Player>): Promise<void> {
  for (const [team, teamRows] of groupBy(rows, (row) => row.team)) {
    const newPlayers = teamRows.filter((row) => !playersByRow.has(row)).map(({ name, number }) => ({ name, number }));
    const changedPlayers = teamRows.flatMap((row) => {
      const player = playersByRow.get(row);
      return player && hasNewNumber(row, player) ? [{ ...player, number: row.number }] : [];
    });
    if (newPlayers.length > 0) await addPlayers(write, team.id, newPlayers);
    if (changedPlayers.length > 0) await upsertPlayers(write, team.id, changedPlayers);
  }
}

/** Runs after saveRows, when every row has its player and every team its stored id. */
async function saveEntries({ transaction }: LeagueWrite, plannedRows: PlayerRow[]): Promise<void> {
  const rows = plannedRows.map((row) => ({ ...row, teamId: row.team.id }));
  const players = await listRosterPlayers(transaction, [...new Set(rows.map(({ teamId }) => teamId))]);
  const entries = [...matchRows(rows, players, PLAYER_KEYS)].flatMap(([{ divisions }, player]) =>
    divisions.map(({ id }) => ({ playerId: player.id, divisionId: id })),
  );
  await enterCompetitors(transaction, entries);
}

export function createRosterImporter({ teamId }: RosterImportOptions): Importer<RosterField> {
  return {
    getFields: () => ROSTER_FIELDS,
    async createPlan(input): Promise<ImportPlan> {
      const rows = readPlayerRows(input, teamId);
      const players = await listRosterPlayers(
        input.database,
        input.league.teams.map((team) => team.id),
      );
      const playersByRow = matchRows(rows, players, PLAYER_KEYS);
      const { database, league, names } = input;
      const competitors = names.hasAcademies ? await listCompetitors(database, league.id, league.currentSeasonId) : [];
      const divisionIdsByPlayerId = new Map(competitors.map(({ id, divisionIds }) => [id, divisionIds]));
      return {
        rows: rows.map((row) => {
          const player = playersByRow.get(row);
          return describeRow(row, player, player && divisionIdsByPlayerId.get(player.id));
        }),
        notices: [],
        async save(write) {
          await saveRows(write, rows, playersByRow);
          if (names.hasAcademies) await saveEntries(write, rows);
        },
      };
    },
  };
}
