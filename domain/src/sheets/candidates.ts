import { groupBy, sumBy } from '../common/collections.ts';

/** One way to read a cell. A null value is an empty cell. */
export interface Candidate {
  value: number | null;
  probability: number;
}

/** What the classifier makes of one box. The probabilities sum to 1. */
export interface GlyphProbabilities {
  /** Indexed by digit. */
  digits: number[];
  blank: number;
  struck: number;
}

const MIN_PROBABILITY = 1e-5;
const MAX_CANDIDATE_COUNT = 120;

/** Sums the candidates that have the same value. The most probable comes first. */
export function mergeCandidates(candidates: Candidate[]): Candidate[] {
  return [...groupBy(candidates, ({ value }) => value)]
    .map(([value, group]) => ({ value, probability: sumBy(group, ({ probability }) => probability) }))
    .filter(({ probability }) => probability >= MIN_PROBABILITY)
    .sort((first, second) => second.probability - first.probability)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** The numbers that `glyphs` can spell, left to right. A struck-through glyph can stand for any digit or for none. */
export function listNumberCandidates(glyphs: GlyphProbabilities[]): Candidate[] {
  return glyphs.reduce<Candidate[]>(
    (prefixes, { digits, blank, struck }) =>
      mergeCandidates(
        prefixes.flatMap(({ value, probability }) => [
          { value, probability: probability * (blank + struck / 6) },
          ...digits.map((digitProbability, digit) => ({
            value: (value ?? 0) * 10 + digit,
            probability: probability * (digitProbability + struck / 12),
          })),
        ]),
      ),
    [{ value: null, probability: 1 }],
  );
}
