import { AccessibilityInfo } from 'react-native';

const BATCH_DELAY_MS = 100;

const pendingMessages = new Set<string>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

function flushMessages(): void {
  AccessibilityInfo.announceForAccessibility([...pendingMessages].join('\n'));
  pendingMessages.clear();
}

/** Speaks through VoiceOver or TalkBack. Messages are batched, because an announcement interrupts the previous one. */
export function announceMessage(message: string): void {
  if (pendingMessages.size === 0) flushTimer = setTimeout(flushMessages, BATCH_DELAY_MS);
  pendingMessages.add(message);
}

export function cancelAnnouncements(): void {
  clearTimeout(flushTimer);
  pendingMessages.clear();
}
