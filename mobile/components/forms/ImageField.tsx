import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import type { ImageKind } from '@homestand/domain/images/image';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook, useColors } from '@/contexts/theme';
import { CAMERA_DENIED_MESSAGE, useImagePicker } from '@/hooks/useImagePicker';
import { Field, type FieldProps } from './Field';
import type { ControlProps } from './TextField';

interface ImageFieldProps<Values extends FieldValues, Output>
  extends ControlProps<Values, Output>, Omit<FieldProps, 'error'> {
  kind: ImageKind;
  /** Draws the image as it will appear. Pass the URL through resolveImageUrl, as Crest and Avatar do. */
  renderPreview: (url: string | null) => ReactNode;
}

/** Picks an image from the library or the camera. useSaveImage stores it when the form is submitted. */
export function ImageField<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  renderPreview,
  ...field
}: ImageFieldProps<Values, Output>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const { openPicker, isPending, isCameraDenied, errorMessage } = useImagePicker(kind, onChange);
  const error = errorMessage ?? fieldState.error?.message;
  return (
    <Field {...field} error={error}>
      <View role="group" aria-label={field.label} style={[layout.center, styles.box, Boolean(error) && styles.invalid]}>
        {renderPreview(value)}
        <View style={[layout.row, styles.sources]}>
          <Chip icon="images-outline" label="Library" onPress={() => openPicker('library')} />
          <Chip icon="camera-outline" label="Camera" onPress={() => openPicker('camera')} />
        </View>
        {isPending && (
          <ActivityIndicator aria-label="Preparing the picture" color={colors.secondary} style={styles.progress} />
        )}
        {value !== null && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="secondary"
            label={`Remove ${field.label.toLowerCase()}`}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        )}
      </View>
      {isCameraDenied && <Notice tone="warning" message={CAMERA_DENIED_MESSAGE} />}
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    gap: SPACING.tight,
    padding: SPACING.gutter,
    paddingBottom: SPACING.inner,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.card,
  },
  invalid: { borderColor: colors.red },
  sources: { flexWrap: 'wrap', justifyContent: 'center' },
  progress: { position: 'absolute', top: SPACING.gutter, left: SPACING.gutter },
  removeButton: { position: 'absolute', top: 0, right: 0, borderRadius: RADII.card, backgroundColor: colors.page },
}));
