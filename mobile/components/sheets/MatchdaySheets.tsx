import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import {
  describeMatchday,
  findCurrentMatchdayIndex,
  groupByMatchday,
  type Matchday,
} from '@homestand/domain/games/matchdays';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { PaperSize } from '@homestand/domain/sheets/paperSize';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { getDevicePaperSize } from '@/hooks/usePrintSheet';
import { useShareDownload } from '@/hooks/useShareDownload';
import { openManagePage } from '@/services/management';

const PAPER_OPTIONS: { value: PaperSize; label: string }[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
];

function MatchdayRow({
  league,
  matchday,
  nowMs,
  paperSize,
}: {
  league: LeagueDetail;
  matchday: Matchday;
  nowMs: number;
  paperSize: PaperSize;
}): ReactNode {
  const download = useShareDownload<typeof sheetsApi.printSheets>();
  const { title, detail } = describeMatchday(matchday, nowMs);
  const input = {
    params: { leagueId: league.id },
    query: { paperSize },
    body: { gameIds: matchday.games.map(({ id }) => id) },
  };
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([detail, formatCount(matchday.games.length, 'sheet')])}
      control={
        <Button
          variant="text"
          icon="print-outline"
          label="Print"
          aria-label={`Print ${title}`}
          isLoading={download.isPending}
          onPress={() =>
            download.mutate({ endpoint: sheetsApi.printSheets, input, fileName: `Score sheets ${title}.pdf` })
          }
        />
      }
    />
  );
}

/** The matchdays that have unplayed games: the current one first, and overdue ones last. */
export function MatchdaySheets({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const nowMs = useNowMs();
  const [paperSize, setPaperSize] = useState(getDevicePaperSize);
  const query = useLeagueGames(league.id);
  const games = query.data?.games;
  const matchdays = useMemo(
    () => groupByMatchday(games?.filter(({ status }) => status === 'scheduled' || status === 'live') ?? []),
    [games],
  );
  const currentIndex = findCurrentMatchdayIndex(matchdays, nowMs);
  return (
    <QueryBoundary query={query}>
      {() => (
        <ScreenList
          data={[...matchdays.slice(currentIndex), ...matchdays.slice(0, currentIndex)]}
          keyExtractor={({ key }) => key}
          ItemSeparatorComponent={Separator}
          renderItem={({ item }) => <MatchdayRow league={league} matchday={item} nowMs={nowMs} paperSize={paperSize} />}
          ListHeaderComponent={
            <View style={layout.stack}>
              <Notice
                message={`One page per ${terms.game}, with both rosters. Photograph it afterwards and Homestand reads the score.`}
              />
              <PillSwitch label="Paper size" options={PAPER_OPTIONS} value={paperSize} onChange={setPaperSize} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="print-outline"
              title="Nothing to print"
              message={`Sheets are printed for ${terms.games} that are still to be played.`}
              action={{ label: 'Open the schedule', onPress: () => openManagePage(league.id, 'schedule') }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
