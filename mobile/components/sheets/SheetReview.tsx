import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StoredResult } from '@homestand/domain/api/results';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { createSheetDraft } from '@homestand/domain/sheets/sheetDraft';
import { getSportRules } from '@homestand/domain/sports/registry';
import { ResultForm } from '@/components/results/ResultForm';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { ScoreFieldContext, type WrapScoreField } from '@/contexts/scoreField';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useResultForm, useStoredResult } from '@/hooks/useResultForm';
import { setCachedSheet, useSheetPhoto } from '@/hooks/useScoreSheet';
import { sendMutation } from '@/services/mutations';
import { CellComparison } from './CellComparison';
import { ReviewNotices } from './ReviewNotices';
import { SheetActions, type SheetStepProps } from './SheetActions';
import { SheetPhoto } from './SheetPhoto';

interface SheetReviewProps extends SheetStepProps {
  onConfirmed: () => void;
}

function SheetForm({
  game,
  sheet,
  onReplace,
  onConfirmed,
  storedResult,
}: SheetReviewProps & { storedResult: StoredResult }): ReactNode {
  const { reading, proposal, uploadId } = sheet;
  const photo = useSheetPhoto(game.id, sheet);
  const resultForm = useResultForm(storedResult, {
    initialDraft: createSheetDraft(sheet, storedResult),
    async saveResult(body) {
      const input = { params: { gameId: game.id }, query: { uploadId: uploadId ?? undefined }, body };
      setCachedSheet(game.id, await sendMutation(sheetsApi.confirmSheet, input));
      onConfirmed();
    },
  });

  async function confirmReplacement(): Promise<void> {
    if (!resultForm.form.hasUnsavedChanges || (await confirmDiscard())) onReplace();
  }

  const hasWidePeriods = (getSportRules(game.sport).sheet?.periodDigitCount ?? 0) > 2;
  const wrapField: WrapScoreField = (field, path, side) => {
    const cell = reading?.cells.find((candidate) => candidate.path === path && candidate.side === side);
    if (!reading || !cell) return field;
    return (
      <CellComparison
        photoUri={photo.data}
        reading={reading}
        cell={cell}
        isStacked={path === 'score' || hasWidePeriods}
      >
        {field}
      </CellComparison>
    );
  };

  const stepProps = { game, sheet, onReplace: () => void confirmReplacement() };
  return (
    <ScoreFieldContext value={wrapField}>
      {!reading && <SheetPhoto photo={photo} style={styles.pinnedPhoto} />}
      <ResultForm
        {...resultForm}
        submitVerb={proposal ? 'Approve' : 'Confirm'}
        header={<ReviewNotices {...stepProps} />}
        footer={
          <Section title="Photo">
            {reading && <SheetPhoto photo={photo} style={{ aspectRatio: reading.photoWidth / reading.photoHeight }} />}
            <SheetActions {...stepProps} />
          </Section>
        }
      />
    </ScoreFieldContext>
  );
}

/** The result form, filled in from the sheet. Without a reading, the photo stays above it to type from. */
export function SheetReview(props: SheetReviewProps): ReactNode {
  return (
    <QueryBoundary query={useStoredResult(props.game.id)}>
      {(storedResult) => (
        <SheetForm key={JSON.stringify(props.sheet.proposal)} {...props} storedResult={storedResult} />
      )}
    </QueryBoundary>
  );
}

// A percentage, so that the photo gives way to the keyboard.
const styles = StyleSheet.create({
  pinnedPhoto: { height: '30%', marginHorizontal: SPACING.gutter, marginBottom: SPACING.tight },
});
