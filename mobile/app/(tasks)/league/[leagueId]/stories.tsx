import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { sportSchema } from '@homestand/domain/sports/sport';
import { StoryViewer } from '@/components/stories/StoryViewer';

export default function StoriesRoute(): ReactNode {
  const { leagueId, sport, storyId } = useLocalSearchParams<{ leagueId: string; sport?: string; storyId?: string }>();
  return <StoryViewer leagueId={leagueId} location={{ sport: sportSchema.safeParse(sport).data, storyId }} />;
}
