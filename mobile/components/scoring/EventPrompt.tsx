// eslint-disable-next-line no-restricted-syntax -- Nothing below this component is a FlashList.
import { use, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SIDES } from '@homestand/domain/common/sides';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { Crest } from '@/components/teams/Crest';
import { SheetStepContext } from '@/components/ui/SheetOverlay';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DraftRequest } from '@/hooks/useScoring';
import { showErrorToast } from '@/services/toasts';
import { OptionChoice, SideChoice } from './DraftChoices';
import { getEventForm, listEntryPrompts, OPTIONAL_PLAYER } from './eventForms';
import { PlayerPicker } from './PlayerPicker';
import type { PanelProps } from './SportConsole';

export interface DraftSheetProps extends PanelProps {
  request: DraftRequest;
  /** Closes the sheet, unless it throws. */
  onSubmit: (draft: EventDraft) => Promise<void>;
}

interface PromptProgress {
  request: DraftRequest;
  draft: EventDraft;
  promptIndex: number;
}

/**
 * Asks for a new event's players, one tap each. The last tap records the event. Both rosters stay laid out between
 * requests, so that a key shows its roster without rendering or measuring the tiles.
 */
export function EventPrompt({ scoring, request, isOpen, onSubmit }: DraftSheetProps & { isOpen: boolean }): ReactNode {
  const [progress, setProgress] = useState<PromptProgress>();
  const { draft, promptIndex } = progress?.request === request ? progress : { draft: request.draft, promptIndex: 0 };
  const form = getEventForm(scoring.sportConsole, draft);
  const prompts = listEntryPrompts(form, draft);
  const prompt = prompts[promptIndex] ?? OPTIONAL_PLAYER;
  const shownSide = draft.side ?? 'home';
  const team = scoring.game[`${shownSide}Team`];
  const isFirstPrompt = promptIndex === 0;
  const isPrerendered = useDeferredValue(true, false);
  const startStep = use(SheetStepContext);
  useAnnouncement(!isFirstPrompt && prompt.label);

  function changeDraft(changedDraft: EventDraft, nextPromptIndex = promptIndex): void {
    if (nextPromptIndex !== promptIndex || changedDraft.side !== draft.side) startStep();
    setProgress({ request, draft: changedDraft, promptIndex: nextPromptIndex });
  }

  function advancePrompt(answeredDraft: EventDraft): void {
    if (promptIndex >= prompts.length - 1) onSubmit(answeredDraft).catch(showErrorToast);
    else changeDraft(answeredDraft, promptIndex + 1);
  }

  return (
    <View style={layout.stack}>
      {isFirstPrompt && form.asksOption && <OptionChoice scoring={scoring} draft={draft} onChange={changeDraft} />}
      {isFirstPrompt && request.canChangeSide && <SideChoice scoring={scoring} draft={draft} onChange={changeDraft} />}
      <View style={layout.row}>
        <Crest owner={team} size={24} />
        <Text variant="rowStrong">{prompt.label}</Text>
        <Text color="secondary" numberOfLines={1} style={layout.fill}>
          {team.name}
        </Text>
      </View>
      <PlayerPicker
        scoring={scoring}
        side={shownSide}
        mountedSides={isPrerendered ? SIDES : undefined}
        prompt={prompt}
        excludedPlayerId={isFirstPrompt ? null : draft.playerId}
        isActive={isOpen}
        onPick={(playerId) => advancePrompt({ ...draft, [prompt.field]: playerId })}
      />
    </View>
  );
}
