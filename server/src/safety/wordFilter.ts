import {
  asteriskCensorStrategy,
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  TextCensor,
  type MatchPayload,
} from 'obscenity';

/** Entries of the data set that are also names or everyday words, such as Kike and "pantalón negro". */
const AMBIGUOUS_WORDS = ['abo', 'cum', 'dick', 'dyke', 'kike', 'negro'];
/** In the library's pattern syntax. The matcher removes accents first. */
const ADDED_PATTERNS = [
  ...['dickhead', 'dumbass', 'faggot'],
  ...['cabron[a]', 'gilipollas', 'hijoputa', 'hijueputa', 'maricon', 'mierda', 'pendej?', 'puta', 'puto', 'sudaca'],
];
/** Only these count inside a longer word. Others also occur in "análisis", "Fagundes" or "disputa". */
const UNAMBIGUOUS_STEM_PATTERN = /^(fuck|bitch|nigg)/i;
const WORD_START_PATTERN = /(?<!\p{L})(bull)?$/iu;
const WORD_END_PATTERN = /^(ed|er|ing|y|head|hole)?(e?s)?(?!\p{L})/iu;

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => AMBIGUOUS_WORDS.includes(metadata?.originalWord ?? ''));
for (const source of ADDED_PATTERNS) dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(source)));
const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

function isOffensiveMatch(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const matchedText = text.slice(startIndex, endIndex + 1);
  // The matcher reads digits as letters, so it also matches a score such as 455.
  if (!/\p{L}/u.test(matchedText)) return false;
  // A match ends at the first of repeated letters, as in "shitty".
  const followingText = text.slice(endIndex).replace(/^(.)\1*/i, '');
  return (
    UNAMBIGUOUS_STEM_PATTERN.test(matchedText) ||
    (WORD_START_PATTERN.test(text.slice(0, startIndex)) && WORD_END_PATTERN.test(followingText))
  );
}

function listMatches(text: string): MatchPayload[] {
  // An underscore separates the words of a username, but is no word boundary for the matcher.
  return matcher.getAllMatches(text.replaceAll('_', ' ')).filter((match) => isOffensiveMatch(text, match));
}

export function hasOffensiveWords(text: string): boolean {
  return listMatches(text).length > 0;
}

export function maskOffensiveWords(text: string): string {
  return censor.applyTo(text, listMatches(text));
}
