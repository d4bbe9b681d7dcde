import { SIDES, type Side } from '@homestand/domain/common/sides';
import { getNameKey } from '../cells.ts';
import type { Entity } from '../NameResolver.ts';
import type { GameRow } from './readGameRows.ts';

/** What a row and a stored game have in common. */
type GameIdentity = Pick<GameRow, 'id' | 'date' | 'time' | `${Side}Player`> & Record<`${Side}Team`, Entity>;

export function getSidesKey(game: GameIdentity): string {
  return SIDES.map((side) => `${game[`${side}Team`].id} ${getNameKey(game[`${side}Player`]?.name ?? '')}`).join(' ');
}

export function getDayKey(game: GameIdentity): string {
  return `${getSidesKey(game)} ${game.date}`;
}

/** The passes of matchRows. */
export const KEY_FUNCTIONS: ((game: GameIdentity) => string)[] = [
  ({ id }) => id ?? '',
  (game) => `${getDayKey(game)} ${game.time}`,
  getDayKey,
];
