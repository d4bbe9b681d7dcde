import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { LiveStatus } from '@homestand/domain/events/liveStatus';
import type { Game } from '@homestand/domain/games/game';
import { getResultNote, getStatusLabel } from '@homestand/domain/games/gameLabels';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useStartLabels } from '@/hooks/useStartLabels';
import { LiveClock } from './LiveClock';

function Detail({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="caption" color="secondary" align="center">
      {text}
    </Text>
  );
}

export function LiveMark(): ReactNode {
  return (
    <View style={layout.tightRow}>
      <Icon name="ellipse" size={8} color="red" />
      <Text variant="bodyStrong" color="red">
        Live
      </Text>
    </View>
  );
}

function LiveProgress({ liveStatus: { periodLabel, clock, detail } }: { liveStatus: LiveStatus }): ReactNode {
  return (
    <>
      {periodLabel !== '' && (
        <Text variant="caption" align="center">
          {periodLabel}
        </Text>
      )}
      {clock && <LiveClock clock={clock} />}
      {detail !== null && (
        <Text variant="bodyStrong" align="center">
          {detail}
        </Text>
      )}
    </>
  );
}

/** When a game starts, how far it has got, or how it ended, by default as a centred column. */
export function GameStatus({ game, style = layout.center }: { game: Game; style?: StyleProp<ViewStyle> }): ReactNode {
  const start = useStartLabels(game);
  if (game.status === 'live') {
    return (
      <View style={style}>
        <LiveMark />
        {game.liveStatus && <LiveProgress liveStatus={game.liveStatus} />}
      </View>
    );
  }
  if (game.status === 'scheduled') {
    return (
      <View style={style}>
        <Detail text={start?.date ?? 'No date yet'} />
        {start && <Text variant="rowStrong">{start.time}</Text>}
        <Detail text={start?.zone} />
      </View>
    );
  }
  return (
    <View style={style}>
      <Text variant="bodyStrong" color={game.status === 'postponed' ? 'orange' : 'secondary'} align="center">
        {getStatusLabel(game)}
      </Text>
      {game.status === 'final' && <Detail text={getResultNote(game)?.replace(' · ', '\n')} />}
      {game.status !== 'postponed' && <Detail text={start?.date} />}
    </View>
  );
}
