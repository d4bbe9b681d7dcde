import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import type { Story } from '@homestand/domain/stories/story';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, TOUCH_TARGET } from '@/constants/theme';
import { useStoryLike } from '@/hooks/useStories';

export function LikeButton({ story }: { story: Story }): ReactNode {
  const { isLiked, likeCount, toggleLike } = useStoryLike(story);
  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      onPress={() => void toggleLike()}
      style={[layout.tightRow, styles.button]}
    >
      {likeCount > 0 && <Text variant="rowStrong">{likeCount}</Text>}
      <Icon name={isLiked ? 'heart' : 'heart-outline'} size={30} color={isLiked ? 'red' : 'white'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'flex-end' },
});
