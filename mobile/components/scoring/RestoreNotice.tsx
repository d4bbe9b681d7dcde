import { useMemo, type ReactNode } from 'react';
import { findRestorableEvent, formatEventSummary } from '@homestand/domain/events/corrections';
import { createDraft } from '@homestand/domain/events/eventDraft';
import { showErrorToast } from '@/services/toasts';
import { ConsoleNotice } from './ConsoleNotice';
import type { PanelProps } from './SportConsole';

/** Names the event that Undo or Remove voided, and restores it with its time and position. */
export function RestoreNotice({ scoring: { game, events, context, players, saveEvent } }: PanelProps): ReactNode {
  const restorableEvent = useMemo(() => findRestorableEvent(events, context, players), [events, context, players]);
  if (!restorableEvent) return null;
  const { event, entry } = restorableEvent;
  const restoreEvent = (): void =>
    void saveEvent({ ...createDraft(event, context), targetId: event.id }).catch(showErrorToast);
  return (
    <ConsoleNotice
      tone="info"
      message={`Removed: ${formatEventSummary(entry, game)}`}
      action={{ label: 'Restore', onPress: restoreEvent }}
    />
  );
}
