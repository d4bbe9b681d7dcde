import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '@homestand/domain/common/sides';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { FieldError } from '@/components/forms/Field';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { ScoreFieldContext } from '@/contexts/scoreField';

interface MirroredRowProps {
  sport: Sport;
  label?: string;
  /** Names the row's values, as in a SheetCell. */
  path?: string;
  error?: string;
  renderSide: (side: Side) => ReactNode;
}

/** One column per team with a label between them, as on a scoreboard. */
export function MirroredRow({ sport, label, path = '', error, renderSide }: MirroredRowProps): ReactNode {
  const [firstSide, secondSide] = getSportRules(sport).sideOrder;
  const wrapField = use(ScoreFieldContext);
  return (
    <View style={layout.tightStack}>
      <FontScaleLimit>
        <View style={styles.row}>
          <View style={styles.side}>{wrapField(renderSide(firstSide), path, firstSide)}</View>
          <Text variant="label" color="secondary" align="center" style={styles.label}>
            {label}
          </Text>
          <View style={styles.side}>{wrapField(renderSide(secondSide), path, secondSide)}</View>
        </View>
      </FontScaleLimit>
      <FieldError label={label} message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tight },
  side: { flex: 3 },
  label: { flex: 2, alignSelf: 'center' },
});
