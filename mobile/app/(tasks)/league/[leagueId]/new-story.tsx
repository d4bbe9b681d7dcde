import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { StoryComposer } from '@/components/stories/StoryComposer';

export default function NewStoryRoute(): ReactNode {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return (
    <Screen avoidsKeyboard header={<Header title="New story" />}>
      <StoryComposer leagueId={leagueId} />
    </Screen>
  );
}
