import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEventSummary } from '@homestand/domain/events/corrections';
import { createDraft } from '@homestand/domain/events/eventDraft';
import type { DescribedEvent } from '@homestand/domain/events/timeline';
import { TimelineRow } from '@/components/gameDetail/TimelineRow';
import { Icon } from '@/components/ui/Icon';
import { ScreenList } from '@/components/ui/Lists';
import { Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { DeferredPlayerStrip } from './DeferredPlayerStrip';
import type { PanelProps } from './SportConsole';

interface ConsoleLogProps extends PanelProps {
  header: ReactElement;
  isReadOnly: boolean;
}

/** Every event that counts, newest first. A tap opens its editor. */
export function ConsoleLog({ scoring, header, isReadOnly }: ConsoleLogProps): ReactNode {
  const { game, context, describedEvents } = scoring;
  const listRef = useRef<FlashListRef<DescribedEvent>>(null);
  const lastEventId = describedEvents.at(-1)?.event.id;
  useEffect(() => listRef.current?.scrollToTop(), [lastEventId]);

  function editEvent({ event, entry }: DescribedEvent): void {
    // The editor shows a clock time, also for an event that another client sent without one.
    const { period, elapsedSeconds } = entry;
    const time = elapsedSeconds === null ? {} : { period, elapsedMs: event.elapsedMs ?? elapsedSeconds * 1000 };
    scoring.openSheet({ kind: 'editor', draft: { ...createDraft(event, context), ...time, targetId: event.id } });
  }

  function renderItem({ item, index }: { item: DescribedEvent; index: number }): ReactElement {
    const { entry, event } = item;
    if (isReadOnly) return <TimelineRow game={game} entry={entry} />;
    const editIcon = (
      <View style={styles.editIcon}>
        <Icon name="pencil" size={16} color="tertiary" />
      </View>
    );
    return (
      <View>
        <Touchable
          aria-label={`Edit ${formatEventSummary(entry, game)}`}
          onPress={() => editEvent(item)}
          style={styles.row}
        >
          <TimelineRow game={game} entry={entry} control={editIcon} />
        </Touchable>
        {index === 0 && <DeferredPlayerStrip scoring={scoring} event={event} />}
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={[...describedEvents].reverse()}
      keyExtractor={({ event }) => event.id}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="secondary" align="center" style={styles.hint}>
          {isReadOnly
            ? 'No events were recorded.'
            : 'What you record appears here. Tap an event to change or remove it.'}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.inner },
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  editIcon: { paddingLeft: SPACING.inner, paddingRight: SPACING.gutter },
  hint: { alignSelf: 'center', maxWidth: 260, padding: SPACING.section },
});
