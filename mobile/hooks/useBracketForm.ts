import { router } from 'expo-router';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { bracketsApi, type BracketCandidates } from '@homestand/domain/api/brackets';
import {
  bracketInputSchema,
  MAX_BRACKET_ENTRANTS,
  type BracketDetail,
  type BracketInput,
} from '@homestand/domain/brackets/bracket';
import { resolveRounds } from '@homestand/domain/brackets/rounds';
import { selectQualifiers } from '@homestand/domain/brackets/seeding';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getBracketPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { useApiForm, type FormStatus } from './useApiForm';

const DEFAULT_QUALIFIER_COUNT = 4;

export type BracketFormState = UseFormReturn<BracketInput> & FormStatus;

export interface BracketFormSource {
  league: LeagueDetail;
  candidates: BracketCandidates;
  /** Undefined for a new bracket. */
  bracket?: BracketDetail;
}

export function selectTables({ tables }: BracketCandidates, divisionId: string | null): BracketCandidates['tables'] {
  return tables.filter((table) => divisionId === null || table.divisionId === divisionId);
}

/** The name and seeds that a new bracket of the division starts with. Every competitor enters; teams qualify. */
export function getDivisionDefaults(
  { league, candidates }: BracketFormSource,
  divisionId: string | null,
): Pick<BracketInput, 'name' | 'entrantIds'> {
  const { hasCompetitors } = getSportRules(league.sport);
  const divisionName = league.divisions.find(({ id }) => id === divisionId)?.name;
  const teamBracketName = divisionName && league.divisions.length > 1 ? `${divisionName} playoffs` : 'Playoffs';
  return {
    name: hasCompetitors ? (divisionName ?? 'Open') : teamBracketName,
    entrantIds: selectQualifiers(
      selectTables(candidates, divisionId),
      hasCompetitors ? MAX_BRACKET_ENTRANTS : DEFAULT_QUALIFIER_COUNT,
    ),
  };
}

function getDefaultValues(source: BracketFormSource): BracketInput {
  const { league, candidates, bracket } = source;
  // The form holds every possible round, so a change of the entrant count loses none of their settings.
  const rounds = resolveRounds(MAX_BRACKET_ENTRANTS, bracket?.rounds).map((round) => ({
    ...round,
    venueIds: round.venueIds.filter((venueId) => league.venues.some(({ id }) => id === venueId)),
  }));
  const separatesTeammates = Boolean(getSportRules(league.sport).hasCompetitors) && !bracket?.hasEntrants;
  if (!bracket) {
    const divisionId = league.divisions[0]?.id ?? null;
    const gameMinutes = estimateGameMinutes(league.sport, league.settings);
    return {
      ...getDivisionDefaults(source, divisionId),
      divisionId,
      rounds,
      separatesTeammates,
      gameMinutes,
      thirdPlaceName: null,
    };
  }
  const { name, divisionId, thirdPlaceName, gameMinutes } = bracket;
  const tables = selectTables(candidates, divisionId);
  const entrantIds = bracket.hasEntrants
    ? bracket.entrants.map(({ id }) => id)
    : selectQualifiers(tables, Math.ceil(bracket.entrantCount / tables.length));
  return { name, divisionId, thirdPlaceName, gameMinutes, rounds, separatesTeammates, entrantIds };
}

export function useBracketForm(source: BracketFormSource): BracketFormState {
  const { league, bracket } = source;
  const params = { leagueId: league.id };
  return useApiForm({
    schema: bracketInputSchema as z.ZodType<BracketInput, BracketInput>,
    defaultValues: getDefaultValues(source),
    isEditing: bracket !== undefined,
    async onSubmit(body) {
      if (bracket) {
        await sendMutation(bracketsApi.updateBracket, { params: { ...params, bracketId: bracket.id }, body });
        showToast(bracket.hasEntrants ? 'Bracket saved' : 'Qualifiers confirmed');
        navigateBack();
      } else {
        const { id } = await sendMutation(bracketsApi.createBracket, { params, body });
        router.replace(getBracketPath(league.id, { bracketId: id }));
      }
    },
  });
}
