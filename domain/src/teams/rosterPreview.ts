import { newPlayerSchema } from '../api/rosters.ts';
import { normalizeSearchText } from '../common/text.ts';
import type { RosterLine } from './rosterList.ts';
import type { Player } from './team.ts';

export interface RosterPreviewRow extends Pick<Player, 'name' | 'number'> {
  /** An invalid row stops the whole list from being added. */
  status: 'added' | 'skipped' | 'invalid';
  note: string | null;
}

/** What adding each line to `roster` would do. Two people can share a name when both have different numbers. */
export function buildRosterPreview(
  lines: readonly RosterLine[],
  roster: readonly Pick<Player, 'name' | 'number'>[],
): RosterPreviewRow[] {
  const knownPlayers = roster.map((player) => ({ ...player, searchName: normalizeSearchText(player.name) }));
  return lines.map(({ text, entry }) => {
    if (!entry) return { name: text, number: null, status: 'skipped', note: 'Not a name' };
    const issue = newPlayerSchema.safeParse(entry).error?.issues[0];
    if (issue) return { ...entry, status: 'invalid', note: issue.message };

    const searchName = normalizeSearchText(entry.name);
    const duplicateIndex = knownPlayers.findIndex(
      (player) =>
        player.searchName === searchName && (player.number ?? entry.number) === (entry.number ?? player.number),
    );
    if (duplicateIndex >= 0) {
      return {
        ...entry,
        status: 'skipped',
        note: duplicateIndex < roster.length ? 'Already on the roster' : 'Listed twice',
      };
    }
    const note = describeNumberConflict(entry.number, knownPlayers) ?? null;
    knownPlayers.push({ ...entry, searchName });
    return { ...entry, status: 'added', note };
  });
}

/** Amateur teams do share shirts, so a repeated number is pointed out and not refused. */
export function describeNumberConflict(
  number: number | null | undefined,
  otherPlayers: readonly Pick<Player, 'name' | 'number'>[],
): string | undefined {
  const conflictingPlayer = otherPlayers.find((player) => player.number !== null && player.number === number);
  return conflictingPlayer && `${conflictingPlayer.name} also wears ${number}`;
}
