import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SlotPlan } from '@homestand/domain/brackets/bracket';
import { isEntrant, type Participant, type Series } from '@homestand/domain/brackets/computeSeries';
import {
  describeSeries,
  findCurrentGame,
  formatSeriesGameName,
  getParticipantName,
  getSeriesResultNote,
  getSeriesScore,
} from '@homestand/domain/brackets/seriesLabels';
import { FINAL_SLOT, THIRD_PLACE_SLOT } from '@homestand/domain/brackets/slots';
import { joinDetails, joinPhrases } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import { getStatusLabel } from '@homestand/domain/games/gameLabels';
import { FollowMark } from '@/components/following/FollowMark';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Icon } from '@/components/ui/Icon';
import { SummaryView } from '@/components/ui/SummaryView';
import { Text } from '@/components/ui/Text';
import { HAIRLINE, layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useStartLabels } from '@/hooks/useStartLabels';
import { CompetitorName } from './CompetitorName';
import { useCellHeight } from './dimensions';

const SMALL_PHONE_WIDTH = 360;
const TABLET_WIDTH = 600;

function ParticipantLine({ series, participant }: { series: Series; participant: Participant }): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const name = getParticipantName(participant);
  if (!isEntrant(participant)) {
    return (
      <View style={[layout.tightRow, layout.fill]}>
        <Text variant="caption" color="tertiary">
          {name}
        </Text>
      </View>
    );
  }
  const { seed, team, player } = participant;
  const isWinner = series.winner === participant;
  const color = isWinner || series.winner === 'pending' ? 'primary' : 'tertiary';
  const nameProps = { name, color, variant: isWinner ? 'captionStrong' : 'caption' } as const;
  // A surname cannot wrap, so a competitor's name gets the crest's space first, and then the seed's.
  const hasCrest = windowWidth >= (player ? TABLET_WIDTH : SMALL_PHONE_WIDTH);
  const hasSeed = !player || windowWidth >= SMALL_PHONE_WIDTH;
  return (
    <View style={[layout.tightRow, layout.fill]}>
      {hasSeed && (
        <Text variant="caption" color="tertiary" align="center" style={styles.seed}>
          {seed}
        </Text>
      )}
      {hasCrest && <Crest owner={team} size={24} />}
      <View style={layout.fill}>
        {player ? (
          <CompetitorName {...nameProps} academyName={team.name} isNarrow={!hasCrest} />
        ) : (
          <TeamName {...nameProps} />
        )}
      </View>
      <FollowMark teamId={team.id} />
      <Text variant="rowStrong" color={isWinner ? 'gold' : color}>
        {getSeriesScore(series, participant)}
      </Text>
    </View>
  );
}

/** The two lines under a series: its state or start, and its context. */
function useStatusLines(series: Series, game: Game | undefined, plan: SlotPlan | undefined): [string, string] {
  const schedule = game ?? plan ?? { startAt: null, utcOffsetMinutes: 0, venue: null };
  const start = useStartLabels(schedule);
  const { bestOf, slot, roundName, winner } = series;
  const title = slot === THIRD_PLACE_SLOT && roundName;
  if (series.participants.includes('bye')) return ['Goes through', joinDetails([title])];

  const isSeries = bestOf > 1;
  const progress =
    game && winner === 'pending'
      ? `${formatSeriesGameName(game)} of ${series.seriesGames.length}`
      : `Best of ${bestOf}`;
  const context = joinDetails([title, isSeries ? progress : schedule.venue?.name]);
  if (!game || game.status === 'scheduled') {
    return [start ? joinDetails([start.date, [start.time, start.zone].join(' ').trim()]) : 'No date yet', context];
  }
  if (game.status === 'live') return [joinDetails(['Live', game.liveStatus?.periodLabel]), context];
  // "Final" would read as the name of a round.
  const isPlayed = game.status === 'final' && (isSeries || !game.forfeitedBy);
  return [
    isPlayed ? joinDetails(['Finished', !isSeries && getSeriesResultNote(series, game)]) : getStatusLabel(game),
    context,
  ];
}

interface SeriesCardProps {
  series: Series;
  plan: SlotPlan | undefined;
  onPress: (series: Series) => void;
}

export function SeriesCard({ series, plan, onPress }: SeriesCardProps): ReactNode {
  const styles = useStyles();
  const game = findCurrentGame(series);
  const [status, context] = useStatusLines(series, game, plan);
  const isLive = game?.status === 'live';
  return (
    <SummaryView
      summary={joinPhrases([describeSeries(series), status, context])}
      onPress={game && (() => onPress(series))}
      style={[
        styles.card,
        { height: useCellHeight() - SPACING.gutter },
        !game && styles.withoutGame,
        series.slot === FINAL_SLOT && styles.final,
        isLive && styles.live,
      ]}
    >
      {series.participants.map((participant, index) => (
        <ParticipantLine key={index} series={series} participant={participant} />
      ))}
      <View style={styles.footer}>
        <View style={layout.tightRow}>
          {isLive && <Icon name="ellipse" size={8} color="red" />}
          <Text
            variant={isLive ? 'captionStrong' : 'caption'}
            color={isLive ? 'red' : 'secondary'}
            numberOfLines={1}
            style={layout.shrink}
          >
            {status}
          </Text>
        </View>
        {context !== '' && (
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {context}
          </Text>
        )}
      </View>
    </SummaryView>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    marginVertical: SPACING.gutter / 2,
    paddingHorizontal: SPACING.inner,
    paddingVertical: 5,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  withoutGame: { borderColor: colors.separator, backgroundColor: colors.page },
  final: { borderWidth: 1.5, borderColor: colors.gold },
  live: { borderColor: colors.red },
  seed: { minWidth: 12 },
  footer: { paddingTop: 2, borderTopWidth: HAIRLINE, borderColor: colors.separator },
}));
