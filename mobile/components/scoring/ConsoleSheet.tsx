import { useIsFocused } from 'expo-router';
import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import type { EventType } from '@homestand/domain/events/gameEvent';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { buildBoxScore } from '@homestand/domain/statistics/boxScore';
import { LineScore } from '@/components/games/LineScore';
import { BoxScore } from '@/components/statistics/BoxScore';
import { PrerenderedSheet } from '@/components/ui/PrerenderedSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import type { DraftRequest, Scoring, SheetRequest } from '@/hooks/useScoring';
import { runAfterPaint } from '@/services/runAfterPaint';
import { EventEditor } from './EventEditor';
import { findOption, getEventForm } from './eventForms';
import { EventPrompt } from './EventPrompt';
import type { PanelProps, SportConsole } from './SportConsole';

/** Built from the phone's own log, so it includes unsent events. */
function ConsoleBoxScore({ scoring: { game, state, context, players } }: PanelProps): ReactNode {
  const statLines = getSportRules(game.sport)
    .events.deriveStatLines(state, context)
    .flatMap((line) => players.filter(({ id }) => id === line.playerId).map((player) => ({ ...line, player })));
  return (
    <View style={layout.sections}>
      <LineScore game={game} settings={context.settings} />
      <BoxScore boxScore={buildBoxScore(game, context.settings, statLines)} />
      {statLines.length === 0 && <Text color="secondary">Name the players as you score to fill the box score.</Text>}
    </View>
  );
}

function getTitle({ sportConsole, game }: Scoring, request: SheetRequest): string {
  if (request.kind === 'boxScore') return formatMatchup(game);
  if (request.title) return request.title;
  const form = getEventForm(sportConsole, request.draft);
  if (request.draft.beforeId && !request.draft.targetId) return `Insert: ${form.title}`;
  const hasFixedOption = request.kind === 'prompt' && !form.asksOption;
  return (hasFixedOption && findOption(form, request.draft)?.label) || form.title;
}

/** The sport's main event, which the prompt renders ahead of the first key. */
function createIdleRequest({ forms }: SportConsole): DraftRequest & { kind: 'prompt' } {
  return { kind: 'prompt', draft: { type: Object.keys(forms)[0] as EventType, side: 'home' } };
}

export function ConsoleSheet({ scoring }: PanelProps): ReactNode {
  // A box score links to player pages, which the sheet would cover.
  const isFocused = useIsFocused();
  const sheet = useStore(scoring.sheetStore);
  const request = sheet?.request;
  const isOpen = Boolean(sheet?.isOpen) && isFocused;
  const isPrompt = request?.kind === 'prompt';
  const isPromptOpen = isOpen && isPrompt;
  const idleRequest = useMemo(() => createIdleRequest(scoring.sportConsole), [scoring.sportConsole]);
  const promptRequest = isPrompt ? request : idleRequest;
  // The content can be tapped again while its sheet closes, which must not record a second event.
  const submittedRequestRef = useRef<SheetRequest>(null);

  async function submitDraft(draft: EventDraft): Promise<void> {
    if (!request || request.kind === 'boxScore' || submittedRequestRef.current === request) return;
    submittedRequestRef.current = request;
    try {
      await (request.onSubmit ?? scoring.saveEvent)(draft);
    } catch (error) {
      submittedRequestRef.current = null;
      throw error;
    }
    // The new score is drawn before the sheet starts to close.
    runAfterPaint(() => {
      if (scoring.sheetStore.getState()?.request === request) scoring.closeSheet();
    });
  }

  return (
    <>
      <PrerenderedSheet title={getTitle(scoring, promptRequest)} onClose={scoring.closeSheet} isOpen={isPromptOpen}>
        <EventPrompt scoring={scoring} request={promptRequest} isOpen={isPromptOpen} onSubmit={submitDraft} />
      </PrerenderedSheet>
      <Sheet
        title={request ? getTitle(scoring, request) : ''}
        onClose={scoring.closeSheet}
        isOpen={isOpen && !isPrompt}
      >
        {request?.kind === 'boxScore' && <ConsoleBoxScore scoring={scoring} />}
        {request?.kind === 'editor' && (
          <EventEditor key={sheet?.key} scoring={scoring} request={request} onSubmit={submitDraft} />
        )}
      </Sheet>
    </>
  );
}
