import { normalizeSearchText } from '../common/text.ts';

const BULLET = /^[-–•*]\s+/;
const ORDINAL = /^\d{1,3}\s?[.)-]\s+/;
const HEADER = /^(teams?|team name|name|clubs?|equipos?|nombre):?$/;

export interface TeamList {
  names: string[];
  /** Names that repeat an earlier line or one of existingNames. */
  duplicateNames: string[];
}

/** The first cell that has a letter: a pasted table may start with a rank column. */
function selectNameCell(line: string): string {
  const cells = line.split('\t').map((cell) => cell.trim());
  return cells.find((cell) => /\p{L}/u.test(cell)) ?? cells[0] ?? '';
}

/** Reads one team per line or, unless keepsCommas is set, one line of names separated by commas or semicolons. */
export function parseTeamList(text: string, existingNames: readonly string[], keepsCommas = false): TeamList {
  const trimmedText = text.trim();
  const cells = trimmedText
    .split(keepsCommas || /[\r\n]/.test(trimmedText) ? /[\r\n]+/ : /[,;]/)
    .map(selectNameCell)
    .filter((cell, index) => cell !== '' && !(index === 0 && HEADER.test(normalizeSearchText(cell))));
  // Only a list that is numbered throughout loses its numbers, so "1. FC Union" keeps its name.
  const marker =
    cells.length > 1 && cells.every((cell, index) => ORDINAL.test(cell) && parseInt(cell) === index + 1)
      ? ORDINAL
      : BULLET;

  const searchNames = new Set(existingNames.map(normalizeSearchText));
  const list: TeamList = { names: [], duplicateNames: [] };
  for (const cell of cells) {
    const name = cell
      .replace(marker, '')
      .replace(/(?<=.)[,;]$/, '')
      .replace(/\s+/g, ' ');
    const searchName = normalizeSearchText(name);
    (searchNames.has(searchName) ? list.duplicateNames : list.names).push(name);
    searchNames.add(searchName);
  }
  return list;
}
