import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, MAX_WIDTHS, SPACING } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { GuardCountContext, useSheetClosing } from '@/hooks/useSheetClosing';
import { useSheetStacking } from '@/store/openSheets';
import { CoverableView } from './CoverableView';
import { Backdrop, InertBackdrop, SheetBackground, SheetHandle, SheetHeader, useSheetStyles } from './SheetParts';

const PAN_ACTIVATION_RANGE: [number, number] = [-10, 10];

export const IsInsideSheetContext = createContext(false);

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
  const styles = useSheetStyles();
  const { screenReader } = usePlatform();
  const { isCovered } = useSheetStacking(isOpen);
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTHS.sheet) / 2);
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  // Dismissing a modal that is not presented stops it from opening again.
  const phaseRef = useRef<'closed' | 'open' | 'closing'>('closed');
  const { isGuarded, requestClose, changeGuardCount } = useSheetClosing(isOpen, onClose);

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
          style={[layout.stack, styles.gutter, { paddingBottom: insets.bottom + SPACING.section }]}
        >
          <SheetHeader title={title} subtitle={subtitle} titleRef={titleRef} onClose={requestClose} />
          <IsInsideSheetContext value>
            <GuardCountContext value={changeGuardCount}>{children}</GuardCountContext>
          </IsInsideSheetContext>
        </CoverableView>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
