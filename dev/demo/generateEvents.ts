import { MINUTE_MS } from '@homestand/domain/common/durations';
import { SIDES, type BySide } from '@homestand/domain/common/sides';
import type { GameEventInput } from '@homestand/domain/events/gameEvent';
import type { Player } from '@homestand/domain/teams/team';
import type { Random } from './random.ts';

type EventFields = Omit<GameEventInput, 'id'>;

/** offsetMs is the real time since the game began. */
export type TimedEvent = EventFields & { offsetMs: number };

/** Rosters are in shirt-number order, so the last players are the substitutes. */
export type EventGenerator = (rosters: BySide<Player[]>, random: Random) => TimedEvent[];

const FOOTBALL_STARTER_COUNT = 11;
const MINUTES_PER_HALF = 45;

function getPlayerFields({ id, teamId }: Player): Pick<EventFields, 'teamId' | 'playerId'> {
  return { teamId, playerId: id };
}

function createAppearances(players: Player[]): TimedEvent[] {
  return players.map((player) => ({ type: 'appearance', ...getPlayerFields(player), offsetMs: 0 }));
}

function pickAssistId(players: Player[], scorer: Player, random: Random): string | null {
  return random.nextFloat() < 0.6 ? random.pickItem(players.filter((player) => player !== scorer)).id : null;
}

/** Returns null for a quiet minute. Substitutions and red cards change `outfield` and `bench` in place. */
function generateFootballPlay(
  { outfield, bench, booked }: { outfield: Player[]; bench: Player[]; booked: Set<Player> },
  allowsSubstitution: boolean,
  random: Random,
): EventFields | null {
  const sample = random.nextFloat();
  const player = random.pickItem(sample < 0.011 ? outfield.slice(-5) : outfield);
  const fields = getPlayerFields(player);
  if (sample < 0.0015) return { type: 'goal', variant: 'penalty', ...fields };
  if (sample < 0.014) return { type: 'goal', assistId: pickAssistId(outfield, player, random), ...fields };
  if (sample < 0.0145) return { type: 'goal', variant: 'ownGoal', ...fields };
  if (sample < 0.04) {
    if (booked.has(player)) outfield.splice(outfield.indexOf(player), 1);
    booked.add(player);
    return { type: 'card', card: 'yellow', ...fields };
  }
  const substitute = allowsSubstitution && sample < 0.1 ? bench.pop() : undefined;
  if (!substitute) return null;
  outfield.splice(outfield.indexOf(player), 1, substitute);
  return { type: 'sub', inPlayerId: substitute.id, ...fields };
}

export const generateFootballEvents: EventGenerator = (rosters, random) => {
  const events = createAppearances(SIDES.flatMap((side) => rosters[side].slice(0, FOOTBALL_STARTER_COUNT)));
  const squads = SIDES.map((side) => ({
    outfield: rosters[side].slice(1, FOOTBALL_STARTER_COUNT),
    bench: rosters[side].slice(FOOTBALL_STARTER_COUNT),
    booked: new Set<Player>(),
  }));
  for (const period of [1, 2]) {
    const addEvent = (minutes: number, fields: EventFields): void => {
      const elapsedMs = Math.round(minutes * MINUTE_MS);
      events.push({ ...fields, period, elapsedMs, offsetMs: (period - 1) * 60 * MINUTE_MS + elapsedMs });
    };
    const addedMinutes = random.nextInteger(period, 2 * period);
    addEvent(0, { type: 'clockStart' });
    for (let minute = 1; minute < MINUTES_PER_HALF + addedMinutes; minute++) {
      if (minute === MINUTES_PER_HALF) addEvent(minute, { type: 'addedTime', value: addedMinutes });
      for (const [index, squad] of squads.entries()) {
        const play = generateFootballPlay(squad, period === 2 && minute > 10, random);
        if (play) addEvent(minute + (index + random.nextFloat()) / 2, play);
      }
    }
    addEvent(MINUTES_PER_HALF + addedMinutes, { type: 'periodEnd' });
  }
  return events;
};

function generateBasketballPlay(roster: Player[], random: Random): EventFields {
  const sample = random.nextFloat();
  const player = random.pickItem(random.nextFloat() < 0.5 ? roster.slice(0, 5) : roster);
  const fields = getPlayerFields(player);
  if (sample < 0.1) return { type: 'point', value: 1, ...fields };
  if (sample < 0.42)
    return { type: 'point', value: sample < 0.34 ? 2 : 3, assistId: pickAssistId(roster, player, random), ...fields };
  if (sample < 0.54) return { type: 'foul', ...fields };
  return {
    type: 'stat',
    variant: sample < 0.88 ? 'rebounds' : random.pickItem(['steals', 'steals', 'blocks']),
    ...fields,
  };
}

export const generateBasketballEvents: EventGenerator = (rosters, random) => {
  const events: TimedEvent[] = [];
  const score = { home: 0, away: 0 };
  for (let period = 1; period <= 4 || score.home === score.away; period++) {
    const durationMs = (period <= 4 ? 10 : 5) * MINUTE_MS;
    const startMs = (period - 1) * 14 * MINUTE_MS;
    events.push({ type: 'clockStart', period, offsetMs: startMs });
    for (let elapsedMs = 12_000; elapsedMs < durationMs; elapsedMs += random.nextInteger(6, 24) * 1000) {
      const side = random.pickItem(SIDES);
      const play = generateBasketballPlay(rosters[side], random);
      score[side] += play.value ?? 0;
      events.push({ ...play, period, elapsedMs, offsetMs: startMs + elapsedMs });
    }
    events.push({ type: 'periodEnd', period, offsetMs: startMs + durationMs });
  }
  return events;
};

/** A match in its third set, at one set all. */
export const generateVolleyballEvents: EventGenerator = (rosters, random) => {
  const events = createAppearances(SIDES.flatMap((side) => rosters[side].slice(0, 6)));
  for (const remaining of [
    { home: 25, away: 21 },
    { home: 22, away: 25 },
    { home: 17, away: 15 },
  ]) {
    const leader = remaining.home > remaining.away ? 'home' : 'away';
    // The leader's last point is kept for the end, so that the set does not end early.
    remaining[leader]--;
    for (let count = remaining.home + remaining.away; count >= 0; count--) {
      const side = count === 0 ? leader : random.nextFloat() * count < remaining.home ? 'home' : 'away';
      remaining[side]--;
      const { teamId, playerId } = getPlayerFields(random.pickItem(rosters[side].slice(0, 6)));
      const variant = random.pickItem(['kill', 'kill', 'kill', 'kill', 'ace', 'block', null, null]);
      events.push({ type: 'point', teamId, playerId: variant && playerId, variant, offsetMs: events.length * 25_000 });
    }
  }
  return events;
};
