import { randomUUID } from 'node:crypto';
import type { GameImportOptions } from '@homestand/domain/api/imports';
import { groupBy } from '@homestand/domain/common/collections';
import { formatCount } from '@homestand/domain/common/text';
import { formatVenueTime, getVenueDate } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import { getGameFields, type GameField } from '@homestand/domain/imports/fields';
import { insertGames, listGamesByIds, listSeasonGames } from '../../games/queries.ts';
import type { LeagueWrite } from '../../leagues/writeLeague.ts';
import { recordGameResults } from '../../results/recordGameResult.ts';
import { updateGameSchedules } from '../../schedule/service.ts';
import { applyWithdrawalsToNewGames } from '../../standings/withdrawals.ts';
import { mapRows, RowError } from '../errors.ts';
import type { Importer, ImportPlan, PlanInput } from '../Importer.ts';
import { matchRows } from '../matchRows.ts';
import { listNewCompetitors, saveCompetitors } from './competitors.ts';
import { getDayKey, getSidesKey, KEY_FUNCTIONS } from './gameKeys.ts';
import { DEFAULT_START_TIME, planGame, type GamePlan, type StoredGame } from './planGame.ts';
import { readGameRows, type GameRow } from './readGameRows.ts';

function addLocalStart(game: Game): StoredGame {
  const { startAt, utcOffsetMinutes } = game;
  return startAt === null
    ? game
    : { ...game, date: getVenueDate(startAt, utcOffsetMinutes), time: formatVenueTime(startAt, utcOffsetMinutes) };
}

/** A row matches by date, so the row of a game that has since moved would add that game again. */
function describePossibleDuplicates(newRows: GameRow[], unmatchedGames: StoredGame[]): string | undefined {
  const unplayedKeys = new Set(
    unmatchedGames.filter(({ status }) => status === 'scheduled' || status === 'postponed').map(getSidesKey),
  );
  const [row, ...otherRows] = newRows.filter((candidate) => unplayedKeys.has(getSidesKey(candidate)));
  if (!row) return undefined;
  const otherText = otherRows.length > 0 ? ` The same goes for ${formatCount(otherRows.length, 'other row')}.` : '';
  return `Row ${row.label.rowNumber} adds ${row.label.title}, who already have another game to play.${otherText} If it is the same game, give it this date in Schedule first.`;
}

/** A workbook stores "3:00" as 3 AM, and "7:30" is doubtful when no game starts after noon. */
function describeEarlyStart(newRows: GameRow[]): string | undefined {
  const earliestUsualTime = newRows.some(({ time = '' }) => time >= '12:00') ? '07:00' : '08:00';
  const row = newRows.find(({ time = '' }) => time >= '01:00' && time < earliestUsualTime);
  return (
    row && `Row ${row.label.rowNumber} starts at ${row.time} in the morning. Write later times like 7:30 PM or 19:30.`
  );
}

async function listNotices(
  plans: GamePlan[],
  storedGames: StoredGame[],
  { database, table: { columnsByField } }: PlanInput<GameField>,
): Promise<string[]> {
  const getIndex = (field: GameField): number => columnsByField.get(field)?.index ?? 0;
  const newRows = plans.filter(({ game, row }) => !game && row.date).map(({ row }) => row);
  const repeatedRows = [...groupBy(newRows, getDayKey).values()].find((rows) => rows.length > 1);
  const competitorNames = (await listNewCompetitors(database, newRows)).map(({ name }) => name);
  const matchedGames = new Set(plans.map(({ game }) => game));
  const unmatchedGames = storedGames.filter((game) => !matchedGames.has(game));
  return [
    describePossibleDuplicates(newRows, unmatchedGames),
    competitorNames.length > 0 && `Added to their academies' rosters: ${competitorNames.join(', ')}.`,
    newRows.some((row) => !row.time) && `New games without a time start at ${DEFAULT_START_TIME}.`,
    describeEarlyStart(newRows),
    repeatedRows &&
      `The same teams meet twice on one date, as in rows ${repeatedRows
        .slice(0, 2)
        .map(({ label }) => label.rowNumber)
        .join(' and ')}. Each row is a game.`,
    columnsByField.has('score') &&
      getIndex('awayTeam') < getIndex('homeTeam') &&
      "Scores such as 2-1 are read with the home team's first.",
  ].filter((notice) => typeof notice === 'string');
}

async function savePlans(write: LeagueWrite, userId: string, plans: GamePlan[]): Promise<void> {
  const newPlans = plans.filter((plan) => !plan.game);
  const getPlayerId = await saveCompetitors(
    write,
    newPlans.map(({ row }) => row),
  );
  // Games with one start time sort by id, so ascending ids keep a doubleheader in the file's order.
  const newIds = newPlans.map(() => randomUUID()).sort();
  await insertGames(
    write,
    newPlans.map(({ row, startAt = null }, index) => ({
      id: newIds[index] as string,
      homeTeamId: row.homeTeam.id,
      awayTeamId: row.awayTeam.id,
      homePlayerId: getPlayerId(row, 'home'),
      awayPlayerId: getPlayerId(row, 'away'),
      divisionId: row.homePlayer && row.division?.id,
      venueId: row.venue?.id ?? null,
      startAt,
      matchday: row.matchday ?? null,
      isKnockout: row.isKnockout ?? false,
    })),
  );
  const newGamesById = new Map((await listGamesByIds(write.transaction, newIds)).map((game) => [game.id, game]));
  const entries = [
    ...newPlans.map((plan, index) => ({ ...plan, game: newGamesById.get(newIds[index] as string) as Game })),
    ...plans.flatMap(({ game, ...plan }) => (game && plan.report.status !== 'unchanged' ? [{ ...plan, game }] : [])),
  ];
  await updateGameSchedules(
    write,
    entries.map(({ game, startAt, row: { venue, matchday, status } }) => ({
      game,
      change: { startAt, venueId: venue?.id, matchday, status },
    })),
  );
  await recordGameResults(
    write,
    { userId, source: 'import' },
    entries.flatMap(({ game, result }) => (result ? [{ game, input: result }] : [])),
  );
  await applyWithdrawalsToNewGames(write, userId, newIds);
}

export function createGameImporter(options: GameImportOptions, userId: string): Importer<GameField> {
  return {
    getFields: getGameFields,
    async createPlan(input): Promise<ImportPlan> {
      const { database, league, rejectedRows } = input;
      const rows = readGameRows(input, options);
      const games = (await listSeasonGames(database, { leagueId: league.id, seasonId: league.currentSeasonId })).map(
        addLocalStart,
      );
      const storedIds = new Set(games.map((game) => game.id));
      const rowsByTime = rows.toSorted((first, second) =>
        (first.time ?? DEFAULT_START_TIME).localeCompare(second.time ?? DEFAULT_START_TIME),
      );
      const gamesByRow = matchRows(rowsByTime, games, KEY_FUNCTIONS);
      const plans = mapRows(rows, rejectedRows, (row) => {
        const game = gamesByRow.get(row);
        if (row.id && storedIds.has(row.id) && row.id !== game?.id)
          throw new RowError('Another row has the same Game ID. Clear it to add a new game.');
        return planGame(row, game, league);
      });
      return {
        rows: plans.map((plan) => plan.report),
        notices: await listNotices(plans, games, input),
        save: (write) => savePlans(write, userId, plans),
      };
    },
  };
}
