import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import type { TimelineEntry } from '@homestand/domain/events/timelineEntry';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { buildTimelineSections, type TimelineSection } from '@homestand/domain/games/timelineSections';
import { findMoment, formatMomentLabel } from '@homestand/domain/videos/moments';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import type { Playback } from '@/hooks/usePlayback';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  game: GameDetail;
  playback: Playback;
}

function PeriodSection({ game, playback, section }: TimelineProps & { section: TimelineSection }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, entries, summaryEntries } = section;
  const { playing } = playback;

  function renderPlayButton(entry: TimelineEntry): ReactNode {
    const moment = findMoment(playing?.video ? [playing.video, ...game.videos] : game.videos, entry);
    if (!moment) return null;
    const isPlaying = playing?.eventId === entry.eventId;
    return (
      <IconButton
        icon={isPlaying ? 'play-circle' : 'play-circle-outline'}
        size={28}
        color={isPlaying ? 'blue' : 'primary'}
        label={`Watch ${formatMomentLabel(entry)}`}
        onPress={() => playback.play({ ...moment, eventId: entry.eventId })}
      />
    );
  }

  const title = (
    <Text variant="label" style={layout.fill}>
      {label}
    </Text>
  );
  return (
    <SeparatedRows>
      {summaryEntries.length < entries.length ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layout.row, styles.heading, styles.toggle]}
        >
          {title}
          <Text variant="caption" color="blue">
            {isExpanded ? 'Show fewer' : `Show ${formatCount(entries.length, 'play')}`}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="blue" />
        </Touchable>
      ) : (
        label !== null && <View style={[layout.row, styles.heading]}>{title}</View>
      )}
      {(isExpanded ? entries : summaryEntries).map((entry) => (
        <TimelineRow key={entry.eventId} game={game} entry={entry} control={renderPlayButton(entry)} />
      ))}
    </SeparatedRows>
  );
}

export function Timeline({ game, playback }: TimelineProps): ReactNode {
  if (game.timeline.length === 0) return null;
  const isLive = game.status === 'live';
  return (
    <Section title="Timeline" detail={isLive ? 'Newest first' : null}>
      <Panel>
        <SeparatedRows>
          {buildTimelineSections(game.timeline, isLive).map((section) => (
            <PeriodSection key={section.label} game={game} playback={playback} section={section} />
          ))}
        </SeparatedRows>
      </Panel>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  heading: { minHeight: 30, paddingHorizontal: SPACING.gutter, backgroundColor: colors.card },
  toggle: { minHeight: TOUCH_TARGET },
}));
