export const JOIN_CODE_LENGTH = 6;

/** Has no 0, O, 1, I or L, and only one character of 2 and Z, 5 and S, 6 and G, 8 and B, U and V. */
export const JOIN_CODE_ALPHABET = 'ACDEFHJKMNPQRTVWXY23456789';

/** Ignores case, spaces and hyphens. From a pasted link or message it takes what follows "/join/". */
export function normalizeJoinCode(text: string): string {
  return (/\/join\/(\w+)/i.exec(text)?.[1] ?? text).replace(/[\s-]/g, '').toUpperCase();
}
