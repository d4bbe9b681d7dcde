import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormResult } from '@homestand/domain/standings/form';
import { Text } from '@/components/ui/Text';
import { createTextStyle, FONTS, layout, RADII, type ColorRole } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

export const FORM_STYLES: Record<FormResult, { letter: string; color: ColorRole }> = {
  win: { letter: 'W', color: 'green' },
  draw: { letter: 'D', color: 'tertiary' },
  loss: { letter: 'L', color: 'red' },
};

/** A team's latest results, oldest first, so the newest is on the right. */
export const FormBadges = memo(function FormBadges({ form }: { form: readonly FormResult[] }): ReactNode {
  const colors = useColors();
  if (form.length === 0) return null;
  return (
    <View accessible role="img" aria-label={`Form, oldest first: ${form.join(', ')}`} style={styles.badges}>
      {form.map((result, index) => (
        <View key={index} style={[layout.center, styles.badge, { backgroundColor: colors[FORM_STYLES[result].color] }]}>
          <Text color="page" maxFontSizeMultiplier={1.4} style={styles.letter}>
            {FORM_STYLES[result].letter}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: 3 },
  badge: { minWidth: 18, minHeight: 18, borderRadius: RADII.badge },
  letter: createTextStyle(11, FONTS.semiBold),
});
