import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { Crest } from '@/components/teams/Crest';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DraftRequest } from '@/hooks/useScoring';
import { showErrorToast } from '@/services/toasts';
import { OptionChoice, SideChoice } from './DraftChoices';
import { getEventForm, listEntryPrompts } from './eventForms';
import { PlayerPicker } from './PlayerPicker';
import type { PanelProps } from './SportConsole';

export interface DraftSheetProps extends PanelProps {
  request: DraftRequest;
  /** Closes the sheet, unless it throws. */
  onSubmit: (draft: EventDraft) => Promise<void>;
}

/** Asks for a new event's players, one tap each. The last tap records the event. */
export function EventPrompt({ scoring, request, onSubmit }: DraftSheetProps): ReactNode {
  const [draft, setDraft] = useState(request.draft);
  const [promptIndex, setPromptIndex] = useState(0);
  const form = getEventForm(scoring.sportConsole, draft);
  const prompts = listEntryPrompts(form, draft);
  const prompt = prompts[promptIndex];
  useAnnouncement(promptIndex > 0 && prompt?.label);
  if (!prompt || !draft.side) return null;
  const team = scoring.game[`${draft.side}Team`];
  const isFirstPrompt = promptIndex === 0;

  function advancePrompt(answeredDraft: EventDraft): void {
    if (promptIndex === prompts.length - 1) return void onSubmit(answeredDraft).catch(showErrorToast);
    setDraft(answeredDraft);
    setPromptIndex(promptIndex + 1);
  }

  return (
    <View style={layout.stack}>
      {isFirstPrompt && form.asksOption && <OptionChoice scoring={scoring} draft={draft} onChange={setDraft} />}
      {isFirstPrompt && request.canChangeSide && <SideChoice scoring={scoring} draft={draft} onChange={setDraft} />}
      <View style={layout.row}>
        <Crest owner={team} size={24} />
        <Text variant="rowStrong">{prompt.label}</Text>
        <Text color="secondary" numberOfLines={1} style={layout.fill}>
          {team.name}
        </Text>
      </View>
      <PlayerPicker
        key={promptIndex}
        scoring={scoring}
        side={draft.side}
        prompt={prompt}
        excludedPlayerId={isFirstPrompt ? null : draft.playerId}
        onPick={(playerId) => advancePrompt({ ...draft, [prompt.field]: playerId })}
      />
    </View>
  );
}
