import { findEventSide } from '@homestand/domain/events/eventChecks';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import { describeLog } from '@homestand/domain/events/timeline';
import type { TimelineEntry } from '@homestand/domain/events/timelineEntry';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Scoring } from '@/hooks/useScoring';
import { getEventForm } from './eventForms';

type Source = Pick<Scoring, 'events' | 'context' | 'players' | 'sportConsole'>;

/** Describes a rejected or held event by itself, without a score. A "void" is described by its target in source.events. */
export function describeUnappliedEvent(event: GameEvent, source: Source): TimelineEntry {
  const { events, context, players, sportConsole } = source;
  const subject = (event.type === 'void' && events.find(({ id }) => id === event.targetId)) || event;
  const entry = describeLog([{ ...subject, targetId: null }], context, players)[0]?.entry;
  const title = entry?.title ?? getEventForm(sportConsole, subject).title;
  const prefix = event.type === 'void' ? 'Remove: ' : event.targetId ? 'Change to: ' : '';
  return {
    eventId: event.id,
    side: entry?.side ?? findEventSide(subject, context),
    kind: !entry || entry.kind === 'periodEnd' ? 'play' : entry.kind,
    isKeyEvent: true,
    timeLabel: (getSportRules(context.sport).events.periods && entry?.timeLabel) ?? null,
    title: prefix + title,
    detail: entry?.detail ?? null,
    score: null,
    period: null,
    periodLabel: null,
    elapsedSeconds: null,
    realElapsedSeconds: null,
  };
}
