import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LiveStatus } from '@homestand/domain/events/liveStatus';
import { LiveMark } from '@/components/games/GameStatus';
import { LiveClock } from '@/components/games/LiveClock';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { Text } from '@/components/ui/Text';
import { createTextStyle, FONTS, layout } from '@/constants/theme';
import { useScoreAnnouncement } from '@/hooks/useScoreAnnouncement';
import type { PanelProps } from './SportConsole';

const MIN_FULL_SIZE_WINDOW = { width: 360, height: 700 };
/** Any other detail, such as outs or pins, is smaller than the score. */
const SCORE_PATTERN = /^\d{1,2}–\d{1,2}$/;

function ConsoleStatus({ liveStatus, fontSize }: { liveStatus: LiveStatus; fontSize: number }): ReactNode {
  const { periodLabel, clock, detail } = liveStatus;
  const caption = [
    periodLabel,
    clock?.addedMinutes && `+${clock.addedMinutes}`,
    clock?.runningSince === null && 'Paused',
  ];
  if (periodLabel === '') return <LiveMark />;
  return (
    <View style={layout.center}>
      <Text variant={clock || detail ? 'captionStrong' : 'rowStrong'} align="center" maxFontSizeMultiplier={1.3}>
        {caption.filter(Boolean).join(' · ')}
      </Text>
      {clock && (
        <LiveClock
          clock={{ ...clock, addedMinutes: 0 }}
          fontSize={fontSize}
          allowFontScaling={false}
          color={clock.runningSince === null ? 'secondary' : 'red'}
        />
      )}
      {detail !== null && (
        <Text
          color="red"
          align="center"
          allowFontScaling={false}
          style={createTextStyle(SCORE_PATTERN.test(detail) ? fontSize : 26, FONTS.clock)}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

/** The score block, with the clock or the set's score large enough to read at arm's length. */
export function ConsoleScore({ scoring: { game, countedEvents } }: PanelProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_FULL_SIZE_WINDOW.width || height < MIN_FULL_SIZE_WINDOW.height;
  useScoreAnnouncement(game);

  function renderStatus(): ReactNode {
    if (game.status === 'final' || !game.liveStatus) return undefined;
    if (countedEvents.length === 0) return <Text color="secondary">Not started</Text>;
    return <ConsoleStatus liveStatus={game.liveStatus} fontSize={isCompact ? 36 : 48} />;
  }

  return <ScoreBlock game={game} isCompact={isCompact} status={renderStatus()} />;
}
