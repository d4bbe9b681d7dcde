import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { Field } from '@/components/forms/Field';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import type { PanelProps } from './SportConsole';

/** Opens the editor for a forgotten event, to go before the event that `draft` replaces. */
export function EventInsertions({ scoring, draft }: PanelProps & { draft: EventDraft }): ReactNode {
  const insertions = draft.targetId ? (scoring.sportConsole.listInsertions?.(draft) ?? []) : [];
  if (insertions.length === 0) return null;
  return (
    <Field label="Missed something before this?">
      <View style={styles.chips}>
        {insertions.map((insertion) => (
          <Chip
            key={insertion.label}
            icon="add"
            label={insertion.label}
            onPress={() =>
              scoring.openSheet({ kind: 'editor', draft: { ...insertion.draft, beforeId: draft.targetId } })
            }
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.inner } });
