import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useDeletion } from '@/hooks/useDeletion';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { ListItemPanel } from './ListItemPanel';
import type { SetupFormProps } from './setupSteps';

const BLANK_VENUE = { name: '', note: '' };

export function VenuesForm({ league, onContinue }: SetupFormProps): ReactNode {
  const form = useApiForm({
    schema: leagueSetupApi.saveVenues.body,
    defaultValues: { venues: league.venues.length > 0 ? league.venues : [BLANK_VENUE] },
    isEditing: true,
    async onSubmit(body) {
      form.reset(await sendMutation(leagueSetupApi.saveVenues, { params: { leagueId: league.id }, body }));
      (onContinue ?? navigateBack)();
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'venues', keyName: 'key' });
  const deletion = useDeletion(league, 'venue', (deletedId) => {
    const venues = form.getValues('venues').filter(({ id }) => id !== deletedId);
    form.reset({ venues }, { keepDefaultValues: form.hasUnsavedChanges });
  });

  function submitFilledVenues(): void {
    remove(form.getValues('venues').flatMap(({ id, name, note }, index) => (id || name || note ? [] : index)));
    form.submit();
  }

  return (
    <FormBody form={{ ...form, submit: submitFilledVenues }} submitLabel={onContinue ? 'Continue' : 'Save venues'}>
      <View style={layout.stack}>
        <Text color="secondary">
          List each {getSportRules(league.sport).terms.playingArea} on its own, so the schedule can use them at the same
          time.
          {onContinue && ' You can also continue without any.'}
        </Text>
        {fields.map(({ key, id, name }, index) => (
          <ListItemPanel
            key={key}
            title={`Venue ${index + 1}`}
            onDelete={() => (id ? deletion.mutate({ id, name }) : remove(index))}
          >
            <TextField
              control={control}
              name={`venues.${index}.name`}
              label="Name"
              placeholder="Mill Park 1"
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name={`venues.${index}.note`}
              label="Note for visitors"
              placeholder="Parking, entrance, footwear"
              multiline
              submitBehavior="blurAndSubmit"
              style={styles.note}
            />
          </ListItemPanel>
        ))}
        <Button variant="outlined" icon="add" label="Add a venue" onPress={() => append(BLANK_VENUE)} />
      </View>
    </FormBody>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 78 } });
