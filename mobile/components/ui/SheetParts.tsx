import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

// The library's own parts are screen reader stops, two of them sliders that cannot be adjusted.

export function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  return (
    <View aria-hidden style={useStyles().backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
      />
    </View>
  );
}

export function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="none" />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.separator,
  },
}));
