import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { formatEventSummary } from '@homestand/domain/events/corrections';
import type { DescribedEvent } from '@homestand/domain/events/timeline';
import type { Game } from '@homestand/domain/games/game';
import { TimelineRow } from '@/components/gameDetail/TimelineRow';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';

interface ConsoleLogRowProps {
  game: Game;
  item: DescribedEvent;
  /** Without it, the row is read-only. */
  onEdit?: (item: DescribedEvent) => void;
}

/** `game` changes with every event, but a row shows only the entrant of its side. */
function selectRenderedProps({ game, item, onEdit }: ConsoleLogRowProps): unknown[] {
  return [item, onEdit, item.entry.side && getSideEntrant(game, item.entry.side)];
}

function LogRow({ game, item, onEdit }: ConsoleLogRowProps): ReactNode {
  const { entry } = item;
  if (!onEdit) return <TimelineRow game={game} entry={entry} />;
  const editIcon = (
    <View style={styles.editIcon}>
      <Icon name="pencil" size={16} color="tertiary" />
    </View>
  );
  return (
    <Touchable summary={`Edit ${formatEventSummary(entry, game)}`} onPress={() => onEdit(item)} style={styles.row}>
      <TimelineRow game={game} entry={entry} control={editIcon} />
    </Touchable>
  );
}

export const ConsoleLogRow = memo(LogRow, (previous, next) =>
  isEqual(selectRenderedProps(previous), selectRenderedProps(next)),
);

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  editIcon: { paddingLeft: SPACING.inner, paddingRight: SPACING.gutter },
});
