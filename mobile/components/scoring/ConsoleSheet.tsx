import { useIsFocused } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { buildBoxScore } from '@homestand/domain/statistics/boxScore';
import { LineScore } from '@/components/games/LineScore';
import { BoxScore } from '@/components/statistics/BoxScore';
import { RENDER_DELAY_MS } from '@/components/ui/DeferredContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import type { Scoring, SheetRequest } from '@/hooks/useScoring';
import { EventEditor } from './EventEditor';
import { findOption, getEventForm } from './eventForms';
import { EventPrompt } from './EventPrompt';
import type { PanelProps } from './SportConsole';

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

function DraftContent({
  scoring,
  request,
}: PanelProps & { request: Exclude<SheetRequest, { kind: 'boxScore' }> }): ReactNode {
  // The content can be tapped again while its sheet closes, which must not record a second event.
  const isSubmittedRef = useRef(false);
  const Content = request.kind === 'prompt' ? EventPrompt : EventEditor;

  async function submitDraft(draft: EventDraft): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    try {
      await (request.onSubmit ?? scoring.saveEvent)(draft);
    } catch (error) {
      isSubmittedRef.current = false;
      throw error;
    }
    // The new score is drawn before the sheet starts to close.
    setTimeout(() => {
      if (scoring.sheetStore.getState()?.request === request) scoring.closeSheet();
    }, RENDER_DELAY_MS);
  }

  return <Content scoring={scoring} request={request} onSubmit={submitDraft} />;
}

function getTitle({ sportConsole, game }: Scoring, request: SheetRequest): string {
  if (request.kind === 'boxScore') return formatMatchup(game);
  const form = getEventForm(sportConsole, request.draft);
  if (request.draft.beforeId && !request.draft.targetId) return `Insert: ${form.title}`;
  const hasFixedOption = request.kind === 'prompt' && !form.asksOption;
  return (hasFixedOption && findOption(form, request.draft)?.label) || form.title;
}

export function ConsoleSheet({ scoring }: PanelProps): ReactNode {
  // A box score links to player pages, which the sheet would cover.
  const isFocused = useIsFocused();
  const sheet = useStore(scoring.sheetStore);
  if (!sheet) return null;
  const { request, key, isOpen } = sheet;
  return (
    <Sheet isOpen={isOpen && isFocused} onClose={scoring.closeSheet} title={getTitle(scoring, request)}>
      {request.kind === 'boxScore' ? (
        <ConsoleBoxScore scoring={scoring} />
      ) : (
        <DraftContent key={key} scoring={scoring} request={request} />
      )}
    </Sheet>
  );
}
