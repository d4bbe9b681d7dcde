import type { ReactNode } from 'react';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { ChipGroup } from '@/components/forms/ChipsField';
import { Chip } from '@/components/ui/Chip';
import type { PanelProps } from './SportConsole';

/** Opens the editor for a forgotten event, to go before the event that `draft` replaces. */
export function EventInsertions({ scoring, draft }: PanelProps & { draft: EventDraft }): ReactNode {
  const insertions = draft.targetId ? (scoring.sportConsole.listInsertions?.(draft) ?? []) : [];
  if (insertions.length === 0) return null;
  return (
    <ChipGroup label="Missed something before this?">
      {insertions.map((insertion) => (
        <Chip
          key={insertion.label}
          icon="add"
          label={insertion.label}
          onPress={() => scoring.openSheet({ kind: 'editor', draft: { ...insertion.draft, beforeId: draft.targetId } })}
        />
      ))}
    </ChipGroup>
  );
}
