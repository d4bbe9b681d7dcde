import { randomUUID } from 'node:crypto';
import { eventsApi } from '@homestand/domain/api/events';

export function addEventIds(events) {
  return events.map((event) => ({ id: randomUUID(), ...event }));
}

/** Scores one game as `client`, from one device. Events without an id get one. Also used by e2e tests. */
export function createScorer(client, game, deviceId) {
  const params = { gameId: game.id };
  return {
    addEvents: (...events) =>
      client.call(eventsApi.addEvents, { params, body: { deviceId, events: addEventIds(events) } }),
    correctEvents: (...events) =>
      client.call(eventsApi.correctEvents, { params, body: { events: addEventIds(events) } }),
    finishGame: () => client.call(eventsApi.finishGame, { params, body: deviceId && { deviceId } }),
    claimGame: (takeOver) => client.call(eventsApi.claimGame, { params, body: { deviceId, takeOver } }),
    getGameLog: () => client.call(eventsApi.getGameLog, { params, query: { deviceId } }),
  };
}
