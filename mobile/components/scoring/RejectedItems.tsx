import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import { createDraft, createEvent, type EventDraft } from '@homestand/domain/events/eventDraft';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { TimelineRow } from '@/components/gameDetail/TimelineRow';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { eventQueue } from '@/services/scoring/appQueue';
import { getRecordId, listRejectedItems, type QueueItem, type QueueRecord } from '@/services/scoring/queueRecord';
import { showErrorToast } from '@/services/toasts';
import { createUuid } from '@/services/uuid';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import { ConsoleNotice } from './ConsoleNotice';
import { describeUnappliedEvent } from './describeUnappliedEvent';
import type { PanelProps } from './SportConsole';

function ItemSummary({ scoring, item }: PanelProps & { item: QueueItem }): ReactNode {
  if (item.kind === 'event') {
    return <TimelineRow game={scoring.game} entry={describeUnappliedEvent(item.event, scoring)} />;
  }
  return (
    <Text variant="bodyStrong" style={styles.title}>
      {item.kind === 'player' ? `Add ${item.player.name}` : 'Finish'}
    </Text>
  );
}

function changesBracket(item: QueueItem): boolean {
  return item.kind === 'finish' && item.changesBracket === true;
}

function getResendLabel(item: QueueItem): string {
  if (item.kind === 'finish') return 'Change bracket';
  return item.kind === 'event' && item.event.type !== 'void' ? 'Fix and resend' : 'Send again';
}

/** What the server refused, each with its reason, until the scorer sends it again or discards it. */
export function RejectedItems({ scoring, record }: PanelProps & { record: QueueRecord }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const items = listRejectedItems(record);
  const recordId = getRecordId(record);
  const isStaff = isLeagueStaff(useCurrentUser(), record.log.leagueId);
  if (isOpen && items.length === 0) setIsOpen(false);

  /** The server remembers a rejected id, so the event gets a new one. It keeps its time. */
  async function resendEvent(event: GameEvent): Promise<void> {
    const { context, events } = scoring;
    function submitDraft(draft: EventDraft): Promise<void> {
      const newEvent = createEvent(draft, context, createUuid(), Date.parse(event.occurredAt));
      return eventQueue.addItem(recordId, { kind: 'event', id: newEvent.id, event: newEvent }, event.id);
    }
    const draft = createDraft(event, context);
    if (event.type === 'void') return submitDraft(draft);
    const targetId = events.find(({ id }) => id === event.targetId)?.id;
    setIsOpen(false);
    scoring.openSheet({ kind: 'editor', draft: { ...draft, targetId }, onSubmit: submitDraft });
  }

  function resendItem(item: QueueItem): Promise<void> {
    if (item.kind === 'event') return resendEvent(item.event);
    return eventQueue.addItem(recordId, { ...item, rejectionReason: undefined }, item.id);
  }

  async function confirmDiscard(item: QueueItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this entry?',
      message: "It is deleted from this phone and won't count.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await eventQueue.discardItem(recordId, item.id);
  }

  return (
    <>
      {items.length > 0 && (
        <ConsoleNotice
          tone="error"
          message={`${formatCount(items.length, 'entry was', 'entries were')} not accepted.`}
          action={{ label: 'See why', onPress: () => setIsOpen(true) }}
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Not accepted" subtitle="These don't count yet.">
        {items.map((item) => (
          <Panel key={item.id}>
            <ItemSummary scoring={scoring} item={item} />
            <Text color="red" style={layout.gutter}>
              {item.rejectionReason}
              {changesBracket(item) && !isStaff && ' Ask league staff to take over and finish.'}
            </Text>
            <View style={styles.actions}>
              <Button
                variant="destructiveText"
                label="Discard"
                onPress={() => void confirmDiscard(item).catch(showErrorToast)}
              />
              {(item.kind !== 'finish' || (changesBracket(item) && isStaff)) && (
                <Button
                  variant="text"
                  label={getResendLabel(item)}
                  onPress={() => void resendItem(item).catch(showErrorToast)}
                />
              )}
            </View>
          </Panel>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.gutter },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
