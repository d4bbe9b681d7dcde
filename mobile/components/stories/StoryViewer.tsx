import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Story, StoryFeed } from '@homestand/domain/stories/story';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { SPORT_OPTIONS } from '@/components/sports/sportOptions';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { isRefused, QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { COLORS_BY_THEME, layout, SPACING } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { ThemeContext } from '@/contexts/theme';
import { useStoryFeed } from '@/hooks/useStories';
import { useStoryPlaylist } from '@/hooks/useStoryPlaylist';
import { navigateBack } from '@/services/navigation';
import type { StoryLocation } from '@/services/stories';
import { requireSignIn } from '@/store/accountSheet';
import { useIsOffline } from '@/store/connectivity';
import { StoryPhoto } from './StoryPhoto';
import { StorySlide } from './StorySlide';

function SportStrip({ feed, onChange }: { feed: StoryFeed; onChange: (sport: Sport) => void }): ReactNode {
  const options = SPORT_OPTIONS.filter(
    ({ value: sport }) => sport === feed.sport || feed.latestStories.some((story) => story.sport === sport),
  );
  return options.length > 1 && <SelectorStrip label="Sport" options={options} value={feed.sport} onChange={onChange} />;
}

interface StoryPlayerProps {
  stories: Story[];
  initialStoryId: string | undefined;
  isCovered: boolean;
  onReport: (story: Story) => void;
  footer: ReactNode;
}

function StoryPlayer({ stories, initialStoryId, isCovered, onReport, footer }: StoryPlayerProps): ReactNode {
  const playlist = useStoryPlaylist(stories, initialStoryId, navigateBack);
  const [isPaused, setIsPaused] = useState(false);
  const { screenReader } = usePlatform();
  // A story would end before a screen reader reaches its caption.
  useEffect(() => void screenReader.isEnabled().then((isEnabled) => isEnabled && setIsPaused(true)), [screenReader]);
  if (!playlist) {
    return (
      <>
        <View style={[layout.fill, layout.center]}>
          <EmptyState
            icon="time-outline"
            title="No stories right now"
            message="Stories last 24 hours. Check back after the next game."
          />
        </View>
        <View style={layout.gutter}>{footer}</View>
      </>
    );
  }
  const { story, nextStory } = playlist;
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* Fills the memory cache, which a private image never enters. */}
        {nextStory?.groupId === null && <StoryPhoto story={nextStory} size="large" style={styles.preloadedPhoto} />}
        <StoryPhoto story={story} size="small" blurRadius={40} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      </View>
      <StorySlide
        key={story.id}
        playlist={playlist}
        isPaused={isPaused || isCovered}
        onPausedChange={setIsPaused}
        onReport={() => onReport(story)}
        footer={footer}
      />
    </>
  );
}

/** Plays one sport's stories, or a pickup group's, on a screen that is dark in both themes. */
export function StoryViewer({ leagueId, location }: { leagueId: string; location: StoryLocation }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [{ sport, storyId }, setLocation] = useState(location);
  const [report, setReport] = useState<{ story: Story; isOpen: boolean }>();
  const query = useStoryFeed(leagueId, sport);
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(navigateBack);

  async function openReport(story: Story): Promise<void> {
    if (await requireSignIn()) setReport({ story, isOpen: true });
  }

  return (
    <>
      <ThemeContext value="dark">
        {!isOffline && <StatusBar style="light" />}
        <GestureDetector gesture={swipeDown} touchAction="pan-x">
          <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
            {(!query.data?.stories.length || isRefused(query)) && (
              <IconButton
                icon="close"
                size={28}
                label="Close stories"
                onPress={navigateBack}
                style={styles.closeButton}
              />
            )}
            <QueryBoundary
              query={query}
              skeleton={
                <ActivityIndicator aria-label="Loading" color={COLORS_BY_THEME.dark.white} style={layout.fill} />
              }
            >
              {(feed) => (
                <StoryPlayer
                  key={feed.sport}
                  stories={feed.stories}
                  initialStoryId={storyId}
                  isCovered={report?.isOpen ?? false}
                  onReport={(story) => void openReport(story)}
                  footer={<SportStrip feed={feed} onChange={(newSport) => setLocation({ sport: newSport })} />}
                />
              )}
            </QueryBoundary>
          </View>
        </GestureDetector>
      </ThemeContext>
      {report && (
        <ReportSheet
          author={report.story.author}
          content={{ kind: 'story', id: report.story.id }}
          isOpen={report.isOpen}
          onClose={() => setReport({ ...report, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000', overflow: 'hidden' },
  // Dim enough for tertiary text over a white photo.
  backdrop: { opacity: 0.18 },
  preloadedPhoto: { flex: 1, opacity: 0 },
  closeButton: { alignSelf: 'flex-end', margin: SPACING.tight, marginTop: SPACING.gutter },
});
