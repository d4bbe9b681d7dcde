import { MINUTE_MS } from '../common/durations.ts';
import { formatCount } from '../common/text.ts';

/** "3 days", "1 day 4 hours", "2 hours 5 minutes" or "12 minutes". Returns null once startAt has passed. */
export function formatCountdown(startAt: string, nowMs: number): string | null {
  const totalMinutes = Math.ceil((Date.parse(startAt) - nowMs) / MINUTE_MS);
  if (totalMinutes <= 0) return null;
  const [days, hours, minutes] = [
    Math.floor(totalMinutes / 1440),
    Math.floor(totalMinutes / 60) % 24,
    totalMinutes % 60,
  ];
  const parts = [
    days > 0 && formatCount(days, 'day'),
    days < 7 && hours > 0 && formatCount(hours, 'hour'),
    days === 0 && minutes > 0 && formatCount(minutes, 'minute'),
  ];
  return parts.filter(Boolean).join(' ');
}
