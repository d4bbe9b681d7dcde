import type { ColumnMapping } from '@homestand/domain/api/imports';
import { GAME_FIELDS } from '@homestand/domain/imports/fields';
import { getKeyword } from '../cells.ts';
import type { Column } from './table.ts';

const SCORE_FIELDS = ['score', 'homeScore', 'awayScore'];
/** Excludes "points", which can be league points. */
const SCORE_UNITS = ['goals', 'goles', 'runs', 'carreras', 'sets'];
const SCORE_KEYWORDS = new Set([GAME_FIELDS.score.label, ...GAME_FIELDS.score.aliases, ...SCORE_UNITS].map(getKeyword));
const SIDE_SCORE_PATTERN = /^\d+$/;
const SCORE_PAIR_PATTERN = /^\d+ ?[-–] ?\d+$/;

/** Maps score columns whose headers name no side, by position: "Home, Goals, Goals, Away" or "Home, Score, Away, Score". */
export function mapScoreColumns(columns: Column[], columnsByField: Map<string, Column>, mapping: ColumnMapping): void {
  const homeIndex = columnsByField.get('homeTeam')?.index;
  const awayIndex = columnsByField.get('awayTeam')?.index;
  if (homeIndex === undefined || awayIndex === undefined || SCORE_FIELDS.some((field) => field in mapping)) return;
  if (columnsByField.has('homeScore') || columnsByField.has('awayScore')) return;

  const lastIndex = Math.max(homeIndex, awayIndex);
  const candidates = columns.filter(
    ({ index, keyword }) =>
      index > Math.min(homeIndex, awayIndex) && index <= lastIndex + 1 && (!keyword || SCORE_KEYWORDS.has(keyword)),
  );
  const listMatches = (pattern: RegExp): Column[] =>
    candidates.filter(({ samples }) => samples.some((sample) => pattern.test(sample)));
  const [first, second, third] = listMatches(SIDE_SCORE_PATTERN);
  const scoreColumn =
    columnsByField.get('score') ?? listMatches(SCORE_PAIR_PATTERN).find(({ index }) => index < lastIndex);
  if (first && second && !third && [undefined, first, second].includes(scoreColumn)) {
    columnsByField.delete('score');
    columnsByField.set(homeIndex < awayIndex ? 'homeScore' : 'awayScore', first);
    columnsByField.set(homeIndex < awayIndex ? 'awayScore' : 'homeScore', second);
  } else if (scoreColumn) {
    columnsByField.set('score', scoreColumn);
  }
}
