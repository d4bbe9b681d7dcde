import {
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
} from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

export function hasOffensiveWords(text: string): boolean {
  return matcher.hasMatch(text);
}

export function maskOffensiveWords(text: string): string {
  return censor.applyTo(text, matcher.getAllMatches(text));
}
