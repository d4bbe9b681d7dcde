import { useEffect, useRef } from 'react';
import { announceMessage } from '@/services/announcements';

/** Announces `message` when it appears or changes. role="alert" announces nothing on a phone, nor aria-live on iOS. */
export function useAnnouncement(message: string | null | undefined | false): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Announces changes of `message` that happen while isEnabled, and not its initial value. */
export function useChangeAnnouncement(message: string, isEnabled = true): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (isEnabled && message !== previousMessageRef.current) announceMessage(message);
    previousMessageRef.current = message;
  }, [message, isEnabled]);
}
