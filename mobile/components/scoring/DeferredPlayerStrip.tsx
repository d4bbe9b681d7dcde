import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createDraft } from '@homestand/domain/events/eventDraft';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { showErrorToast } from '@/services/toasts';
import { getEventForm, listPrompts } from './eventForms';
import type { PanelProps } from './SportConsole';

/** Answers a recorded event's deferred prompt, such as the assist, with one tap. */
export function DeferredPlayerStrip({ scoring, event }: PanelProps & { event: GameEvent }): ReactNode {
  const draft = createDraft(event, scoring.context);
  const prompt = listPrompts(getEventForm(scoring.sportConsole, draft), draft).find(({ isDeferred }) => isDeferred);
  const teammates = draft.side ? scoring.listRoster(draft.side).filter(({ id }) => id !== event.playerId) : [];
  if (!prompt || event[prompt.field] || teammates.length === 0) return null;
  return (
    <View style={layout.gutter}>
      <HorizontalRow key={event.id}>
        <Text variant="label" color="secondary">
          {prompt.label}?
        </Text>
        {teammates.map(({ id, name, number }) => (
          <Chip
            key={id}
            label={number === null ? name : `${number}  ${name}`}
            summary={`${prompt.label}: ${name}`}
            onPress={() =>
              void scoring.saveEvent({ ...draft, targetId: event.id, [prompt.field]: id }).catch(showErrorToast)
            }
          />
        ))}
      </HorizontalRow>
    </View>
  );
}
