// Letters that Unicode decomposition leaves unchanged.
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  '’': "'",
};

/** Folds case, accents and repeated spaces, for searching and for matching names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœı’]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1st", "12th", "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}

/** "Matchday 3 · Riverside League", without the absent parts. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Ana López, number 7", without the absent parts. */
export function joinPhrases(parts: Parameters<typeof joinDetails>[0]): string {
  return parts.filter(Boolean).join(', ');
}

/** "3 players, 2 games and 1 result", without the absent parts. */
export function joinWithAnd(parts: Parameters<typeof joinDetails>[0]): string {
  const items = parts.filter(Boolean);
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}
