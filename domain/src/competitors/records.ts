import { getEntrantId, getEntrantName, getSideEntrant, type Bracket, type Entrant } from '../brackets/bracket.ts';
import { computeSeries } from '../brackets/computeSeries.ts';
import { listPlacings } from '../brackets/placings.ts';
import { getItemAt, groupBy } from '../common/collections.ts';
import { SIDES, type Side } from '../common/sides.ts';
import type { Game } from '../games/game.ts';
import { computeStandings } from '../standings/computeStandings.ts';
import { FORM_LENGTH, getFormResult } from '../standings/form.ts';
import { formatRecord } from '../standings/labels.ts';
import type { DivisionStandings, StandingsRow, TeamStanding } from '../standings/standings.ts';
import type { StandingsConfig, Totals } from '../standings/totals.ts';
import { computeMedalTable, medalCountsSchema, MEDALS, type MedalAward, type MedalTable } from './medals.ts';

/** Everything that one season's records and medals are computed from. */
export interface CompetitorSeason extends StandingsConfig {
  divisions: { id: string; name: string; entrants: Entrant[] }[];
  /** The final bouts in schedule order, with those of brackets. */
  games: Game[];
  brackets: Bracket[];
}

type SeasonAward = Entrant & MedalAward & Pick<Bracket, 'divisionId'>;

function listAwards({ brackets, games }: CompetitorSeason): SeasonAward[] {
  const gamesByBracketId = groupBy(games, ({ bracketId }) => bracketId);
  return brackets.flatMap((bracket) =>
    listPlacings(computeSeries(bracket, gamesByBracketId.get(bracket.id) ?? [])).map(({ rank, entrant }) => ({
      ...entrant,
      medal: getItemAt(MEDALS, rank - 1),
      divisionId: bracket.divisionId,
    })),
  );
}

/** Ranks `entrants`, whose ids getSideId reads from a bout, and adds each one's record and form. */
function rankByBouts<Item extends { id: string; name: string }>(
  entrants: Item[],
  games: Game[],
  config: StandingsConfig,
  getSideId: (game: Game, side: Side) => string,
): (Totals & Pick<StandingsRow, 'rank' | 'record' | 'form' | 'movement'> & { entrant: Item })[] {
  const countedGames = games.flatMap((game) =>
    game.outcome
      ? { ...game, outcome: game.outcome, homeId: getSideId(game, 'home'), awayId: getSideId(game, 'away') }
      : [],
  );
  const resultsById = groupBy(
    countedGames.flatMap((game) =>
      SIDES.map((side) => ({ id: game[`${side}Id`], result: getFormResult(game.outcome, side) })),
    ),
    ({ id }) => id,
  );
  return computeStandings(entrants, countedGames, config).map(({ entrant, rank, totals }) => ({
    ...totals,
    entrant,
    rank,
    record: formatRecord(config.sport, totals),
    form: (resultsById.get(entrant.id) ?? []).flatMap(({ result }) => result ?? []).slice(-FORM_LENGTH),
    movement: 0,
  }));
}

/** Lists medallists first among competitors who share a rank. */
function getMedalIndex({ medal }: StandingsRow): number {
  return medal ? MEDALS.indexOf(medal) : MEDALS.length;
}

/** One table per division, of the competitors who are entered in it or have a result in it. */
export function buildDivisionRecords(season: CompetitorSeason): DivisionStandings[] {
  const gamesByDivisionId = groupBy(season.games, ({ divisionId }) => divisionId);
  const awardsByDivisionId = groupBy(listAwards(season), ({ divisionId }) => divisionId);
  return season.divisions.map(({ id: divisionId, name, entrants }) => {
    const games = gamesByDivisionId.get(divisionId) ?? [];
    const awards = awardsByDivisionId.get(divisionId) ?? [];
    // `entrants` come last, so a competitor who has transferred shows with the current academy.
    const entrantsById = new Map(
      [...games.flatMap((game) => SIDES.map((side) => getSideEntrant(game, side))), ...entrants].map((entrant) => [
        entrant.id,
        { ...entrant, name: getEntrantName(entrant) },
      ]),
    );
    const rows = rankByBouts([...entrantsById.values()], games, season, getEntrantId).map(
      ({ entrant: { id, team, player }, ...row }): StandingsRow => ({
        ...row,
        teamId: team.id,
        teamName: team.name,
        team,
        player,
        medal: MEDALS.find((medal) => awards.some((award) => award.id === id && award.medal === medal)),
        tieExplanation: null,
        rankRange: null,
        liveScore: null,
        withdrawalMode: null,
      }),
    );
    rows.sort((first, second) => first.rank - second.rank || getMedalIndex(first) - getMedalIndex(second));
    return {
      divisionId,
      name,
      rows,
      zones: [],
      isScheduleComplete: false,
      adjustments: [],
      tieDecisions: [],
      liveGameIds: [],
    };
  });
}

export function buildMedalTable(season: CompetitorSeason): MedalTable {
  return computeMedalTable(listAwards(season), season.standingsRules.medalOrdering);
}

/** The medal table position of each academy that has a medal, with its record against other academies. */
export function listAcademyStandings(season: CompetitorSeason): TeamStanding[] {
  const { rows } = buildMedalTable(season);
  return rankByBouts(
    rows.map((row) => ({ ...row, ...row.team })),
    season.games.filter((game) => game.homeTeamId !== game.awayTeamId),
    season,
    (game, side) => game[`${side}TeamId`],
  ).map(({ entrant, ...row }) => ({
    ...row,
    rank: entrant.rank,
    teamId: entrant.id,
    medals: medalCountsSchema.parse(entrant),
    divisionId: null,
    divisionName: 'the medal table',
    teamCount: rows.length,
  }));
}
