import { useState, type ReactNode } from 'react';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { formatCount, formatOrdinal, joinDetails } from '@homestand/domain/common/text';
import { listDivisionTeams, listEntryOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { suggestNextSeasonName } from '@homestand/domain/leagues/seasonNames';
import { getSportRules } from '@homestand/domain/sports/registry';
import { findZone } from '@homestand/domain/standings/zones';
import type { Team } from '@homestand/domain/teams/team';
import { FieldError } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Crest } from '@/components/teams/Crest';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useLeagueGames } from '@/hooks/useLeague';
import { useStandings } from '@/hooks/useStandings';
import { sendMutation } from '@/services/mutations';
import { openLeague } from '@/services/navigation';
import { showToast } from '@/services/toasts';

/** The rank and zone of each team in a division that has results. */
function useFinalPositions(leagueId: string): Map<string, { rank: number; label: string }> {
  const divisions =
    useStandings(leagueId).data?.divisions.filter(({ rows }) => rows.some((row) => row.gamesPlayed > 0)) ?? [];
  return new Map(
    divisions.flatMap(({ rows, zones }) =>
      rows.map(({ teamId, rank }) => [
        teamId,
        { rank, label: joinDetails([formatOrdinal(rank), findZone(zones, rank)?.name]) },
      ]),
    ),
  );
}

export function NewSeasonForm({ league }: { league: LeagueDetail }): ReactNode {
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const currentName = league.seasons.find(({ id }) => id === league.currentSeasonId)?.name ?? '';
  const positions = useFinalPositions(league.id);
  const openGames =
    useLeagueGames(league.id).data?.games.filter(({ status }) => status !== 'final' && status !== 'cancelled') ?? [];
  const [picker, setPicker] = useState<{ team: Team; isOpen: boolean }>();
  const form = useApiForm({
    schema: seasonsApi.startSeason.body,
    defaultValues: { name: suggestNextSeasonName(currentName), moves: [] },
    async onSubmit(body) {
      await sendMutation(seasonsApi.startSeason, { params: { leagueId: league.id }, body });
      showToast(`${body.name} has started`);
      openLeague(league.id);
    },
  });
  const { value: moves = [], onChange: setMoves, error } = useField(form.control, 'moves');
  const options = hasCompetitors ? [] : listEntryOptions(league);
  const getNextDivisionId = (team: Team): string | null =>
    (moves.find(({ teamId }) => teamId === team.id) ?? team).divisionId;
  const getRank = (team: Team): number => positions.get(team.id)?.rank ?? league.teams.length;

  function renderTeam(team: Team): ReactNode {
    const target = options.find(({ value }) => value !== team.divisionId && value === getNextDivisionId(team));
    return (
      <ListRow
        key={team.id}
        leading={<Crest owner={team} size={28} />}
        title={team.name}
        color={target && 'blue'}
        subtitle={joinDetails([positions.get(team.id)?.label, target && `Next season: ${target.label}`])}
        trailing={<Icon name="swap-vertical" size={18} color={target ? 'blue' : 'tertiary'} />}
        onPress={() => setPicker({ team, isOpen: true })}
      />
    );
  }

  return (
    <FormBody form={form} submitLabel="Start season">
      <TextField control={form.control} name="name" label="Season name" />
      {openGames.length > 0 && (
        <Notice
          tone="warning"
          message={`${currentName} still has ${formatCount(openGames.length, terms.game, terms.games)} without a result.`}
        />
      )}
      <Text color="secondary">
        {hasCompetitors
          ? `Every ${terms.player} keeps their divisions. Records and medals start again from zero.`
          : 'Every team stays in its division. Tap one to promote it, relegate it or leave it out.'}
      </Text>
      <FieldError message={error} />
      {options.map(({ value, label }) => {
        const teams = listDivisionTeams(league, value).sort((first, second) => getRank(first) - getRank(second));
        const nextCount = league.teams.filter((team) => getNextDivisionId(team) === value).length;
        return (
          teams.length > 0 && (
            <Section key={value} title={label} detail={`${formatCount(nextCount, 'team')} next season`}>
              <SeparatedRows>{teams.map(renderTeam)}</SeparatedRows>
            </Section>
          )
        );
      })}
      {picker && (
        <OptionSheet
          label={picker.team.name}
          options={options}
          value={getNextDivisionId(picker.team)}
          onChange={(divisionId) =>
            setMoves([
              ...moves.filter(({ teamId }) => teamId !== picker.team.id),
              { teamId: picker.team.id, divisionId },
            ])
          }
          isOpen={picker.isOpen}
          onClose={() => setPicker({ ...picker, isOpen: false })}
        />
      )}
    </FormBody>
  );
}
