import { getGameFields, ROSTER_FIELDS, type ImportFields } from '@homestand/domain/imports/fields';
import { formatCount } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import type { ImportKind } from '@/hooks/useImport';

/** What the import screens show differently for games and for rosters. */
export interface ImportProfile {
  fields: ImportFields;
  hint: string;
  /** A header and sample rows. */
  example: string[][];
  formatItemCount: (count: number) => string;
}

const COMPETITOR_TEXTS: Record<ImportKind, Pick<ImportProfile, 'hint' | 'example'>> = {
  games: {
    hint: 'One row for each pairing, with its date, both names and their academies. Time, venue, division, winner and method are optional.',
    example: [
      ['Date', 'Fighter 1', 'Academy 1', 'Fighter 2', 'Academy 2'],
      ['6 Mar 2027', 'Ana López', 'Atlas', 'Yuki Tran', 'Roda'],
    ],
  },
  rosters: {
    hint: 'One row for each person and each division that they enter. Nobody is removed.',
    example: [
      ['Name', 'Academy', 'Division'],
      ['Ana López', 'Atlas', 'Light'],
      ['Ana López', 'Atlas', 'Open'],
    ],
  },
};

export function getImportProfile(kind: ImportKind, sport: Sport): ImportProfile {
  const { terms, hasCompetitors } = getSportRules(sport);
  const profiles: Record<ImportKind, ImportProfile> = {
    games: {
      fields: getGameFields(sport),
      hint: `One row for each ${terms.game}, with its date and both sides. Time, score, venue, division and matchday are optional.`,
      example: [
        ['Date', 'Home', 'Away', 'Score'],
        ['6 Mar 2027', 'Rovers', 'Athletic', '3-1'],
        ['13 Mar 2027', 'Harbour', 'Rovers', ''],
      ],
      formatItemCount: (count) => formatCount(count, terms.game, terms.games),
    },
    rosters: {
      fields: ROSTER_FIELDS,
      hint: `One row for each ${terms.player}. Team, number and division are optional. Nobody is removed.`,
      example: [
        ['Team', 'Name', 'Number'],
        ['Rovers', 'Ana López', '7'],
        ['Athletic', 'Sam Whitlock', '10'],
      ],
      formatItemCount: (count) => formatCount(count, terms.player),
    },
  };
  return { ...profiles[kind], ...(hasCompetitors && COMPETITOR_TEXTS[kind]) };
}
