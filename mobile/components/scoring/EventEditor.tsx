import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { findEventShift } from '@homestand/domain/events/corrections';
import { createEvent, type EventDraft } from '@homestand/domain/events/eventDraft';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Field } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { layout } from '@/constants/theme';
import type { Scoring } from '@/hooks/useScoring';
import { useSheetDiscardGuard } from '@/hooks/useSheetClosing';
import { getErrorMessage } from '@/services/errorMessages';
import { requestConfirmation } from '@/store/confirmation';
import { CountRow, OptionChoice, SideChoice } from './DraftChoices';
import { getEventForm, listPrompts } from './eventForms';
import { EventInsertions } from './EventInsertions';
import type { DraftSheetProps } from './EventPrompt';
import { EventTimeFields } from './EventTimeFields';
import { PlayerPicker } from './PlayerPicker';
import type { PlayerPrompt } from './SportConsole';

/** Null when saving `draft` moves no later event into another set, frame or half-inning. */
function getShiftWarning({ events, context }: Scoring, draft: EventDraft): string | null {
  const shift = findEventShift(events, createEvent(draft, context, 'preview', 0), context);
  return shift ? `Later events move too, starting with one from ${shift.previousLabel} to ${shift.label}.` : null;
}

/** Every field of one event. A draft with a targetId replaces that event, and can remove it. */
export function EventEditor({ scoring, request, onSubmit }: DraftSheetProps): ReactNode {
  const [draft, setDraft] = useState(request.draft);
  const [openPrompt, setOpenPrompt] = useState<PlayerPrompt | null>(null);
  const [timeProblem, setTimeProblem] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = getEventForm(scoring.sportConsole, draft);
  const { periods } = getSportRules(scoring.game.sport).events;
  const sideLabel = form.getSideLabel?.(draft);
  const counts = form.counts?.filter(({ field, isOptional }) => !isOptional || typeof draft[field] === 'number');
  const fieldProps = { scoring, draft, onChange: setDraft };
  useSheetDiscardGuard(draft !== request.draft);

  function submitDraft(submittedDraft: EventDraft): void {
    onSubmit(submittedDraft).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  async function saveDraft(): Promise<void> {
    setIsSubmitted(true);
    if (timeProblem !== null) return;
    const message = getShiftWarning(scoring, draft);
    if (
      message === null ||
      (await requestConfirmation({ title: 'Save this change?', message, confirmLabel: 'Save' }))
    ) {
      submitDraft(draft);
    }
  }

  async function confirmRemoval(): Promise<void> {
    const removal: EventDraft = { type: 'void', targetId: draft.targetId };
    const isConfirmed = await requestConfirmation({
      title: 'Remove this event?',
      message:
        getShiftWarning(scoring, removal) ?? 'It leaves the timeline, and no longer counts in the score or statistics.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) submitDraft(removal);
  }

  if (openPrompt && draft.side) {
    return (
      <View style={layout.stack}>
        <ListRow icon="arrow-back" title={openPrompt.label} trailing={null} onPress={() => setOpenPrompt(null)} />
        <PlayerPicker
          scoring={scoring}
          side={draft.side}
          prompt={openPrompt}
          excludedPlayerId={openPrompt.field === 'playerId' ? null : draft.playerId}
          onPick={(playerId) => {
            setDraft({ ...draft, [openPrompt.field]: playerId });
            setOpenPrompt(null);
          }}
        />
      </View>
    );
  }
  return (
    <View style={layout.stack}>
      <OptionChoice {...fieldProps} />
      {sideLabel === undefined && Boolean(draft.side) && <SideChoice {...fieldProps} />}
      {sideLabel ? (
        <Field label={sideLabel}>
          <SideChoice {...fieldProps} />
        </Field>
      ) : null}
      {form.Fields && <form.Fields {...fieldProps} />}
      <SeparatedRows>
        {listPrompts(form, draft).map((prompt) => (
          <ListRow
            key={prompt.field}
            icon="person-outline"
            title={scoring.players.find(({ id }) => id === draft[prompt.field])?.name ?? prompt.skipLabel ?? 'Choose'}
            subtitle={prompt.label}
            onPress={() => setOpenPrompt(prompt)}
          />
        ))}
        {counts?.map((count) => (
          <CountRow key={count.field} {...fieldProps} count={count} />
        ))}
      </SeparatedRows>
      {periods && form.time !== 'none' && (
        <EventTimeFields
          {...fieldProps}
          periods={periods}
          canChangePeriod={form.time !== 'clock'}
          error={(isSubmitted && timeProblem) || undefined}
          onProblemChange={setTimeProblem}
        />
      )}
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <View style={layout.row}>
        {Boolean(draft.targetId) && (
          <Button variant="destructiveText" icon="trash-outline" label="Remove" onPress={() => void confirmRemoval()} />
        )}
        <Button label="Save" onPress={() => void saveDraft()} style={layout.fill} />
      </View>
      <EventInsertions scoring={scoring} draft={request.draft} />
    </View>
  );
}
