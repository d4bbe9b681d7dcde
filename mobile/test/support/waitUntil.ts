import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const MAX_ATTEMPT_COUNT = 4_000;

/** Retries an assertion in real time. Unlike Testing Library's waitFor, it leaves fake timers where they are. */
export async function waitUntil(assertCondition) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await assertCondition();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
