import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { competitorsApi } from '@homestand/domain/api/competitors';
import { newPlayerSchema, playerPhotoApi, rostersApi } from '@homestand/domain/api/rosters';
import { teamsApi } from '@homestand/domain/api/teams';
import { divisionIdsSchema } from '@homestand/domain/competitors/competitor';
import { describeNumberConflict } from '@homestand/domain/teams/rosterPreview';
import type { Player } from '@homestand/domain/teams/team';
import { DivisionsField } from '@/components/competitors/DivisionsField';
import { EditedItemBoundary } from '@/components/forms/EditedItemBoundary';
import { ImageField } from '@/components/forms/ImageField';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { NumberField, TextField } from '@/components/forms/TextField';
import { Avatar } from '@/components/ui/Avatar';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { IMAGE_FIELD_SHAPE, useSaveImage } from '@/hooks/useSaveImage';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import type { TeamEditorProps } from './TeamEditorScreen';

const playerFormSchema = newPlayerSchema.extend({ ...IMAGE_FIELD_SHAPE, divisionIds: divisionIdsSchema });

/** Edits `player`, or adds a new one. */
export function PlayerForm({
  team,
  players,
  terms,
  competitors,
  player,
}: TeamEditorProps & { player?: Player }): ReactNode {
  // Set once a new player is created, so that retrying a failed photo upload does not add a second one.
  const [playerId, setPlayerId] = useState(player?.id);
  const storedPhotoUrl = player?.photoUrl ?? null;
  const savePhoto = useSaveImage(playerPhotoApi, storedPhotoUrl);
  const form = useApiForm({
    schema: playerFormSchema,
    defaultValues: {
      name: player?.name ?? '',
      number: player?.number ?? null,
      file: storedPhotoUrl,
      divisionIds: competitors?.find(({ id }) => id === player?.id)?.divisionIds ?? [],
    },
    isEditing: player !== undefined,
    async onSubmit({ file, divisionIds, ...body }) {
      const { id } = playerId
        ? await sendMutation(rostersApi.updatePlayer, { params: { playerId }, body })
        : await sendMutation(teamsApi.createPlayer, { params: { teamId: team.id }, body });
      setPlayerId(id);
      if (competitors)
        await sendMutation(competitorsApi.setDivisions, { params: { playerId: id }, body: { divisionIds } });
      await savePhoto({ playerId: id }, file);
      navigateBack();
    },
  });
  const [name, number] = useWatch({ control: form.control, name: ['name', 'number'] });

  const divisions = useField(form.control, 'divisionIds');
  const removal = player && {
    label: 'Remove from roster',
    confirmation: {
      title: `Remove ${player.name}?`,
      message:
        'They leave the roster and their photo is deleted. Their statistics stay, and adding the same name brings them back.',
      confirmLabel: 'Remove',
    },
    sendRequest: () => sendMutation(rostersApi.removePlayer, { params: { playerId: player.id } }),
  };

  return (
    <RemovableFormBody form={form} removal={removal} submitLabel={player ? 'Save changes' : `Save ${terms.player}`}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!player}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={competitors ? 'done' : 'next'}
        onSubmitEditing={competitors ? undefined : () => form.setFocus('number')}
      />
      {competitors ? (
        <DivisionsField leagueId={team.leagueId} {...divisions} />
      ) : (
        <NumberField
          control={form.control}
          name="number"
          label="Number"
          maxLength={3}
          hint={
            describeNumberConflict(
              number,
              players.filter(({ id }) => id !== playerId),
            ) ?? 'Optional'
          }
        />
      )}
      <ImageField
        control={form.control}
        name="file"
        label="Photo"
        hint="Anyone can see it. Ask first, and ask a parent for a child."
        kind={playerPhotoApi.kind}
        renderPreview={(photoUrl) => <Avatar person={{ name, photoUrl }} size={80} />}
      />
    </RemovableFormBody>
  );
}

export function ExistingPlayerForm({ playerId, ...editor }: TeamEditorProps & { playerId: string }): ReactNode {
  const message = `They were removed, or moved to another ${editor.terms.team}.`;
  return (
    <EditedItemBoundary
      items={editor.players}
      itemId={playerId}
      notFound={{ icon: 'person-outline', title: 'Not on the roster', message }}
    >
      {(player) => <PlayerForm {...editor} player={player} />}
    </EditedItemBoundary>
  );
}
