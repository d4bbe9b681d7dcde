import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const BACKDROP_OPACITY = 0.6;

// The library's own parts are screen reader stops, two of them sliders that cannot be adjusted.

export function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  return (
    <View aria-hidden style={useSheetStyles().backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={BACKDROP_OPACITY}
      />
    </View>
  );
}

export function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="none" />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useSheetStyles();
  return <View style={[style, styles.panel, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useSheetStyles().handle} />;
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  titleRef: Ref<View>;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, titleRef, onClose }: SheetHeaderProps): ReactNode {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <View ref={titleRef} accessible role="heading">
          <Text variant="title">{title}</Text>
        </View>
        {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} style={useSheetStyles().closeButton} />
    </View>
  );
}

export const useSheetStyles = createStyleHook((colors) => ({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  panel: { backgroundColor: colors.page, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  background: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.separator,
  },
  gutter: { paddingHorizontal: 16 },
  closeButton: { alignSelf: 'flex-start', marginRight: -SPACING.inner },
}));
