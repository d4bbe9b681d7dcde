import type { Clock } from '@homestand/server/context';

/** The system time plus an offset that tests and demo data can move. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
