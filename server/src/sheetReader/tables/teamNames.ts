import { distance } from 'fastest-levenshtein';
import { getOpposingSide, SIDES, type BySide, type Side } from '@homestand/domain/common/sides';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { TextBlock } from './textBlocks.ts';

const MIN_SIMILARITY = 0.65;
/** The width of a typical character, as a fraction of its line's height. */
const CHARACTER_ASPECT_RATIO = 0.58;

function compactText(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** From 0 to 1. "Home: Hawks" and "Hawks" both resemble "Riverside Hawks". */
function measureSimilarity(text: string, teamName: string): number {
  const [actual, expected] = [compactText(text.replace(/^.*[:：]/, '')), compactText(teamName)];
  const isPart =
    Math.min(actual.length, expected.length) >= 4 && (actual.includes(expected) || expected.includes(actual));
  return Math.max(
    1 - distance(actual, expected) / Math.max(1, actual.length, expected.length),
    isPart ? MIN_SIMILARITY : 0,
  );
}

/** Returns undefined when `text` names neither team, or both equally. */
export function matchTeamName(text: string, teamNames: BySide<string>): Side | undefined {
  return SIDES.find((side) => {
    const similarity = measureSimilarity(text, teamNames[side]);
    return similarity >= MIN_SIMILARITY && similarity > measureSimilarity(text, teamNames[getOpposingSide(side)]);
  });
}

/** Recognition is slow, so it starts with the large blocks that have the proportions of a team's name. */
export function rankNameBlocks(blocks: TextBlock[], teamNames: BySide<string>): TextBlock[] {
  const getCost = ({ width, height }: TextBlock): number =>
    Math.min(
      ...SIDES.map((side) => Math.abs(Math.log(width / height / (teamNames[side].length * CHARACTER_ASPECT_RATIO)))),
    ) -
    Math.log(height) / 2;
  return blocks
    .filter(({ width, height }) => width > height * 1.5)
    .sort((first, second) => getCost(first) - getCost(second));
}
