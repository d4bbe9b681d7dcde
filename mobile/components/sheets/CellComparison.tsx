import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SheetCell, SheetReading } from '@homestand/domain/sheets/sheet';
import { Text } from '@/components/ui/Text';
import { layout, RADII, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

interface CellComparisonProps {
  photoUri: string | undefined;
  reading: SheetReading;
  cell: SheetCell;
  /** Puts the box above the field, for numbers that need the full width. */
  isStacked: boolean;
  /** The field that holds the number. */
  children: ReactNode;
}

/** One box of the photo beside the number that was read from it. */
export function CellComparison({
  photoUri,
  reading,
  cell: { region, isDoubtful },
  isStacked,
  children,
}: CellComparisonProps): ReactNode {
  const styles = useStyles();
  const [availableWidth, setAvailableWidth] = useState(0);
  const scale = Math.min(availableWidth / region.width, TOUCH_TARGET / region.height);
  const photoStyle = {
    left: -region.x * scale,
    top: -region.y * scale,
    width: reading.photoWidth * scale,
    height: reading.photoHeight * scale,
  };
  return (
    <View style={[styles.frame, isDoubtful && styles.doubtful]}>
      <View style={!isStacked && styles.row}>
        <View
          aria-hidden
          style={[layout.center, styles.cropArea, !isStacked && layout.fill]}
          onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
        >
          <View style={[styles.crop, { width: region.width * scale, height: region.height * scale }]}>
            <Image
              source={photoUri}
              accessibilityLabel=""
              cachePolicy="memory"
              allowDownscaling={false}
              style={photoStyle}
            />
          </View>
        </View>
        <View style={!isStacked && styles.field}>{children}</View>
      </View>
      {isDoubtful && (
        <Text variant="label" color="page" align="center" style={styles.flag}>
          Check
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  doubtful: { borderColor: colors.orange },
  row: { flexDirection: 'row' },
  cropArea: { minHeight: TOUCH_TARGET, margin: 2 },
  crop: { borderRadius: RADII.badge, overflow: 'hidden' },
  field: { width: '42%', minWidth: TOUCH_TARGET, justifyContent: 'center' },
  flag: { backgroundColor: colors.orange },
}));
