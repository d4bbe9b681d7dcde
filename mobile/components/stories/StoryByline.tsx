import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { formatStoryAge, type Story } from '@homestand/domain/stories/story';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useServerTime } from '@/store/serverTime';

/** The author over the story's age and `detail`, in white for a scrim. */
export function StoryByline({ story, detail }: { story: Story; detail: string }): ReactNode {
  const serverNowMs = useNowMs() + useServerTime((state) => state.offsetMs);
  const textProps = { color: 'white', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View style={layout.fill}>
      <Text variant="bodyStrong" {...textProps}>
        @{story.author.username}
      </Text>
      <Text variant="caption" {...textProps}>
        {joinDetails([formatStoryAge(story, serverNowMs), detail])}
      </Text>
    </View>
  );
}
