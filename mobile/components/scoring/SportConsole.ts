import type { ComponentType, ReactNode } from 'react';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import type { EventType, PLAYER_FIELDS } from '@homestand/domain/events/gameEvent';
import type { GameState } from '@homestand/domain/events/gameState';
import type { ScoringContext } from '@homestand/domain/events/scoringContext';
import type { Scoring } from '@/hooks/useScoring';
import type { DraftFieldProps } from './DraftChoices';

export interface PlayerPrompt {
  field: (typeof PLAYER_FIELDS)[number];
  label: string;
  /** The answer that names no player. Without it, a player is required. */
  skipLabel?: string;
  /** Offered under the event once it is recorded, so that leaving it out costs no tap. */
  isDeferred?: boolean;
}

export interface EventOption {
  label: string;
  /** Every option of a form sets the same fields. */
  fields: Partial<EventDraft>;
  /** Replaces the form's prompts. */
  players?: PlayerPrompt[];
  /** The player is from the team that the event counts against, as for an own goal. */
  isByOpponent?: boolean;
}

export interface EventCount {
  field: 'value' | 'nextValue' | 'period';
  label: string;
  minimum: number;
  maximum: number;
  /** Shown only when the draft has the field. */
  isOptional?: boolean;
}

/** What can be entered for one event type. Both entering and editing are built from it. */
export interface EventForm {
  title: string;
  players?: PlayerPrompt[];
  options?: EventOption[];
  /** Offers the options beside the players, for a type that has one button in the panel. */
  asksOption?: boolean;
  counts?: EventCount[];
  /** Makes the editor ask for a side under this label. Null hides the question. */
  getSideLabel?: (draft: EventDraft) => string | null;
  /** Further fields of the editor. */
  Fields?: ComponentType<DraftFieldProps>;
  /** In a timed sport: "clock" edits the time within the event's period, "none" hides it. Default: period and time. */
  time?: 'clock' | 'none';
}

export interface PanelProps<State extends GameState = GameState> {
  scoring: Scoring<State>;
}

/** One sport family's part of the console. It is registered in sportComponents.ts. */
export interface SportConsole<State extends GameState = GameState> {
  /** The buttons at the bottom of the screen. At most about 240 high, to leave the log room on a small phone. */
  Panel(this: void, props: PanelProps<State>): ReactNode;
  /** The most frequent event comes first. */
  forms: Partial<Record<EventType, EventForm>>;
  /** Forgotten events that can be inserted before `draft`. A sport with a clock gives them a time instead. */
  listInsertions?(draft: EventDraft): { label: string; draft: EventDraft }[];
  /** True when play has reached its normal end, which highlights Finish. */
  isPlayOver(state: State, context: ScoringContext): boolean;
  /** Shown under the player's name in pickers. */
  getPlayerNote?(state: State, playerId: string): string | null;
}
