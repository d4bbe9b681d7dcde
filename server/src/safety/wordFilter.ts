import {
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
  type MatchPayload,
} from 'obscenity';

/** Names and everyday words that the data set would match. */
const ALLOWED_TERMS = ['analia', 'analía', 'cumpl', 'dickens', 'dickinson', 'dickson', 'fagioli', 'fukuoka'];

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  ...englishRecommendedTransformers,
});
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

/** The matcher reads digits as letters, so a match of digits alone is ignored: it is a score such as 455. */
function listMatches(text: string): MatchPayload[] {
  return matcher
    .getAllMatches(text)
    .filter(({ startIndex, endIndex }) => /\D/.test(text.slice(startIndex, endIndex + 1)));
}

export function hasOffensiveWords(text: string): boolean {
  return listMatches(text).length > 0;
}

export function maskOffensiveWords(text: string): string {
  return censor.applyTo(text, listMatches(text));
}
