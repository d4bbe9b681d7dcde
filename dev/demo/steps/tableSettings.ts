import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import type { Zone } from '@homestand/domain/standings/zones';
import type { Demo } from '../loadDemoData.ts';

const ZONES_BY_DIVISION_NAME: Record<string, Zone[]> = {
  Premier: [
    { name: 'Champions', kind: 'title', firstRank: 1, lastRank: 1 },
    { name: 'County Cup', kind: 'playoffs', firstRank: 2, lastRank: 3 },
    { name: 'Relegation', kind: 'relegation', firstRank: 7, lastRank: 8 },
  ],
  "Women's First": [{ name: 'Promotion', kind: 'promotion', firstRank: 1, lastRank: 1 }],
  Open: [{ name: 'Playoffs', kind: 'playoffs', firstRank: 1, lastRank: 4 }],
  'Primera Fuerza': [{ name: 'Postemporada', kind: 'playoffs', firstRank: 1, lastRank: 4 }],
  Bezirksklasse: [
    { name: 'Promotion', kind: 'promotion', firstRank: 1, lastRank: 1 },
    { name: 'Relegation', kind: 'relegation', firstRank: 6, lastRank: 6 },
  ],
  Classic: [{ name: 'Roll-off', kind: 'playoffs', firstRank: 1, lastRank: 2 }],
};

export async function addTableSettings({ staff, leagues, getLeague }: Demo): Promise<void> {
  for (const { id: divisionId, leagueId, name } of leagues.flatMap(({ league }) => league.divisions)) {
    await staff.call(tableSettingsApi.updateDivisionTable, {
      params: { leagueId, divisionId },
      body: { zones: ZONES_BY_DIVISION_NAME[name], isScheduleComplete: true },
    });
  }
  for (const team of getLeague('football').league.teams.filter(({ name }) => name === 'Ironworks FC')) {
    await staff.call(tableSettingsApi.createAdjustment, {
      params: { teamId: team.id },
      body: { points: -3, reason: 'Fielded an unregistered player.' },
    });
  }
}
