import { getOpposingSide } from '@homestand/domain/common/sides';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { PLAYER_FIELDS } from '@homestand/domain/events/gameEvent';
import type { EventForm, EventOption, PlayerPrompt, SportConsole } from './SportConsole';

export const OPTIONAL_PLAYER: PlayerPrompt = { field: 'playerId', label: 'Player', skipLabel: 'No player' };
export const REQUIRED_PLAYER: PlayerPrompt = { field: 'playerId', label: 'Player' };
export const SCORER: PlayerPrompt = { ...OPTIONAL_PLAYER, label: 'Scorer' };
export const ASSIST: PlayerPrompt = { field: 'assistId', label: 'Assist', skipLabel: 'No assist', isDeferred: true };

const SHARED_FORMS: SportConsole['forms'] = {
  sub: {
    title: 'Substitution',
    players: [
      { field: 'playerId', label: 'Going off' },
      { field: 'inPlayerId', label: 'Coming on' },
    ],
  },
  appearance: { title: 'Line-up', players: [REQUIRED_PLAYER], time: 'none' },
  periodStart: { title: 'Start of play', time: 'none' },
  periodEnd: { title: 'End of play', time: 'none' },
  clockStart: { title: 'Clock started', time: 'clock' },
  clockPause: { title: 'Clock paused', time: 'clock' },
  clockSet: { title: 'Set the clock', time: 'clock' },
};

export function getEventForm({ forms }: SportConsole, { type }: EventDraft): EventForm {
  return forms[type] ?? SHARED_FORMS[type] ?? { title: 'Event' };
}

export function findOption({ options }: EventForm, draft: EventDraft): EventOption | undefined {
  const values: Record<string, unknown> = { ...draft, value: draft.value ?? 1 };
  return options?.find(({ fields }) =>
    Object.entries(fields).every(([name, value]) => (values[name] ?? null) === value),
  );
}

export function listPrompts(form: EventForm, draft: EventDraft): PlayerPrompt[] {
  return findOption(form, draft)?.players ?? form.players ?? [];
}

/** The prompts that are answered before a new event is recorded. */
export function listEntryPrompts(form: EventForm, draft: EventDraft): PlayerPrompt[] {
  return listPrompts(form, draft).filter(({ isDeferred }) => !isDeferred);
}

/** Clears the players when the side changes, because they belong to the other team. */
export function applySide(draft: EventDraft, side: EventDraft['side']): EventDraft {
  return side === draft.side ? draft : { ...draft, side, playerId: null, assistId: null, inPlayerId: null };
}

/** Clears the players that `option` has no prompt for. */
export function applyOption(form: EventForm, draft: EventDraft, option: EventOption): EventDraft {
  const changesSide = Boolean(option.isByOpponent) !== Boolean(findOption(form, draft)?.isByOpponent);
  const side = changesSide && draft.side ? getOpposingSide(draft.side) : draft.side;
  const changed = { ...applySide(draft, side), ...option.fields };
  const prompts = listPrompts(form, changed);
  for (const field of PLAYER_FIELDS) {
    if (!prompts.some((prompt) => prompt.field === field)) delete changed[field];
  }
  return changed;
}
