import { MAX_VIDEO_SECONDS } from './video.ts';

/** "4:05" or "1:04:05", as a player shows it. */
export function formatVideoTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const parts = hours > 0 ? [hours, minutes, totalSeconds % 60] : [minutes, totalSeconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** Inserts the colons that a numeric keypad lacks: "10405" becomes "1:04:05". */
export function maskVideoTime(text: string): string {
  return text
    .replace(/\D/g, '')
    .slice(0, 6)
    .replace(/\B(?=(\d{2})+$)/g, ':');
}

/** Reads the output of maskVideoTime or formatVideoTime. Returns null for empty text. */
export function parseVideoTime(text: string): number | null {
  if (text === '') return null;
  const totalSeconds = text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Math.min(totalSeconds, MAX_VIDEO_SECONDS);
}
