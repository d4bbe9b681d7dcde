import { useIsFocused } from 'expo-router';
import type { BottomTabNavigatorProps } from 'expo-router/js-tabs';
import { TabActions } from 'expo-router/react-navigation';
import { memo, useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Screen as NativeScreen, ScreenContainer, screensEnabled } from 'react-native-screens';
import { getItemAt } from '@homestand/domain/common/collections';
import { layout } from '@/constants/theme';
import { createStyleHook, useColors } from '@/contexts/theme';
import { useMountedTabs } from '@/hooks/useMountedTabs';
import { TabNameContext } from '@/hooks/useTabReselection';
import { runAfterPaint } from '@/services/runAfterPaint';
import { setPendingTabName, usePendingTabName } from '@/store/tabBar';
import { ScreenActivityProvider } from './ScreenActivityProvider';

type TabScenesProps = Parameters<NonNullable<BottomTabNavigatorProps['layout']>>[0];

interface TabContentProps {
  descriptor: TabScenesProps['descriptors'][string];
  isFocused: boolean;
}

const TabContent = memo(function TabContent({ descriptor, isFocused }: TabContentProps): ReactNode {
  return (
    <ScreenActivityProvider isSelected={isFocused}>
      <TabNameContext value={descriptor.route.name}>{descriptor.render()}</TabNameContext>
    </ScreenActivityProvider>
  );
});

const TabScene = memo(function TabScene({
  descriptor,
  isFocused,
  isVisible,
  isMounted,
}: TabContentProps & { isVisible: boolean; isMounted: boolean }): ReactNode {
  const styles = useStyles();
  const { secondary } = useColors();
  const { navigation, route } = descriptor;
  // A native screen detaches its views while it is hidden.
  const Container = screensEnabled() ? NativeScreen : View;

  useEffect(() => {
    if (isVisible && !isFocused) return runAfterPaint(() => navigation.dispatch(TabActions.jumpTo(route.name)));
  }, [isVisible, isFocused, navigation, route.name]);

  return (
    <Container activityState={isVisible ? 2 : 0} style={[styles.scene, !isVisible && styles.hidden]}>
      <View aria-hidden={!isVisible} collapsable={false} style={styles.content}>
        {isMounted ? (
          <TabContent descriptor={descriptor} isFocused={isFocused} />
        ) : (
          // Mounted while hidden too, so that a tap creates no view.
          <ActivityIndicator animating={isVisible} aria-label="Loading" color={secondary} style={layout.fill} />
        )}
      </View>
    </Container>
  );
});

/** Shows a pressed tab at once, and navigates to it after that frame, since a navigation renders every navigator. */
export function TabScenes({ state, descriptors }: TabScenesProps): ReactNode {
  const focusedName = getItemAt(state.routes, state.index).name;
  const pendingName = usePendingTabName();
  const mountedNames = useMountedTabs(focusedName);
  // A link to a tab can push a second tab navigator, whose press the covered one must not cancel.
  const isTopmost = useIsFocused();

  useEffect(() => {
    if (isTopmost && pendingName === focusedName) setPendingTabName(null);
  }, [isTopmost, pendingName, focusedName]);

  return (
    <ScreenContainer hasTwoStates style={useStyles().container}>
      {Object.values(descriptors).map((descriptor) => {
        const { key, name } = descriptor.route;
        return (
          <TabScene
            key={key}
            descriptor={descriptor}
            isFocused={name === focusedName}
            isVisible={name === (pendingName ?? focusedName)}
            isMounted={mountedNames.includes(name)}
          />
        );
      })}
    </ScreenContainer>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  scene: { position: 'absolute', inset: 0 },
  hidden: { zIndex: -1 },
  content: { flex: 1, backgroundColor: colors.page },
}));
