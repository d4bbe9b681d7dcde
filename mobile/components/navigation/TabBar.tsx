import { BlurView } from 'expo-blur';
import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnreadAlertsDot } from '@/components/alerts/UnreadAlertsDot';
import { Icon } from '@/components/ui/Icon';
import { memoizePressable } from '@/components/ui/memoizePressable';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HAIRLINE, layout, TAB_BAR_HEIGHT } from '@/constants/theme';
import { createStyleHook, useThemeName } from '@/contexts/theme';
import { emitTabReselection } from '@/hooks/useTabReselection';
import { navigateToTab } from '@/services/navigation';
import { pauseBackgroundWork } from '@/store/backgroundWork';
import { usePreferences } from '@/store/preferences';
import { setPendingTabName, useIsTabBarHidden, usePendingTabName } from '@/store/tabBar';

const TABS = [
  { name: 'games', label: 'Games', icon: 'calendar' },
  { name: 'following', label: 'Following', icon: 'star' },
  { name: 'standings', label: 'Standings', icon: 'podium' },
  { name: 'teams', label: 'Teams', icon: 'shirt' },
  { name: 'content', label: 'Content', icon: 'newspaper' },
] as const;

/** Without a chosen league, Games redirects to the welcome screen, and so would the league's other tabs. */
const LEAGUELESS_TABS = [{ name: 'games', label: 'Home', icon: 'home' }, TABS[1]] as const;

const TabButton = memoizePressable(function TabButton({
  tab: { name, label, icon },
  isSelected,
  onPress,
}: {
  tab: (typeof TABS | typeof LEAGUELESS_TABS)[number];
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'tertiary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={[layout.center, styles.tab]}>
      {/* Both icons stay mounted, because a change of opacity costs less than a change of glyph. */}
      <View>
        <View style={isSelected && styles.transparent}>
          <Icon name={`${icon}-outline`} color="tertiary" />
        </View>
        <View style={[StyleSheet.absoluteFill, !isSelected && styles.transparent]}>
          <Icon name={icon} />
        </View>
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {name === 'following' && <UnreadAlertsDot />}
    </Touchable>
  );
});

/** Leaves the touch to its button. */
function handleTouchStart(): boolean {
  pauseBackgroundWork();
  return false;
}

/** Drawn over the stack, so that it stays on the screens of the (browse) group as well as on the tabs. */
export function TabBar(): ReactNode {
  const styles = useStyles();
  const themeName = useThemeName();
  const insets = useSafeAreaInsets();
  const tabs = usePreferences(({ leagueId }) => (leagueId === null ? LEAGUELESS_TABS : TABS));
  const isHidden = useIsTabBarHidden();
  const [group, routeName] = useSegments() as string[];
  const [focusedName, setFocusedName] = useState<string>(TABS[0].name);
  const selectedName = usePendingTabName() ?? focusedName;
  if (group === '(tabs)' && routeName && routeName !== focusedName) setFocusedName(routeName);
  if (isHidden || (group !== '(tabs)' && group !== '(browse)')) return null;

  function selectTab(name: string): void {
    if (group !== '(tabs)') navigateToTab(`/${name}`);
    else if (name === selectedName) emitTabReselection(name);
    else setPendingTabName(name);
  }

  return (
    <BlurView tint={themeName} intensity={60} style={styles.blur}>
      <View
        role="tablist"
        aria-label="Main"
        onStartShouldSetResponderCapture={handleTouchStart}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </BlurView>
  );
}

const useStyles = createStyleHook((colors) => ({
  blur: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: HAIRLINE,
    borderColor: colors.separator,
    backgroundColor: colors.tabBarTint,
  },
  tab: { flex: 1, maxWidth: 140, height: TAB_BAR_HEIGHT, gap: 2 },
  transparent: { opacity: 0 },
}));
