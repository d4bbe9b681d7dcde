import { z } from 'zod';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { standingsApi } from '@homestand/domain/api/standings';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { periodScoreSchema } from '@homestand/domain/results/gameResult';
import { sportSchema } from '@homestand/domain/sports/sport';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { standingsRulesSchema } from '@homestand/domain/standings/standingsRules';
import type { ApiClient } from '../backend/ApiClient.ts';
import { createSeasonLeague, type SeasonReport } from './seasonLeague.ts';

const tableSeasonSchema = z.object({
  name: z.string(),
  sport: sportSchema,
  rules: standingsRulesSchema.partial().default({}),
  divisions: z.array(z.object({ name: z.string(), teams: z.array(z.string()) })),
  adjustments: z.array(z.object({ team: z.string(), points: z.number() })).default([]),
  games: z.array(
    z.object({
      date: z.iso.date(),
      home: z.string(),
      away: z.string(),
      homeScore: z.number(),
      awayScore: z.number(),
      periodScores: z.array(periodScoreSchema).optional(),
    }),
  ),
  expected: z.array(z.object({ division: z.string(), rows: z.array(z.looseObject({ team: z.string() })) })),
});

/** One line per differing row. Only the fields that an expected row has are compared. */
function listDifferences(
  expectedTables: z.infer<typeof tableSeasonSchema>['expected'],
  divisions: DivisionStandings[],
): string[] {
  return expectedTables.flatMap(({ division, rows: expectedRows }) => {
    const rows: Record<string, unknown>[] = divisions.find(({ name }) => name === division)?.rows ?? [];
    const differences = expectedRows.flatMap(({ team, ...expectedFields }) => {
      const row = rows.find(({ teamName }) => teamName === team);
      if (!row) return `${team}: no row`;
      const mismatches = Object.entries(expectedFields)
        .filter(([field, expectedValue]) => row[field] !== expectedValue)
        .map(([field, expectedValue]) => `${field} is ${String(row[field])}, expected ${String(expectedValue)}`);
      return mismatches.length === 0 ? [] : `${team}: ${mismatches.join('; ')}`;
    });
    if (rows.length > expectedRows.length) differences.push(`${rows.length} rows, expected ${expectedRows.length}`);
    return differences.map((difference) => `${division}, ${difference}`);
  });
}

/** Enters a season's results through the API and compares its tables with the file's `expected`. */
export async function loadTableSeason(staff: ApiClient, fileContent: unknown): Promise<SeasonReport> {
  const season = tableSeasonSchema.parse(fileContent);
  const { leagueId, getTeamId } = await createSeasonLeague(staff, season);
  for (const { date, home, away, ...result } of season.games) {
    const game = await staff.call(gamesApi.createGame, {
      params: { leagueId },
      body: { homeTeamId: getTeamId(home), awayTeamId: getTeamId(away), startAt: `${date}T12:00:00Z` },
    });
    await staff.call(resultsApi.recordResult, { params: { gameId: game.id }, body: result });
  }
  for (const { team, points } of season.adjustments) {
    await staff.call(tableSettingsApi.createAdjustment, {
      params: { teamId: getTeamId(team) },
      body: { points, reason: 'League decision' },
    });
  }
  const { divisions } = await staff.call(standingsApi.getStandings, { params: { leagueId } });
  const rowCount = season.expected.flatMap(({ rows }) => rows).length;
  return {
    summary: `${season.name}: ${season.games.length} games, ${rowCount} rows`,
    differences: listDifferences(season.expected, divisions),
  };
}
