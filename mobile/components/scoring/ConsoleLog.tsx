import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createDraft } from '@homestand/domain/events/eventDraft';
import { describeLog, type DescribedEvent } from '@homestand/domain/events/timeline';
import { ScreenList } from '@/components/ui/Lists';
import { Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { ConsoleLogRow } from './ConsoleLogRow';
import { DeferredPlayerStrip } from './DeferredPlayerStrip';
import type { PanelProps } from './SportConsole';

/** Short, because each new event moves every mounted row. */
const DRAW_DISTANCE = 100;

interface ConsoleLogProps extends PanelProps {
  header: ReactElement;
  isReadOnly: boolean;
}

/** Every event that counts, newest first. A tap opens its editor. */
export function ConsoleLog({ scoring, header, isReadOnly }: ConsoleLogProps): ReactNode {
  const { game, events, context, players } = scoring;
  const describedEvents = useMemo(() => describeLog(events, context, players).reverse(), [events, context, players]);
  const listRef = useRef<FlashListRef<DescribedEvent>>(null);
  const lastEventId = describedEvents[0]?.event.id;
  useEffect(() => listRef.current?.scrollToTop(), [lastEventId]);

  const editEvent = useLatestCallback(({ event, entry }: DescribedEvent): void => {
    // The editor shows a clock time, also for an event that another client sent without one.
    const { period, elapsedSeconds } = entry;
    const time = elapsedSeconds === null ? {} : { period, elapsedMs: event.elapsedMs ?? elapsedSeconds * 1000 };
    scoring.openSheet({ kind: 'editor', draft: { ...createDraft(event, context), ...time, targetId: event.id } });
  });

  function renderItem({ item, index }: { item: DescribedEvent; index: number }): ReactElement {
    return (
      <View>
        <ConsoleLogRow game={game} item={item} onEdit={isReadOnly ? undefined : editEvent} />
        {index === 0 && !isReadOnly && <DeferredPlayerStrip scoring={scoring} event={item.event} />}
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      // Read-only rows take no keyboard focus, so the list must.
      tabIndex={isReadOnly ? 0 : undefined}
      data={describedEvents}
      keyExtractor={({ event }) => event.id}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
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
  hint: { alignSelf: 'center', maxWidth: 260, padding: SPACING.section },
});
