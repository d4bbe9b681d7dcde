import { randomUUID } from 'node:crypto';
import { createEvent } from '@homestand/domain/events/eventDraft';
import { computeFinalScore, projectGame } from '@homestand/domain/events/projectGame';
import { EventQueue } from '../../../mobile/services/scoring/EventQueue.ts';
import { listItemEvents, listPendingItems } from '../../../mobile/services/scoring/queueRecord.ts';

/**
 * The app's event queue on in-memory storage, scoring `game` as `client` against the real server.
 * Each request takes the next of `faults`: "dropRequest", "dropResponse" or "none".
 */
export async function createScoringPhone(client, game, entries = new Map()) {
  const recordId = { userId: client.userId, gameId: game.id };
  const phone = { client, recordId, isOffline: false, faults: [], failingWriteCount: 0, freeStorageCount: 0 };

  /** The replaced queue can neither write nor send, like a killed app, but its last request still arrives. */
  phone.restart = async () => {
    function requireRunning() {
      if (phone.queue !== queue) throw new Error('The app was killed');
    }
    const queue = new EventQueue({
      storage: {
        getAllKeys: async () => [...entries.keys()],
        getItem: async (key) => entries.get(key) ?? null,
        async setItem(key, value) {
          requireRunning();
          if (phone.failingWriteCount-- > 0) throw new Error('Storage is full');
          entries.set(key, value);
        },
        async removeItem(key) {
          requireRunning();
          entries.delete(key);
        },
      },
      scheduleFlush: (flush) => setTimeout(flush),
      freeStorage: async () => void phone.freeStorageCount++,
      async callApi(endpoint, input) {
        requireRunning();
        const fault = phone.isOffline ? 'dropRequest' : phone.faults.shift();
        if (fault === 'dropRequest') throw new Error('The request was dropped');
        const response = phone.client.call(endpoint, input);
        if (fault !== 'dropResponse') return response;
        await Promise.allSettled([response]);
        throw new Error('The response was dropped');
      },
      getUserId: () => phone.client?.userId ?? null,
      getNowMs: Date.now,
      createUuid: randomUUID,
      onGameChange: () => undefined,
      onUnappliedItems: () => undefined,
    });
    phone.queue = queue;
    await queue.load();
  };

  phone.getRecord = () => phone.queue.records.findRecord(recordId);
  phone.getProjection = () => projectGame(phone.getRecord().log, listItemEvents(listPendingItems(phone.getRecord())));

  phone.addEvent = async (draft, replacedItemId) => {
    const event = createEvent(draft, phone.getRecord().log.context, randomUUID(), Date.now());
    await phone.queue.addItem(recordId, { kind: 'event', id: event.id, event }, replacedItemId);
    return event.id;
  };

  phone.addPlayer = async (side, name = 'New Player') => {
    const player = {
      id: randomUUID(),
      teamId: game[`${side}TeamId`],
      name,
      number: null,
      photoUrl: null,
    };
    await phone.queue.addItem(recordId, { kind: 'player', id: player.id, player });
    return player.id;
  };

  phone.finishGame = () => {
    const confirmedScore = computeFinalScore(phone.getProjection().events, phone.getRecord().log.context);
    return phone.queue.addItem(recordId, { kind: 'finish', id: randomUUID(), confirmedScore });
  };

  /** Waits for the attempt under way, then sends everything without faults. */
  phone.reconnect = async () => {
    await phone.queue.flush();
    Object.assign(phone, { isOffline: false, faults: [] });
    await phone.queue.flush();
  };

  await phone.restart();
  await phone.queue.refreshLog(recordId);
  return phone;
}
