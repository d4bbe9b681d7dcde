import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { EndpointInput } from '@homestand/domain/api/endpoint';
import { ApiError } from '@homestand/domain/api/errors';
import { videosApi } from '@homestand/domain/api/videos';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { getVideoLabels, VIDEO_KIND_LABELS, VIDEO_KINDS, type Video } from '@homestand/domain/videos/video';
import { formatVideoTime } from '@homestand/domain/videos/videoTime';
import { parseYouTubeLink, type YouTubeLink } from '@homestand/domain/videos/youtubeLinks';
import { buildWatchUrl } from '@homestand/domain/videos/youtubeUrls';
import { Field } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showErrorToast, showToast } from '@/services/toasts';
import { InlineVideo } from './InlineVideo';

const KIND_OPTIONS = VIDEO_KINDS.map((value) => ({ value, label: VIDEO_KIND_LABELS[value] }));

function getLinkHint(link: YouTubeLink | undefined, video: Video | undefined): string {
  if (!link) return 'In YouTube, tap Share and then Copy link.';
  const hasMarks = video && (video.periodStartSeconds.length > 0 || Object.keys(video.eventSeconds).length > 0);
  const warning =
    hasMarks && link.videoId !== video.videoId ? ' Saving a different video clears the times you marked.' : '';
  return `Starts at ${formatVideoTime(link.startSeconds)}.${warning}`;
}

/** Adds a video to the game, or edits `video`. */
export function VideoForm({ game, video }: { game: GameDetail; video?: Video }): ReactNode {
  function saveVideo(body: EndpointInput<typeof videosApi.addVideo>['body']): Promise<Video> {
    if (!video) return sendMutation(videosApi.addVideo, { params: { gameId: game.id }, body });
    return sendMutation(videosApi.updateVideo, { params: { gameId: game.id, gameVideoId: video.id }, body });
  }

  const form = useApiForm({
    schema: videosApi.addVideo.body,
    defaultValues: { url: video ? buildWatchUrl(video) : '', title: video?.title ?? '', kind: video?.kind },
    isEditing: video !== undefined,
    async onSubmit({ url, ...fields }) {
      if (game.videos.some((other) => other.id !== video?.id && buildWatchUrl(other) === buildWatchUrl(url))) {
        // The API treats a repeated link as a retry, and would overwrite that video's kind and title.
        const message = 'That video has already been added.';
        throw new ApiError(409, { code: 'duplicate', message, fieldErrors: { url: message } });
      }
      await saveVideo({ ...fields, url: buildWatchUrl(url), kind: fields.kind ?? url.kind });
      showToast(video ? 'Video saved' : 'Video added');
      navigateBack();
    },
  });
  const { control } = form;
  const [url, title = ''] = useWatch({ control, name: ['url', 'title'] });
  const { value: chosenKind, onChange: chooseKind } = useField(control, 'kind');
  const { link } = parseYouTubeLink(url);
  const kind = chosenKind ?? link?.kind ?? 'fullGame';

  /** A pasted link is checked at once; a typed one is not, until it has been refused. */
  function changeUrl(text: string, isPasted = text.length > url.length + 1): void {
    form.setValue('url', text, { shouldDirty: true, shouldValidate: isPasted || form.getFieldState('url').invalid });
  }

  async function pasteUrl(): Promise<void> {
    // iOS also returns an empty string when the user denies the paste permission.
    const text = (await Clipboard.getStringAsync()).trim();
    if (text) changeUrl(text, true);
    else form.setError('url', { message: 'Nothing to paste. In YouTube, tap Share and then Copy link.' });
  }

  return (
    <FormBody form={form} submitLabel={video ? 'Save' : 'Add video'}>
      <View style={layout.stack}>
        <TextField
          control={control}
          name="url"
          label="YouTube link"
          hint={getLinkHint(link, video)}
          placeholder="https://youtu.be/…"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={(text) => changeUrl(text)}
        />
        {link ? (
          <InlineVideo
            key={buildWatchUrl(link)}
            game={game}
            source={link}
            {...getVideoLabels({ kind, title: title.trim() })}
          />
        ) : (
          <Button
            variant="outlined"
            icon="clipboard-outline"
            label="Paste link"
            onPress={() => void pasteUrl().catch(showErrorToast)}
          />
        )}
      </View>
      <Field label="Kind">
        <PillSwitch label="Kind" options={KIND_OPTIONS} value={kind} onChange={chooseKind} />
      </Field>
      <TextField control={control} name="title" label="Title (optional)" placeholder={VIDEO_KIND_LABELS[kind]} />
    </FormBody>
  );
}
