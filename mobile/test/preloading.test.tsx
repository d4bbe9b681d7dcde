import { act, renderHook } from '@testing-library/react-native';
import { ScreenActivityContext } from '@/contexts/screenActivity';
import { useMountedTabs } from '@/hooks/useMountedTabs';
import { usePreloadedItems } from '@/hooks/usePreloadedItems';
import { PAUSE_DURATION_MS, pauseBackgroundWork, useBackgroundTask } from '@/store/backgroundWork';
import { usePreferences } from '@/store/preferences';

jest.useFakeTimers();

const ITEMS = Array.from({ length: 40 }, (_value, index) => index);

/** Advances in short steps, because React commits only when an act() ends. */
async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 5) await act(() => jest.advanceTimersByTimeAsync(5));
}

function renderItems(initialActivity) {
  let activity = initialActivity;
  const itemCounts = new Set();
  const { result, rerender } = renderHook(
    () => {
      const items = usePreloadedItems(ITEMS);
      itemCounts.add(items.length);
      return items;
    },
    { wrapper: ({ children }) => <ScreenActivityContext value={activity}>{children}</ScreenActivityContext> },
  );
  function setActivity(nextActivity) {
    activity = nextActivity;
    rerender();
  }
  return { result, itemCounts, setActivity };
}

describe('usePreloadedItems', () => {
  test.each(['active', 'inactive'])('returns every item at once on an %s screen', (activity) => {
    expect(renderItems(activity).result.current).toBe(ITEMS);
  });

  test('adds items in steps on a preloading tab, and none during a pause', async () => {
    const { result, itemCounts } = renderItems('preloading');
    act(pauseBackgroundWork);
    await advanceTime(PAUSE_DURATION_MS - 10);
    expect(result.current).toEqual([0]);

    await advanceTime(500);
    expect([...itemCounts]).toEqual([1, 2, 4, 7, 11, 16, 40]);
    expect(result.current).toBe(ITEMS);
  });

  test('returns every item once the tab has been opened, also after it is hidden again', () => {
    const { result, setActivity } = renderItems('preloading');
    setActivity('active');
    expect(result.current).toBe(ITEMS);
    setActivity('inactive');
    expect(result.current).toBe(ITEMS);
  });
});

describe('useMountedTabs', () => {
  function renderTabs(isTaskRunning) {
    usePreferences.setState({ leagueId: 'league' });
    const useTabs = (isRunning) => {
      useBackgroundTask(isRunning);
      return useMountedTabs('games');
    };
    return renderHook(useTabs, { initialProps: isTaskRunning });
  }

  test('mounts no tab during a pause, and all of them afterwards', async () => {
    const { result } = renderTabs(false);
    act(pauseBackgroundWork);
    await advanceTime(PAUSE_DURATION_MS);
    expect(result.current).toEqual(['games']);

    await advanceTime(1_000);
    expect(result.current).toEqual(['games', 'standings', 'following', 'teams', 'content']);
  });

  test('mounts no tab while a list is still adding items', async () => {
    const { result, rerender } = renderTabs(true);
    await advanceTime(1_000);
    expect(result.current).toEqual(['games']);

    rerender(false);
    await advanceTime(1_000);
    expect(result.current).toHaveLength(5);
  });
});
