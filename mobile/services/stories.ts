import { Image } from 'expo-image';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { storiesApi } from '@homestand/domain/api/stories';
import type { Sport } from '@homestand/domain/sports/sport';
import { isExpired, omitExpiredStories, type StoryFeed } from '@homestand/domain/stories/story';
import { requireProfile } from '@/store/accountSheet';
import { useSeenStories } from '@/store/seenStories';
import { getServerNowMs } from '@/store/serverTime';
import { useToken } from '@/store/session';
import { queryClient, refreshQueries } from './queryClient';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

export interface StoryLocation {
  /** Default: the league's. */
  sport?: Sport;
  /** Default: the first unseen story. */
  storyId?: string;
}

export function openStories(leagueId: string, location: StoryLocation): void {
  router.push({ pathname: `/league/${leagueId}/stories`, params: { ...location } });
}

export async function openStoryComposer(leagueId: string): Promise<void> {
  if (await requireProfile('posting')) router.push(`/league/${leagueId}/new-story`);
}

/** Replaces every cached feed for which updateFeed returns a new object. Returns whether any did. */
export function updateStoryFeeds(updateFeed: (feed: StoryFeed) => StoryFeed): boolean {
  let hasChanged = false;
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [storiesApi.listStories.path] })) {
    const { data, dataUpdatedAt } = query.state;
    const updatedFeed = data && updateFeed(data as StoryFeed);
    if (updatedFeed === data) continue;
    queryClient.setQueryData(query.queryKey, updatedFeed, { updatedAt: dataUpdatedAt });
    query.invalidate();
    hasChanged = true;
  }
  return hasChanged;
}

function evictExpiredStories(): void {
  const nowMs = getServerNowMs();
  if (updateStoryFeeds((feed) => omitExpiredStories(feed, nowMs))) void Image.clearMemoryCache();
  const { stories } = useSeenStories.getState();
  const currentStories = stories.filter((story) => !isExpired(story, nowMs));
  if (currentStories.length < stories.length) useSeenStories.setState({ stories: currentStories });
}

/** Removes expired stories from the caches without a request. Call it after the query cache is restored. */
export function watchStories(): (() => void)[] {
  evictExpiredStories();
  const timer = setInterval(evictExpiredStories, EXPIRY_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', evictExpiredStories);
  return [
    () => clearInterval(timer),
    () => subscription.remove(),
    // A guest's feed has neither the user's likes nor their blocks.
    useToken.subscribe(({ token }) => token !== null && void refreshQueries(storiesApi.listStories)),
  ];
}
