import { createContext, memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useOfflineBarHeight } from '@/components/navigation/OfflineBar';
import { layout, MAX_WIDTHS, SPACING } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { GuardCountContext, useSheetClosing } from '@/hooks/useSheetClosing';
import { runAfterPaint } from '@/services/runAfterPaint';
import type { SheetProps } from './Sheet';
import { BACKDROP_OPACITY, SheetHandle, SheetHeader, useSheetStyles } from './SheetParts';

const TIMING = { duration: 160 };
/** Short, so that the content can be read while it still moves. */
const OPENING_DISTANCE = 64;
const MIN_CLOSING_DRAG = 64;
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Called by a tap that replaces the content. The sheet scrolls to its top, and ignores a double tap's second tap. */
export const SheetStepContext = createContext<() => void>(() => undefined);

/** The backdrop and panel of a PrerenderedSheet. They stay laid out while it is closed. */
export const SheetOverlay = memo(function SheetOverlay({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
}: SheetProps): ReactNode {
  const sheetStyles = useSheetStyles();
  const { screenReader } = usePlatform();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const closeSheet = useLatestCallback(onClose);
  const { isGuarded, requestClose, changeGuardCount } = useSheetClosing(isOpen, closeSheet);
  const titleRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const wasOpen = useDebouncedValue(isOpen, TIMING.duration);
  const isShown = isOpen || wasOpen;
  const [stepCount, setStepCount] = useState(0);
  const isStepNew = useDebouncedValue(stepCount, DOUBLE_TAP_TIMEOUT_MS) !== stepCount;
  const offset = useSharedValue(OPENING_DISTANCE);
  const opacity = useSharedValue(0);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isShown) {
      offset.set(OPENING_DISTANCE);
      opacity.set(0);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      return;
    }
    // An animation's first frame shows no movement, so the content is drawn without waiting for it.
    return runAfterPaint(() => {
      offset.set(withTiming(isOpen ? 0 : windowHeight, TIMING));
      opacity.set(withTiming(isOpen ? BACKDROP_OPACITY : 0, TIMING));
    });
  }, [isOpen, isShown, windowHeight, offset, opacity]);

  useEffect(() => {
    if (isOpen) return () => Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (wasOpen && titleRef.current) screenReader.moveFocus(titleRef.current);
  }, [wasOpen, screenReader]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(!isGuarded)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) =>
          translationY < MIN_CLOSING_DRAG ? offset.set(withTiming(0, TIMING)) : closeSheet(),
        ),
    [isGuarded, offset, closeSheet],
  );

  const startStep = useCallback(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setStepCount((count) => count + 1);
  }, []);

  // Memoised, as each view that renders delays the frame that opens the sheet.
  const backdrop = useMemo(
    () => (
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={isGuarded ? undefined : closeSheet} style={layout.fill} />
      </Animated.View>
    ),
    [backdropStyle, isGuarded, closeSheet],
  );
  const header = useMemo(
    () => (
      <GestureDetector gesture={panGesture}>
        <View style={sheetStyles.gutter}>
          <SheetHandle />
          <SheetHeader title={title} subtitle={subtitle} titleRef={titleRef} onClose={requestClose} />
        </View>
      </GestureDetector>
    ),
    [panGesture, sheetStyles, title, subtitle, requestClose],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useOfflineBarHeight()}
      aria-hidden={!isShown}
      style={[styles.overlay, !isShown && styles.offScreen]}
    >
      {backdrop}
      <Animated.View
        role="dialog"
        aria-modal={isOpen}
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[sheetStyles.panel, styles.panel, { marginTop: insets.top + SPACING.section }, panelStyle]}
      >
        {header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            sheetStyles.gutter,
            styles.content,
            { paddingBottom: insets.bottom + SPACING.section },
          ]}
        >
          <GuardCountContext value={changeGuardCount}>
            <SheetStepContext value={startStep}>{children}</SheetStepContext>
          </GuardCountContext>
        </ScrollView>
      </Animated.View>
      {/* While the panel moves or changes, the second tap of a double tap reaches neither it nor the screen. */}
      {(isOpen !== wasOpen || isStepNew) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  // Unlike display: none, it keeps the views and their layout. `visibility` removes it from a browser's tab order.
  offScreen: { transform: [{ translateX: '-200%' }], visibility: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'black' },
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTHS.sheet },
  content: { paddingTop: SPACING.gutter },
});
