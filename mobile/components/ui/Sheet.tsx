import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, MAX_WIDTHS, SPACING } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useSheetStacking } from '@/store/openSheets';
import { CoverableView } from './CoverableView';
import { IconButton } from './IconButton';
import { Backdrop, InertBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { Text } from './Text';

const PAN_ACTIVATION_RANGE: [number, number] = [-10, 10];

export const IsInsideSheetContext = createContext(false);

const GuardCountContext = createContext<(update: (guardCount: number) => number) => void>(() => undefined);

/** With hasUnsavedChanges, the enclosing Sheet ignores swipes and backdrop taps, and its Close button asks first. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setGuardCount = use(GuardCountContext);
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    setGuardCount((guardCount) => guardCount + 1);
    return () => setGuardCount((guardCount) => guardCount - 1);
  }, [hasUnsavedChanges, setGuardCount]);
}

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal at the root, so it does not see the screen's own contexts or route parameters. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ isOpen, onClose, title, subtitle, children }: SheetProps): ReactNode {
  const { screenReader } = usePlatform();
  const { isCovered } = useSheetStacking(isOpen);
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTHS.sheet) / 2);
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  // Dismissing a modal that is not presented stops it from opening again.
  const phaseRef = useRef<'closed' | 'open' | 'closing'>('closed');

  const [guardCount, setGuardCount] = useState(0);
  const isGuarded = isOpen && guardCount > 0;

  const requestClose = useCallback(
    () => (isGuarded ? void confirmDiscard().then((isConfirmed) => isConfirmed && onClose()) : onClose()),
    [isGuarded, onClose],
  );

  function presentModal(): void {
    phaseRef.current = 'open';
    modalRef.current?.present();
  }

  useEffect(() => {
    if (isOpen && phaseRef.current === 'closed') {
      Keyboard.dismiss();
      presentModal();
    } else if (!isOpen && phaseRef.current === 'open') {
      phaseRef.current = 'closing';
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, requestClose]);

  // The library calls the handler from the render that started the animation, so current props come from a ref.
  const propsRef = useRef({ isOpen, onClose });
  useEffect(() => {
    propsRef.current = { isOpen, onClose };
  });

  function handleDismiss(): void {
    const previousPhase = phaseRef.current;
    phaseRef.current = 'closed';
    if (!propsRef.current.isOpen) return;
    if (previousPhase === 'closing') setTimeout(presentModal);
    else propsRef.current.onClose();
  }

  function focusTitle(snapIndex: number): void {
    // An auto-focused input keeps the focus.
    if (snapIndex === 0 && titleRef.current && !Keyboard.isVisible()) screenReader.moveFocus(titleRef.current);
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      onChange={focusTitle}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      // Over-drag pads the sheet below the screen, and a field focused while the sheet opens scrolls that into view.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      // Without an axis, Android gives the sheet sideways drags too, and a horizontal row in it cannot scroll.
      activeOffsetY={PAN_ACTIVATION_RANGE}
      topInset={insets.top + SPACING.section}
      enablePanDownToClose={!isGuarded}
      backdropComponent={isGuarded ? InertBackdrop : Backdrop}
      style={{ marginHorizontal }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <CoverableView
          isCovered={isCovered}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[layout.stack, styles.content, { paddingBottom: insets.bottom + SPACING.section }]}
        >
          <View style={layout.row}>
            <View style={layout.fill}>
              <View ref={titleRef} accessible role="heading">
                <Text variant="title">{title}</Text>
              </View>
              {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
            </View>
            <IconButton icon="close" label="Close" onPress={requestClose} style={styles.closeButton} />
          </View>
          <IsInsideSheetContext value>
            <GuardCountContext value={setGuardCount}>{children}</GuardCountContext>
          </IsInsideSheetContext>
        </CoverableView>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16 },
  closeButton: { alignSelf: 'flex-start', marginRight: -SPACING.inner },
});
