import type { ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText, formatCount, joinDetails } from '@homestand/domain/common/text';
import { getMatchdayName } from '@homestand/domain/games/matchdays';
import { getSportRules } from '@homestand/domain/sports/registry';
import { formatColumnValue, listStandingsColumns } from '@homestand/domain/standings/columns';
import { GameCard } from '@/components/games/GameCard';
import { FigureCard } from '@/components/statistics/Figures';
import { Section, SectionHeading } from '@/components/ui/Section';
import { layout } from '@/constants/theme';
import type { PlayerStatisticsData } from '@/hooks/useStatistics';
import { MedalMark } from './MedalMark';

/** A competitor's wins, losses and draws, one card per division. */
export function CompetitorRecords({ data: { league, records } }: { data: PlayerStatisticsData }): ReactNode {
  return records.map((record) => {
    const figures = listStandingsColumns(league.sport, [record])
      .filter(({ key }) => key !== 'noContests')

      .map(({ key, name }) => ({ key, label: capitalizeText(name), text: formatColumnValue(key, record) }));
    return (
      <View key={record.divisionId} role="group" aria-label={`Record in ${record.divisionName}`} style={layout.stack}>
        <View style={layout.row}>
          {record.medal && <MedalMark medal={record.medal} />}
          <View style={layout.fill}>
            <SectionHeading
              title={record.divisionName}
              detail={joinDetails([
                record.medal && `${capitalizeText(record.medal)} medal`,
                record.noContests > 0 && formatCount(record.noContests, 'no contest'),
              ])}
            />
          </View>
        </View>
        <FigureCard figures={figures} />
      </View>
    );
  });
}

export function CompetitorBouts({ data: { league, records, games } }: { data: PlayerStatisticsData }): ReactNode {
  if (games.length === 0) return null;
  return (
    <Section title={capitalizeText(getSportRules(league.sport).terms.games)}>
      {games.map((game) => {
        const divisionName = records.find(({ divisionId }) => divisionId === game.divisionId)?.divisionName;
        return <GameCard key={game.id} game={game} caption={joinDetails([divisionName, getMatchdayName(game)])} />;
      })}
    </Section>
  );
}
