import { appendEvent } from '../src/events/eventLog.ts';
import { getFinishProblem } from '../src/events/finishProblem.ts';
import { listEventPlayerIds } from '../src/events/gameEvent.ts';
import { buildTimeline } from '../src/events/timeline.ts';
import { getSportRules } from '../src/sports/registry.ts';

export const START_MS = Date.parse('2027-01-09T10:00:00.000Z');

export function repeatEvent(count, event) {
  return Array.from({ length: count }, () => event).flat();
}

/**
 * Appends events to a game between teams "A" (home) and "B", and throws at the first rejection. An event's id
 * defaults to its index, `atSeconds` sets its occurredAt, and a player's name is the id.
 */
export function scoreGame(sport, events, { settings, ...contextFields } = {}) {
  const { events: rules, defaultSettings } = getSportRules(sport);
  const context = {
    sport,
    settings: { ...defaultSettings, ...settings },
    isKnockout: false,
    homeTeamId: 'A',
    awayTeamId: 'B',
    averagesByPlayerId: {},
    ...contextFields,
  };
  const log = [];
  let state = rules.initialState;
  for (const [index, { atSeconds = 0, ...fields }] of events.entries()) {
    const event = { id: String(index), occurredAt: new Date(START_MS + atSeconds * 1000).toISOString(), ...fields };
    // The server stores the state as JSON between events.
    state = JSON.parse(JSON.stringify(appendEvent(state, log, event, context)));
    log.push(event);
  }
  const players = listEventPlayerIds(log).map((id) => ({ id, name: id }));
  return {
    context,
    log,
    state,
    result: rules.getResult(state, context, true),
    liveStatus: rules.getLiveStatus(state, context),
    finishProblem: getFinishProblem(state, context),
    stats: Object.fromEntries(rules.deriveStatLines(state, context).map((line) => [line.playerId, line.stats])),
    timeline: buildTimeline(log, context, players),
  };
}
