import { groupBy } from '../common/collections.ts';
import { getVenueTime } from '../common/venueTime.ts';
import { getDivisionAfterMatchday, listPlayedMatchdays, rankDivision, type DivisionSeason } from './divisionSeason.ts';
import type { StandingsHistory } from './standings.ts';

/** Each team's rank after every played matchday. Teams come in their current order. */
export function buildStandingsHistory(division: DivisionSeason): StandingsHistory {
  const matchdays = listPlayedMatchdays(division);
  const rowsByTeamId = groupBy(
    matchdays.flatMap((_matchday, index) => rankDivision(getDivisionAfterMatchday(division, matchdays, index))),
    (row) => row.entrant.id,
  );
  return {
    matchdays: matchdays.map(({ key, name, games, medianGame }) => ({
      key,
      name,
      axisLabel: String(
        games[0]?.matchday ??
          (medianGame ? getVenueTime(medianGame.startAt, medianGame.utcOffsetMinutes).format('D MMM') : ''),
      ),
      medianGame: medianGame && {
        startAt: new Date(medianGame.startAt).toISOString(),
        utcOffsetMinutes: medianGame.utcOffsetMinutes,
      },
    })),
    teams: rankDivision(division).map(({ entrant }) => ({
      team: entrant,
      ranks: rowsByTeamId.get(entrant.id)?.map((row) => row.rank) ?? [],
    })),
  };
}
