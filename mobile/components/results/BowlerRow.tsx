import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import type { Bowler } from '@homestand/domain/sports/bowling/bowler';
import {
  ABSENT_PENALTY_PINS,
  getBowledGames,
  listGameKeys,
  sumPins,
  type BowlerStats,
} from '@homestand/domain/sports/bowling/night';
import {
  createAbsentStats,
  createBowlerStats,
  resetManualValues,
  setBowlerCount,
} from '@homestand/domain/sports/bowling/nightDraft';
import { bowlingResultRules } from '@homestand/domain/sports/bowling/results';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { CountInput } from '@/components/forms/CountInput';
import { FieldError } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { requestConfirmation } from '@/store/confirmation';

interface BowlerRowProps {
  bowler: Bowler;
  settings: GameSettings;
  /** Null for a bowler who takes no part in the night. */
  value: BowlerStats | null;
  onChange: (stats: BowlerStats | null) => void;
  getError: (statKey: string) => string | undefined;
}

function describeBowler({ average }: Bowler, stats: BowlerStats): string {
  if (stats.isAbsent && !stats.isAbsentScoreManual)
    return average === null
      ? 'No average yet. Enter the absent score.'
      : `Average ${average} minus ${ABSENT_PENALTY_PINS}`;
  const series = sumPins(getBowledGames(stats));
  return `${average === null ? 'No average yet' : `Average ${average}`}${series > 0 ? ` · Series ${series}` : ''}`;
}

export function BowlerRow({ bowler, settings, value, onChange, getError }: BowlerRowProps): ReactNode {
  const initialStats = createBowlerStats(bowler.average, settings);
  const stats = value ?? initialStats;
  const hasHandicap = settings.handicapPercent > 0 || Boolean(stats.handicap);
  const cells = [
    ...listGameKeys(settings).map((key, gameIndex) => ({
      key,
      label: bowlingResultRules.getPeriodName(gameIndex, settings),
    })),
    ...(hasHandicap ? [{ key: 'handicap', label: 'Handicap' }] : []),
  ];

  const manualValueNames = [
    stats.isHandicapManual && 'handicap',
    stats.isAbsentScoreManual && bowler.average !== null && 'absent score',
  ].filter(Boolean);

  function changeStats(newStats: BowlerStats): void {
    const isUntouched = !newStats.isAbsent && !newStats.isHandicapManual && getBowledGames(newStats).length === 0;
    onChange(isUntouched ? null : newStats);
  }

  async function toggleAbsence(): Promise<void> {
    const confirmation = {
      title: `Mark ${bowler.name} absent?`,
      message: 'The absent score replaces the pins entered.',
      confirmLabel: 'Mark absent',
    };
    if (getBowledGames(stats).length > 0 && !(await requestConfirmation(confirmation))) return;
    onChange(stats.isAbsent ? null : createAbsentStats(bowler.average, settings));
  }

  return (
    <View style={styles.bowler}>
      <ListRow
        title={bowler.name}
        subtitle={describeBowler(bowler, stats)}
        control={
          <Chip
            label="Absent"
            aria-label={`Absent, ${bowler.name}`}
            isSelected={Boolean(stats.isAbsent)}
            onPress={() => void toggleAbsence()}
          />
        }
      />
      <FontScaleLimit>
        <View style={styles.cells}>
          {cells.map(({ key, label }) => (
            <View key={key} style={styles.cell}>
              <Text variant="caption" color="tertiary" align="center" aria-hidden>
                {label}
              </Text>
              <CountInput
                label={`${label}, ${bowler.name}`}
                maxLength={3}
                isInvalid={getError(key) !== undefined}
                value={stats[key] ?? null}
                onChange={(count) => changeStats(setBowlerCount(stats, key, count))}
              />
            </View>
          ))}
        </View>
      </FontScaleLimit>
      <FieldError message={cells.map(({ key }) => getError(key)).find(Boolean)} />
      {manualValueNames.length > 0 && (
        <View style={layout.tightRow}>
          <Text variant="caption" color="secondary" style={layout.fill}>
            {capitalizeText(manualValueNames.join(' and '))} set by hand, so never recalculated.
          </Text>
          <Button
            variant="text"
            label="Recalculate"
            aria-label={`Recalculate, ${bowler.name}`}
            onPress={() => changeStats(resetManualValues(stats, bowler.average, settings))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bowler: { paddingBottom: SPACING.gutter },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  cell: { flex: 1, minWidth: TOUCH_TARGET },
});
