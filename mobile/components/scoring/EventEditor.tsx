import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Field } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { layout } from '@/constants/theme';
import { getErrorMessage } from '@/services/errorMessages';
import { requestConfirmation } from '@/store/confirmation';
import { CountRow, OptionChoice, SideChoice } from './DraftChoices';
import { getEventForm, listPrompts } from './eventForms';
import type { DraftSheetProps } from './EventPrompt';
import { EventTimeFields } from './EventTimeFields';
import { PlayerPicker } from './PlayerPicker';
import type { PlayerPrompt } from './SportConsole';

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
  const fieldProps = { scoring, draft, onChange: setDraft };

  function submitDraft(submittedDraft: EventDraft): void {
    onSubmit(submittedDraft).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  function saveDraft(): void {
    setIsSubmitted(true);
    if (timeProblem === null) submitDraft(draft);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this event?',
      message: 'It leaves the timeline, and no longer counts in the score or statistics.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) submitDraft({ type: 'void', targetId: draft.targetId });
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
        {form.counts?.map((count) => (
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
        <Button label="Save" onPress={saveDraft} style={layout.fill} />
      </View>
    </View>
  );
}
