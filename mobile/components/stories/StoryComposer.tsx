import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { storiesApi } from '@homestand/domain/api/stories';
import { MAX_CAPTION_LENGTH } from '@homestand/domain/stories/story';
import { FormBody } from '@/components/forms/FormBody';
import { ImageField } from '@/components/forms/ImageField';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/ui/Icon';
import { layout, RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { IMAGE_FIELD_SHAPE } from '@/hooks/useSaveImage';
import { usePostStory, useStoryFeed } from '@/hooks/useStories';
import { getImageFile } from '@/services/imagePicker';
import { navigateBack } from '@/services/navigation';
import { createUuid } from '@/services/uuid';

/** The height of everything on the screen but the preview. */
const CONTROLS_HEIGHT = 400;
const MIN_PREVIEW_HEIGHT = 180;

const formSchema = storiesApi.createStory.body.extend({
  file: IMAGE_FIELD_SHAPE.file.pipe(z.string('Take a picture, or choose one from your library.')),
});

function Preview({ uri }: { uri: string | null }): ReactNode {
  const height = Math.max(MIN_PREVIEW_HEIGHT, useWindowDimensions().height - CONTROLS_HEIGHT);
  return (
    <View style={[layout.center, useStyles().preview, { height }]}>
      {uri === null ? (
        <Icon name="image-outline" size={40} color="tertiary" />
      ) : (
        <Image
          source={uri}
          accessibilityLabel="Your picture"
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function StoryComposer({ leagueId }: { leagueId: string }): ReactNode {
  const [id] = useState(createUuid);
  const feed = useStoryFeed(leagueId).data;
  const postStory = usePostStory(leagueId);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { file: null, caption: '' },
    async onSubmit({ file, caption }) {
      await postStory(getImageFile(file, 'photo'), { id, caption });
      navigateBack();
    },
  });
  return (
    <FormBody form={form} submitLabel="Post story">
      <ImageField
        control={form.control}
        name="file"
        kind="photo"
        label="Picture"
        hint={feed && `${feed.isPrivate ? 'Only this group' : 'Anyone on Homestand'} can see it, for 24 hours.`}
        renderPreview={(uri) => <Preview uri={uri} />}
      />
      <TextField control={form.control} name="caption" label="Caption (optional)" maxLength={MAX_CAPTION_LENGTH} />
    </FormBody>
  );
}

const useStyles = createStyleHook((colors) => ({
  preview: { aspectRatio: 9 / 16, borderRadius: RADII.card, backgroundColor: colors.card, overflow: 'hidden' },
}));
