import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { sanctionsApi } from '@homestand/domain/api/sanctions';
import { capitalizeText } from '@homestand/domain/common/text';
import {
  describeSanctionEffect,
  getSanctionUnit,
  listSuspendedPlayerIds,
  MAX_SANCTION_GAMES,
  type Sanction,
} from '@homestand/domain/discipline/sanction';
import { getGamePath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { SelectField } from '@/components/forms/SelectField';
import { StepperField } from '@/components/forms/StepperField';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import type { TeamEditorProps } from '@/components/teamEditing/TeamEditorScreen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';

const formSchema = sanctionsApi.createSanction.body.extend({ isLifted: z.boolean() });

interface SanctionFormProps extends TeamEditorProps {
  teamSanctions: Sanction[];
  /** Undefined for a new sanction. */
  sanction: Sanction | undefined;
}

export function SanctionForm({ team, players, terms, teamSanctions, sanction }: SanctionFormProps): ReactNode {
  const params = sanction && { teamId: team.id, sanctionId: sanction.id };
  const gameId = sanction?.gameId ?? null;
  const unit = getSanctionUnit(getSportRules(team.league.sport));
  const form = useApiForm({
    schema: formSchema,
    defaultValues: sanction ? formSchema.parse(sanction) : { playerId: '', reason: '', gameCount: 1, isLifted: false },
    isEditing: sanction !== undefined,
    async onSubmit(body) {
      await (params
        ? sendMutation(sanctionsApi.updateSanction, { params, body })
        : sendMutation(sanctionsApi.createSanction, { params: { teamId: team.id }, body }));
      navigateBack();
    },
  });
  const { control } = form;
  const { value: playerId, onChange: setPlayerId, error } = useField(control, 'playerId');
  const [gameCount = 1, isLifted] = useWatch({ control, name: ['gameCount', 'isLifted'] });
  const playerHint = listSuspendedPlayerIds(teamSanctions).includes(playerId)
    ? 'Already suspended. Two sanctions count down together, so edit the first to make it longer.'
    : `From the roster of ${team.name}`;
  const removal = params && {
    label: 'Delete sanction',
    confirmation: {
      title: 'Delete this sanction?',
      message: `It leaves the ${terms.team}'s history. To end it early and keep the record, lift it instead.`,
      confirmLabel: 'Delete',
    },
    sendRequest: () => sendMutation(sanctionsApi.deleteSanction, { params }),
  };

  return (
    <RemovableFormBody form={form} submitLabel="Save sanction" removal={gameId === null ? removal : undefined}>
      {sanction ? (
        <ListRow
          leading={<Avatar person={sanction.player} size={44} />}
          title={sanction.player.name}
          subtitle={team.name}
        />
      ) : (
        <SelectField
          label={capitalizeText(terms.player)}
          options={players.map((player) => ({
            value: player.id,
            label: player.name,
            subtitle: player.number === null ? null : `#${player.number}`,
            leading: <Avatar person={player} size={32} />,
          }))}
          value={playerId}
          onChange={setPlayerId}
          hint={playerHint}
          error={error}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint={`Everyone sees it on the ${terms.team}'s page.`}
      />
      <SeparatedRows>
        <StepperField
          control={control}
          name="gameCount"
          label={`${capitalizeText(unit.games)} suspended`}
          minimum={1}
          maximum={MAX_SANCTION_GAMES}
        />
        {sanction && (
          <SwitchField
            control={control}
            name="isLifted"
            title="Lift sanction"
            subtitle="It ends now and stays in the history."
          />
        )}
        {gameId !== null && (
          <ListRow
            title={`Sent off against ${sanction?.opponentName}`}
            subtitle="If the card is a mistake, correct it there and the sanction goes too."
            // Replaces this form, because correcting the card deletes its sanction.
            onPress={() => router.replace(getGamePath(gameId))}
          />
        )}
      </SeparatedRows>
      <Notice
        message={describeSanctionEffect({ gameCount, isLifted, laterGameCount: sanction?.laterGameCount ?? 0 }, unit)}
      />
    </RemovableFormBody>
  );
}
