import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { idSchema } from '@homestand/domain/common/schemas';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { describeNumberConflict } from '@homestand/domain/teams/rosterPreview';
import { FormBody } from '@/components/forms/FormBody';
import { SelectField } from '@/components/forms/SelectField';
import { NumberField } from '@/components/forms/TextField';
import { listTeamOptions } from '@/components/teams/teamOptions';
import { Avatar } from '@/components/ui/Avatar';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useRoster } from '@/hooks/useTeam';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { NotEnoughEntrants } from './NotEnoughEntrants';

const formSchema = leagueSetupApi.transferPlayer.body.extend({ sourceTeamId: idSchema, playerId: idSchema });

interface RosterFieldProps {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  teamId: string;
  label: string;
}

function PlayerField({ control, teamId, label }: RosterFieldProps): ReactNode {
  const player = useField(control, 'playerId');
  const number = useField(control, 'number');
  return (
    <QueryBoundary query={useRoster(teamId)} skeleton={<SkeletonRows count={1} />}>
      {({ players }) => (
        <SelectField
          {...player}
          label={label}
          hint={players.length === 0 ? 'Its roster is empty.' : undefined}
          options={players.map((person) => ({
            value: person.id,
            label: person.name,
            leading: <Avatar person={person} size={28} />,
          }))}
          onChange={(playerId) => {
            player.onChange(playerId);
            number.onChange(players.find(({ id }) => id === playerId)?.number ?? null);
          }}
        />
      )}
    </QueryBoundary>
  );
}

function ShirtNumberField({ control, teamId, label }: RosterFieldProps): ReactNode {
  const conflict = describeNumberConflict(
    useWatch({ control, name: 'number' }) ?? null,
    useRoster(teamId).data?.players ?? [],
  );
  return <NumberField control={control} name="number" label={label} maxLength={3} hint={conflict ?? 'Optional'} />;
}

export function TransferForm({ league }: { league: LeagueDetail }): ReactNode {
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { sourceTeamId: '', playerId: '', teamId: '', number: null },
    async onSubmit({ playerId, teamId, number }) {
      const { name } = await sendMutation(leagueSetupApi.transferPlayer, {
        params: { playerId },
        body: { teamId, number },
      });
      showToast(`${name} transferred`);
      navigateBack();
    },
  });
  const { control } = form;
  const source = useField(control, 'sourceTeamId');
  const target = useField(control, 'teamId');
  const teamOptions = listTeamOptions(league);

  function selectSource(teamId: string): void {
    source.onChange(teamId);
    form.setValue('playerId', '');
    if (teamId === target.value) form.setValue('teamId', '');
  }

  if (teamOptions.length < 2)
    return <NotEnoughEntrants league={league} message={`A transfer needs two ${terms.teams}.`} />;

  return (
    <FormBody form={form} submitLabel={`Transfer ${terms.player}`}>
      <Text color="secondary">
        Past {terms.games} and statistics stay with the {terms.team} that the {terms.player} leaves.
      </Text>
      <SelectField label="From" options={teamOptions} {...source} onChange={selectSource} />
      {source.value !== '' && (
        <PlayerField control={control} teamId={source.value} label={capitalizeText(terms.player)} />
      )}
      <SelectField label="To" options={teamOptions.filter(({ value }) => value !== source.value)} {...target} />
      {target.value !== '' && !hasCompetitors && (
        <ShirtNumberField control={control} teamId={target.value} label="New number" />
      )}
    </FormBody>
  );
}
