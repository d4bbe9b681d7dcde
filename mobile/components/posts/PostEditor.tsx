import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { leaguePostFieldsSchema, platformPostImageApi, postImageApi } from '@homestand/domain/api/posts';
import type { Post } from '@homestand/domain/content/post';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { parseYouTubeLink } from '@homestand/domain/videos/youtubeLinks';
import { buildWatchUrl } from '@homestand/domain/videos/youtubeUrls';
import { ImageField } from '@/components/forms/ImageField';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { InlineVideo } from '@/components/videos/InlineVideo';
import { useApiForm } from '@/hooks/useApiForm';
import { useEditedPost } from '@/hooks/usePosts';
import { IMAGE_FIELD_SHAPE, useSaveImage } from '@/hooks/useSaveImage';
import { navigateBack } from '@/services/navigation';
import { deletePost, savePost, type PostEditorParams } from '@/services/posts';
import { PostImage } from './PostImage';

const formSchema = leaguePostFieldsSchema.extend(IMAGE_FIELD_SHAPE);

interface PostEditorProps extends PostEditorParams {
  /** Null for a platform-wide post. */
  league: LeagueDetail | null;
}

function PostForm({ league, post, source }: PostEditorProps & { post?: Post }): ReactNode {
  // Set once a new post is created, so that retrying a failed upload does not publish it twice.
  const [postId, setPostId] = useState(post?.id);
  const storedImageUrl = post?.imageUrl ?? null;
  const saveImage = useSaveImage<string>(league ? postImageApi : platformPostImageApi, storedImageUrl);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      title: post?.title ?? '',
      body: post?.body ?? '',
      videoUrl: post?.video ? buildWatchUrl(post.video) : '',
      pinned: post?.pinned ?? false,
      file: storedImageUrl,
    },
    isEditing: post !== undefined,
    async onSubmit({ file, videoUrl, ...fields }) {
      const { id, leagueId } = await savePost(league?.id ?? null, postId, {
        ...fields,
        videoUrl: videoUrl && buildWatchUrl(videoUrl),
      });
      setPostId(id);
      await saveImage({ leagueId, postId: id }, file);
      navigateBack();
    },
  });
  const { control } = form;
  const { link } = parseYouTubeLink(useWatch({ control, name: 'videoUrl' }) ?? '');
  const otherPinnedPost = league?.pinnedNewsId === postId ? null : league?.pinnedPost;
  const removal = post && {
    label: 'Delete post',
    confirmation: {
      title: 'Delete this post?',
      message: `“${post.title}” is deleted for everyone.`,
      confirmLabel: 'Delete',
    },
    sendRequest: () => deletePost(post),
    onRemoved: source === 'reader' ? () => router.dismiss(2) : undefined,
  };

  return (
    <RemovableFormBody form={form} submitLabel={postId ? 'Save changes' : 'Publish'} removal={removal}>
      <TextField
        control={control}
        name="title"
        label="Title"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField control={control} name="body" label="Text" multiline style={{ minHeight: 180 }} />
      <ImageField
        control={control}
        name="file"
        label="Picture"
        hint="Optional"
        kind={postImageApi.kind}
        renderPreview={(url) => url !== null && <PostImage url={url} maxHeight={200} />}
      />
      <TextField
        control={control}
        name="videoUrl"
        label="YouTube link"
        hint="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {link && <InlineVideo key={link.videoId} source={link} title="Video" />}
      {league && (
        <SwitchField
          control={control}
          name="pinned"
          title="Pin to the top of Teams"
          subtitle={otherPinnedPost ? `Takes the place of “${otherPinnedPost.title}”.` : 'Each reader can hide it.'}
        />
      )}
    </RemovableFormBody>
  );
}

function ExistingPostForm(props: PostEditorProps & { postId: string }): ReactNode {
  return (
    <QueryBoundary query={useEditedPost(props.league?.id ?? null, props.postId)} notFound={{ title: 'Post not found' }}>
      {(post) => <PostForm {...props} post={post} />}
    </QueryBoundary>
  );
}

export function PostEditor({ postId, ...props }: PostEditorProps): ReactNode {
  return postId ? <ExistingPostForm {...props} postId={postId} /> : <PostForm {...props} />;
}
