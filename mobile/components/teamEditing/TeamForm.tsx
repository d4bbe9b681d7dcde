import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { teamIdentitySchema, teamLogoApi, teamsApi } from '@homestand/domain/api/teams';
import { capitalizeText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { FormBody } from '@/components/forms/FormBody';
import { ImageField } from '@/components/forms/ImageField';
import { TextField } from '@/components/forms/TextField';
import { Crest } from '@/components/teams/Crest';
import { useApiForm } from '@/hooks/useApiForm';
import { IMAGE_FIELD_SHAPE, useSaveImage } from '@/hooks/useSaveImage';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { ColorField } from './ColorField';

const teamFormSchema = teamIdentitySchema.extend(IMAGE_FIELD_SHAPE);

export function TeamForm({ team }: { team: TeamDetail }): ReactNode {
  const { terms } = getSportRules(team.league.sport);
  const params = { teamId: team.id };
  const saveLogo = useSaveImage(teamLogoApi, team.logoUrl);
  const form = useApiForm({
    schema: teamFormSchema,
    defaultValues: { name: team.name, color: team.color, file: team.logoUrl },
    isEditing: true,
    async onSubmit({ file, ...body }) {
      await sendMutation(teamsApi.updateTeam, { params, body });
      await saveLogo(params, file);
      showToast(`${capitalizeText(terms.team)} saved`);
      navigateBack();
    },
  });
  const [name, color] = useWatch({ control: form.control, name: ['name', 'color'] });

  return (
    <FormBody form={form} submitLabel={`Save ${terms.team}`}>
      <ImageField
        control={form.control}
        name="file"
        label="Logo"
        kind={teamLogoApi.kind}
        renderPreview={(logoUrl) => <Crest owner={{ id: team.id, name, color, logoUrl }} size={80} />}
      />
      <TextField
        control={form.control}
        name="name"
        label={`${capitalizeText(terms.team)} name`}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ColorField value={color} onChange={(value) => form.setValue('color', value, { shouldDirty: true })} />
    </FormBody>
  );
}
