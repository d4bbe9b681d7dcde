import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useDeletion } from '@/hooks/useDeletion';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { ListItemPanel } from './ListItemPanel';
import type { SetupFormProps } from './setupSteps';

function createDivisionDraft(index: number): { name: string; category: string } {
  return { name: `Division ${index + 1}`, category: '' };
}

export function DivisionsForm({ league, onContinue }: SetupFormProps): ReactNode {
  const form = useApiForm({
    schema: leagueSetupApi.saveDivisions.body,
    defaultValues: { divisions: league.divisions.length > 0 ? league.divisions : [createDivisionDraft(0)] },
    isEditing: true,
    async onSubmit(body) {
      // The response has the new ids, which a return to this step needs.
      form.reset(await sendMutation(leagueSetupApi.saveDivisions, { params: { leagueId: league.id }, body }));
      (onContinue ?? navigateBack)();
    },
  });
  const { control } = form;
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'divisions', keyName: 'key' });
  const deletion = useDeletion(league, 'division', (deletedId) => {
    const divisions = form.getValues('divisions').filter(({ id }) => id !== deletedId);
    form.reset({ divisions }, { keepDefaultValues: form.hasUnsavedChanges });
  });

  return (
    <FormBody form={form} submitLabel={onContinue ? 'Continue' : 'Save divisions'}>
      <View style={layout.stack}>
        <Text color="secondary">
          {getSportRules(league.sport).hasCompetitors
            ? 'A division is a weight, belt or age class, with its own records.'
            : 'Each division has its own table.'}{' '}
          A category, such as Women or U17, groups divisions.
        </Text>
        {fields.map(({ key, id, name }, index) => (
          <ListItemPanel
            key={key}
            title={`Division ${index + 1}`}
            onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
            onDelete={() => (id ? deletion.mutate({ id, name }) : remove(index))}
          >
            <AdaptiveColumns weights={[1.6, 1]}>
              <TextField
                control={control}
                name={`divisions.${index}.name`}
                label="Name"
                autoCapitalize="words"
                selectTextOnFocus
              />
              <TextField
                control={control}
                name={`divisions.${index}.category`}
                label="Category"
                placeholder="Optional"
                autoCapitalize="words"
              />
            </AdaptiveColumns>
          </ListItemPanel>
        ))}
        <Button
          variant="outlined"
          icon="add"
          label="Add a division"
          onPress={() => append(createDivisionDraft(fields.length))}
        />
      </View>
    </FormBody>
  );
}
