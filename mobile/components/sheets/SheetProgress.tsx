import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import type { ScoreSheet } from '@homestand/domain/sheets/sheet';
import { StepProgress } from '@/components/forms/StepProgress';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook, useColors } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SheetUpload } from '@/hooks/useSheetUpload';
import { navigateBack } from '@/services/navigation';

export const SHEET_STEPS = [
  { status: 'uploading', label: 'Uploading', icon: 'cloud-upload-outline' },
  { status: 'reading', label: 'Reading sheet', icon: 'scan-outline' },
  { status: 'scoring', label: 'Reading score', icon: 'calculator-outline' },
  { status: 'applying', label: 'Applying', icon: 'podium-outline' },
] as const;

interface SheetProgressProps {
  game: Game;
  status: ScoreSheet['status'];
  /** Set while the phone is sending the photo. */
  upload?: Pick<SheetUpload, 'uploadProgress' | 'cancelRequest'>;
  isUnreachable?: boolean;
}

export function SheetProgress({ game, status, upload, isUnreachable }: SheetProgressProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const activeIndex = SHEET_STEPS.findIndex((step) => step.status === status);
  useAnnouncement(SHEET_STEPS[activeIndex]?.label);
  return (
    <Screen>
      <ScrollView contentContainerStyle={[layout.sections, styles.content]}>
        <View>
          <Text role="heading" variant="largeTitle" align="center">
            {"Don't close the app"}
          </Text>
          <Text color="secondary" align="center">
            {formatMatchup(game)}
          </Text>
        </View>
        <StepProgress stepIndex={activeIndex} stepCount={SHEET_STEPS.length} />
        <View role="list" style={[layout.stack, layout.gutter]}>
          {SHEET_STEPS.map(({ label, icon }, index) => {
            const [isDone, isActive] = [index < activeIndex, index === activeIndex];
            const stateLabel = (isDone && 'done') || (isActive ? 'in progress' : 'waiting');
            return (
              <View
                key={label}
                accessible
                role="listitem"
                aria-label={`${label}, ${stateLabel}`}
                style={[layout.row, styles.step]}
              >
                <View style={[layout.center, styles.disc, isActive && styles.activeDisc, isDone && styles.doneDisc]}>
                  {isActive ? (
                    <ActivityIndicator aria-hidden color={colors.primary} />
                  ) : (
                    <Icon name={isDone ? 'checkmark' : icon} color={isDone ? 'page' : 'tertiary'} />
                  )}
                </View>
                <Text
                  variant={isActive ? 'title' : 'heading'}
                  color={isDone || isActive ? 'primary' : 'tertiary'}
                  style={layout.fill}
                >
                  {label}
                </Text>
                {isActive && upload && (
                  <Text color="secondary">{Math.round(Math.min(1, upload.uploadProgress) * 100)}%</Text>
                )}
              </View>
            );
          })}
        </View>
        {isUnreachable && (
          <Notice tone="warning" message="Can't reach Homestand. It has your sheet and carries on without you." />
        )}
        {upload ? (
          <Button variant="text" label="Cancel" onPress={upload.cancelRequest} />
        ) : (
          <Button variant={isUnreachable ? 'outlined' : 'text'} label="Check later" onPress={navigateBack} />
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    padding: SPACING.section,
  },
  step: { gap: 16 },
  disc: { width: 48, height: 48, borderRadius: RADII.full, borderWidth: 2, borderColor: colors.separator },
  activeDisc: { borderColor: colors.primary },
  doneDisc: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
