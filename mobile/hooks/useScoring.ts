import { useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { GameLog } from '@homestand/domain/api/events';
import type { NewPlayer } from '@homestand/domain/api/rosters';
import type { Side } from '@homestand/domain/common/sides';
import { addGameTime, createEvent, type EventDraft } from '@homestand/domain/events/eventDraft';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import type { GameState } from '@homestand/domain/events/gameState';
import { projectGame, type GameProjection } from '@homestand/domain/events/projectGame';
import { assignEventSides } from '@homestand/domain/pickup/eventSides';
import type { Player } from '@homestand/domain/teams/team';
import { getEventForm, listEntryPrompts } from '@/components/scoring/eventForms';
import type { SportConsole } from '@/components/scoring/SportConsole';
import { playHaptic } from '@/services/haptics';
import { eventQueue } from '@/services/scoring/appQueue';
import { getRecordId, listItemPlayers, type QueueRecord } from '@/services/scoring/queueRecord';
import { showErrorToast } from '@/services/toasts';
import { createUuid } from '@/services/uuid';
import { getServerNowMs } from '@/store/serverTime';

export interface DraftRequest {
  draft: EventDraft;
  /** Default: that of the draft's form or option. */
  title?: string;
  /** Offers both teams' players. */
  canChangeSide?: boolean;
  /** Default: saveEvent. The sheet stays open when it throws. */
  onSubmit?: (draft: EventDraft) => Promise<void> | void;
}

/** "prompt" asks for one player at a time, and "editor" shows every field. */
export type SheetRequest = ({ kind: 'prompt' | 'editor' } & DraftRequest) | { kind: 'boxScore' };

/** The last request stays while its sheet closes. */
type SheetState = { request: SheetRequest; key: number; isOpen: boolean } | null;

/** What the console's parts and a sport's panel read and call. */
export interface Scoring<State extends GameState = GameState> extends GameProjection {
  state: State;
  /** As the server has confirmed it. */
  log: GameLog;
  context: GameLog['context'];
  sportConsole: SportConsole;
  players: Player[];
  listRoster: (side: Side) => Player[];
  /** In a pickup game, those whom either side can still pick. */
  unassignedPlayers: Player[];
  /** Records a new event at the game's current time, after asking for the players that its form names. */
  startEvent: (draft: EventDraft, options?: Omit<DraftRequest, 'draft'>) => void;
  /** Opens the editor for a new event at the game's current time. */
  composeEvent: (draft: EventDraft) => void;
  /** Records `draft` as it is. Throws EventRejectionError or StorageWriteError. */
  saveEvent: (draft: EventDraft) => Promise<void>;
  /** Resolves to the new player's id. */
  addPlayer: (side: Side, player: NewPlayer) => Promise<string>;
  /** Outside React state, so that opening a sheet does not render the console behind it. */
  sheetStore: StoreApi<SheetState>;
  openSheet: (request: SheetRequest) => void;
  closeSheet: () => void;
}

interface ScoringOptions {
  record: QueueRecord;
  sportConsole: SportConsole;
  /** Events that the server does not have yet. */
  pendingEvents: GameEvent[];
  storeEvent: (event: GameEvent) => Promise<void> | void;
}

export function useScoring({ record, sportConsole, pendingEvents, storeEvent }: ScoringOptions): Scoring {
  const { log, items } = record;
  const { context } = log;
  const [sheetStore] = useState(() => createStore<SheetState>(() => null));
  const projection = useMemo(() => projectGame(log, pendingEvents), [log, pendingEvents]);
  const players = useMemo(() => [...log.players, ...listItemPlayers(items)], [log, items]);

  const sidePlayers = log.pickupGroupId ? assignEventSides(players, projection.state, context) : players;
  const unassignedPlayers = log.pickupGroupId ? sidePlayers.filter(({ teamId }) => teamId === null) : [];
  const listRoster = (side: Side): Player[] => sidePlayers.filter(({ teamId }) => teamId === context[`${side}TeamId`]);
  const addCurrentTime = (draft: EventDraft): EventDraft =>
    addGameTime(draft, projection.state, context, getServerNowMs());

  function openSheet(request: SheetRequest): void {
    sheetStore.setState((previous) => ({ request, key: (previous?.key ?? 0) + 1, isOpen: true }));
  }

  async function saveEvent(draft: EventDraft): Promise<void> {
    await storeEvent(createEvent(draft, context, createUuid(), getServerNowMs()));
    playHaptic('medium');
  }

  function requiresPrompt(draft: EventDraft): boolean {
    const form = getEventForm(sportConsole, draft);
    const hasChoice = form.asksOption || listRoster(draft.side ?? 'home').length + unassignedPlayers.length > 0;
    return listEntryPrompts(form, draft).some(({ field, skipLabel }) => !draft[field] && (hasChoice || !skipLabel));
  }

  return {
    ...projection,
    log,
    context,
    sportConsole,
    players,
    listRoster,
    unassignedPlayers,
    saveEvent,
    sheetStore,
    openSheet,
    closeSheet: () => sheetStore.setState((previous) => previous && { ...previous, isOpen: false }),
    composeEvent: (draft) => openSheet({ kind: 'editor', draft: addCurrentTime(draft) }),
    startEvent(draft, options) {
      if (requiresPrompt(draft)) openSheet({ kind: 'prompt', draft: addCurrentTime(draft), ...options });
      else saveEvent(addCurrentTime(draft)).catch(showErrorToast);
    },
    async addPlayer(side, newPlayer) {
      const player = { ...newPlayer, id: createUuid(), teamId: context[`${side}TeamId`], photoUrl: null };
      await eventQueue.addItem(getRecordId(record), { kind: 'player', id: player.id, player });
      return player.id;
    },
  };
}
