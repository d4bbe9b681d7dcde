import { normalizeSearchText } from '../common/text.ts';

/** White text on each of these has a contrast ratio of at least 5. */
export const TEAM_COLORS = [
  '#b3261e',
  '#b45309',
  '#7d6400',
  '#2e7d32',
  '#0f766e',
  '#0369a1',
  '#1d4ed8',
  '#6d28d9',
  '#a21caf',
  '#be185d',
  '#7c4a2d',
  '#475569',
] as const;

const FILLER_WORDS = new Set('fc cf cd sc ac afc club de del la las el los the of and y da do'.split(' '));

export function getDefaultColor(id: string): string {
  const hash = [...id].reduce((value, character) => (value * 31 + character.charCodeAt(0)) >>> 0, 0);
  return TEAM_COLORS[hash % TEAM_COLORS.length] ?? TEAM_COLORS[0];
}

/** A team or a league. */
export interface CrestOwner {
  id: string;
  name: string;
  logoUrl: string | null;
  color?: string;
}

export function getCrestColor({ id, color }: CrestOwner): string {
  return color ?? getDefaultColor(id);
}

/** Coprime with the palette's length. Neighbours in TEAM_COLORS have similar hues, so new teams skip this many. */
const COLOR_STRIDE = 5;

export function selectLeastUsedColor(usedColors: readonly string[]): string {
  const candidates = TEAM_COLORS.map((_color, index) => TEAM_COLORS[(index * COLOR_STRIDE) % TEAM_COLORS.length]);
  const useCounts = candidates.map((candidate) => usedColors.filter((color) => color === candidate).length);
  return candidates[useCounts.indexOf(Math.min(...useCounts))] ?? TEAM_COLORS[0];
}

/** Two letters for a generated crest. */
export function getInitials(name: string): string {
  const words: string[] = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  const significantWords = words.filter((word) => !FILLER_WORDS.has(normalizeSearchText(word)));
  const [firstWord = name, secondWord] = significantWords.length > 0 ? significantWords : words;
  const letters = secondWord ? [[...firstWord][0], [...secondWord][0]] : [...firstWord].slice(0, 2);
  return letters.join('').toUpperCase();
}

/** Separates a suffix such as "B", "II" or "U17", so that truncation can keep it visible. */
export function splitNameSuffix(name: string): { baseName: string; suffix: string | null } {
  const match = /^(.+)\s(\(?(?:[A-D]|[IVX]{1,4}|\d{1,2}|(?:U|O|Sub)-?\d{1,2}s?)\)?)$/.exec(name);
  return { baseName: match?.[1] ?? name, suffix: match?.[2] ?? null };
}
