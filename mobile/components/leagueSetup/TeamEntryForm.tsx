import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { formatCount } from '@homestand/domain/common/text';
import { hasScore } from '@homestand/domain/games/game';
import { isGameInDivision } from '@homestand/domain/games/gameLists';
import { listEntryOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Team } from '@homestand/domain/teams/team';
import { FormBody } from '@/components/forms/FormBody';
import { SelectField } from '@/components/forms/SelectField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TeamTaskRows } from '@/components/teamEditing/TeamTasks';
import { OwnerCard } from '@/components/teams/OwnerCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApiForm } from '@/hooks/useApiForm';
import { useDeletion } from '@/hooks/useDeletion';
import { useField } from '@/hooks/useField';
import { useTeamGames } from '@/hooks/useTeam';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';

/** A team's division this season, its other editors and its deletion. */
export function TeamEntryForm({ league, team }: { league: LeagueDetail; team: Team }): ReactNode {
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const games = useTeamGames(team).data?.games.filter((game) => !game.isKnockout) ?? [];
  const deletion = useDeletion(league, 'team', navigateBack);
  const form = useApiForm({
    schema: leagueSetupApi.moveTeam.body,
    defaultValues: { divisionId: team.divisionId, deletesUnplayedGames: false },
    isEditing: true,
    async onSubmit(body) {
      await sendMutation(leagueSetupApi.moveTeam, { params: { teamId: team.id }, body });
      navigateBack();
    },
  });
  const division = useField(form.control, 'divisionId');
  const deletesGames = useField(form.control, 'deletesUnplayedGames');
  const isMoving = division.value !== team.divisionId;
  const resultCount = games.filter(hasScore).length;
  const countUnplayedGames = (divisionId: string | null): number =>
    games.filter((game) => !hasScore(game) && !(divisionId && isGameInDivision(game, divisionId))).length;
  const unplayedCount = countUnplayedGames(division.value);

  /** A team without results was entered in the wrong division, so its games there are deleted by default. */
  function selectDivision(divisionId: string | null): void {
    division.onChange(divisionId);
    deletesGames.onChange(resultCount === 0 && countUnplayedGames(divisionId) > 0);
  }

  return (
    <FormBody
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !deletion.isPending }}
      submitLabel={isMoving ? 'Move team' : 'Done'}
    >
      <OwnerCard owner={team} />
      {!hasCompetitors && (
        <SelectField label="Division" options={listEntryOptions(league)} {...division} onChange={selectDivision} />
      )}
      {isMoving && resultCount > 0 && (
        <Notice
          message={`The team takes its ${formatCount(resultCount, 'result')} to the new table. Its opponents keep theirs.`}
        />
      )}
      {isMoving && unplayedCount > 0 && (
        <SwitchRow
          title={`Delete its ${formatCount(unplayedCount, `unplayed ${terms.game}`, `unplayed ${terms.games}`)}`}
          subtitle={
            deletesGames.value
              ? 'Then generate the schedule again to add its new opponents.'
              : 'Otherwise it still plays the teams of its old division.'
          }
          value={deletesGames.value ?? false}
          onChange={deletesGames.onChange}
        />
      )}
      <TeamTaskRows onOpen={(path) => router.push(`/team/${team.id}/${path}`)} />
      <Button
        variant="destructiveText"
        label={`Delete ${terms.team}`}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(team)}
      />
    </FormBody>
  );
}
