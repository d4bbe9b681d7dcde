import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactNode } from 'react';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import { groupByMatchday } from '@homestand/domain/games/matchdays';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { PlannedGame, SchedulePlan, ScheduleSettings } from '@homestand/domain/scheduling/scheduleSettings';
import { listPlanWarnings } from '@homestand/domain/scheduling/scheduleTexts';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Footer } from '@/components/forms/FormBody';
import { MatchdayNavigator } from '@/components/games/MatchdayNavigator';
import { FigureCard } from '@/components/statistics/Figures';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { layout } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { openLeague } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { FixtureRow } from './FixtureRow';

const MAX_LISTED_PAIRINGS = 30;

interface SchedulePreviewProps {
  league: LeagueDetail;
  settings: ScheduleSettings;
  plan: SchedulePlan;
  onClose: () => void;
}

function formatGameDate(game: PlannedGame | undefined): string {
  return game ? getVenueTime(game.startAt, game.utcOffsetMinutes).format('D MMM YY') : '–';
}

export function SchedulePreview({ league, settings, plan, onClose }: SchedulePreviewProps): ReactNode {
  const { sport } = league;
  const { terms } = getSportRules(sport);
  const { plannedGames, unscheduledPairings, existingCount } = plan;
  const [matchdayIndex, setMatchdayIndex] = useState(0);
  const matchdays = useMemo(
    () => groupByMatchday(plannedGames.map((game) => ({ ...game, sport, roundName: null }))),
    [plannedGames, sport],
  );
  const creation = useApiMutation(scheduleGeneratorApi.createSchedule, () => {
    showToast('Schedule published');
    openLeague(league.id);
  });
  // Back returns to the settings.
  usePreventRemove(!creation.isPending && !creation.isSuccess, onClose);
  const formatGameCount = (count: number): string => formatCount(count, terms.game, terms.games);
  const listedPairings = unscheduledPairings.slice(0, MAX_LISTED_PAIRINGS);

  return (
    <>
      <ScreenScrollView contentContainerStyle={layout.stack}>
        <FigureCard
          figures={[
            { key: 'count', label: capitalizeText(terms.games), text: String(plannedGames.length) },
            { key: 'start', label: 'First date', text: formatGameDate(plannedGames[0]) },
            { key: 'end', label: 'Last date', text: formatGameDate(plannedGames.at(-1)) },
          ]}
        />
        {listPlanWarnings(plan, settings, terms).map((message) => (
          <Notice key={message} tone="warning" message={message} />
        ))}
        {existingCount > 0 && (
          <Notice message={`Already scheduled, and kept as it is: ${formatGameCount(existingCount)}.`} />
        )}
        <MatchdayNavigator matchdays={matchdays} selectedIndex={matchdayIndex} onSelect={setMatchdayIndex} />
        <SeparatedRows>
          {matchdays[matchdayIndex]?.games.map((game, index) => (
            <FixtureRow
              key={index}
              league={league}
              game={game}
              start={getVenueTime(game.startAt, game.utcOffsetMinutes)}
            />
          ))}
        </SeparatedRows>
        {listedPairings.length > 0 && (
          <Section title="Doesn't fit" detail={`${listedPairings.length} of ${unscheduledPairings.length} shown`}>
            <SeparatedRows>
              {listedPairings.map((pairing, index) => (
                <FixtureRow key={index} league={league} game={pairing} />
              ))}
            </SeparatedRows>
          </Section>
        )}
      </ScreenScrollView>
      <Footer>
        <AdaptiveColumns weights={[1, 2]}>
          <Button variant="outlined" label="Change" onPress={onClose} />
          <Button
            label={`Publish ${formatGameCount(plannedGames.length)}`}
            disabled={plannedGames.length === 0}
            isLoading={creation.isPending}
            onPress={() => creation.mutate({ params: { leagueId: league.id }, body: settings })}
          />
        </AdaptiveColumns>
      </Footer>
    </>
  );
}
