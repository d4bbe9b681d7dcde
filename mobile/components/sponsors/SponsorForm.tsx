import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sponsorImageApi, sponsorInputSchema, sponsorsApi } from '@homestand/domain/api/sponsors';
import { SPONSOR_PLACEMENT_LABELS, SPONSOR_PLACEMENTS, type Sponsor } from '@homestand/domain/content/sponsor';
import { ChipsField } from '@/components/forms/ChipsField';
import { ImageField } from '@/components/forms/ImageField';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { TextField } from '@/components/forms/TextField';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { IMAGE_FIELD_SHAPE, useSaveImage } from '@/hooks/useSaveImage';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { SponsorArtwork } from './SponsorBanner';

const PLACEMENT_OPTIONS = SPONSOR_PLACEMENTS.map((value) => ({ value, label: SPONSOR_PLACEMENT_LABELS[value] }));

const formSchema = sponsorInputSchema.extend(IMAGE_FIELD_SHAPE);

/** Edits `sponsor`, or adds a new one. */
export function SponsorForm({ leagueId, sponsor }: { leagueId: string; sponsor: Sponsor | undefined }): ReactNode {
  // Set once a new sponsor is created, so that retrying a failed upload does not add a second one.
  const [sponsorId, setSponsorId] = useState(sponsor?.id);
  const storedImageUrl = sponsor?.imageUrl ?? null;
  const saveImage = useSaveImage(sponsorImageApi, storedImageUrl);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      name: sponsor?.name ?? '',
      linkUrl: sponsor?.linkUrl ?? '',
      placements: sponsor?.placements ?? [...SPONSOR_PLACEMENTS],
      file: storedImageUrl,
    },
    isEditing: sponsor !== undefined,
    async onSubmit({ file, ...body }) {
      const { id } = sponsorId
        ? await sendMutation(sponsorsApi.updateSponsor, { params: { leagueId, sponsorId }, body })
        : await sendMutation(sponsorsApi.createSponsor, { params: { leagueId }, body });
      setSponsorId(id);
      await saveImage({ leagueId, sponsorId: id }, file);
      navigateBack();
    },
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const { value: placements = [], onChange: setPlacements } = useField(control, 'placements');
  const removal = sponsor && {
    label: 'Delete sponsor',
    confirmation: {
      title: `Delete ${sponsor.name}?`,
      message: 'Their banner is deleted and leaves every screen.',
      confirmLabel: 'Delete',
    },
    sendRequest: () => sendMutation(sponsorsApi.deleteSponsor, { params: { leagueId, sponsorId: sponsor.id } }),
  };

  return (
    <RemovableFormBody form={form} submitLabel="Save sponsor" removal={removal}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ImageField
        control={control}
        name="file"
        label="Banner"
        hint="Best at four times as wide as it is high. Without one, the name is shown."
        kind={sponsorImageApi.kind}
        renderPreview={(imageUrl) => (
          <View style={styles.preview}>
            <SponsorArtwork name={name.trim() || "Your sponsor's name"} imageUrl={imageUrl} />
          </View>
        )}
      />
      <TextField
        control={control}
        name="linkUrl"
        label="Website"
        hint="Optional. A tap on the banner opens it."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipsField
        label="Show on"
        hint="Sponsors that share a screen get an equal share of its views."
        options={PLACEMENT_OPTIONS}
        value={placements}
        onChange={setPlacements}
      />
    </RemovableFormBody>
  );
}

const styles = StyleSheet.create({
  // The margin clears the field's remove button.
  preview: { alignSelf: 'stretch', marginTop: TOUCH_TARGET - SPACING.gutter },
});
