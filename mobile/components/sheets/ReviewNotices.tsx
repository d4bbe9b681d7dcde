import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { formatCount } from '@homestand/domain/common/text';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { isMostlyIllegible, type SheetReading } from '@homestand/domain/sheets/sheet';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { layout } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import type { SheetStepProps } from './SheetActions';
import { SheetScore } from './SheetScore';

const SOURCE_WARNINGS = {
  otherTable: "This isn't a Homestand sheet, so these numbers are a suggestion. Check each one.",
  unidentifiedSheet:
    "The QR code couldn't be read. Check that this is the right sheet, and which team has which score.",
};

function ReadingNotice({
  reading: { source, cells },
  retakeButton,
}: {
  reading: SheetReading;
  retakeButton: ReactNode;
}): ReactNode {
  const doubtfulCount = cells.filter(({ isDoubtful }) => isDoubtful).length;
  const sourceWarning = source !== 'printedSheet' && <Notice tone="warning" message={SOURCE_WARNINGS[source]} />;
  if (source !== 'otherTable' && isMostlyIllegible(cells)) {
    return (
      <>
        <Notice
          tone="warning"
          message="Most of these numbers are uncertain. Correct them below, or smooth the sheet out and take another photo."
          action={retakeButton}
        />
        {sourceWarning}
      </>
    );
  }
  if (sourceWarning) return sourceWarning;
  return doubtfulCount > 0 ? (
    <Notice tone="warning" message={`Check ${formatCount(doubtfulCount, 'marked number')} below against the photo.`} />
  ) : (
    <Notice message="The numbers add up. Compare them with the photo and confirm." />
  );
}

function DeclineButton({ game, sheet }: SheetStepProps): ReactNode {
  const rejectProposal = useApiMutation(sheetsApi.rejectProposal, () => {
    showToast('Change declined');
    navigateBack();
  });

  async function confirmRejection(): Promise<void> {
    const message = `${formatMatchup(game)} stands, and the captain is told.`;
    if (
      await requestConfirmation({
        title: 'Decline this change?',
        message,
        confirmLabel: 'Decline',
        isDestructive: true,
      })
    ) {
      rejectProposal.mutate({ params: { gameId: game.id }, query: { uploadId: sheet.uploadId ?? undefined } });
    }
  }

  return (
    <Button
      variant="outlined"
      label="Decline the change"
      isLoading={rejectProposal.isPending}
      onPress={() => void confirmRejection()}
    />
  );
}

/** What to know before confirming: how far to trust the reading, or why there is none. */
export function ReviewNotices(props: SheetStepProps): ReactNode {
  const { game, sheet, onReplace } = props;
  const { failure, proposal, reading } = sheet;
  const isApplied = sheet.status === 'done';
  const consequence = isLeagueStaff(useCurrentUser(), game.leagueId)
    ? 'Confirming replaces it.'
    : 'A change goes to league staff for approval.';
  const retakeButton = <Button variant="outlined" label="Retake" onPress={onReplace} />;
  return (
    <View style={layout.stack}>
      {failure ? (
        <Notice
          tone={failure.code === 'attachment_only' ? 'info' : 'error'}
          message={failure.message}
          action={retakeButton}
        />
      ) : (
        !isApplied && <SheetScore game={game} sheet={sheet} />
      )}
      {proposal ? (
        <>
          <Notice
            tone="warning"
            message={`${proposal.userName ?? 'A captain'} asks to change ${formatMatchup(game)} to the result below.`}
          />
          <DeclineButton {...props} />
        </>
      ) : (
        <>
          {reading && !failure && !isApplied && <ReadingNotice reading={reading} retakeButton={retakeButton} />}
          {game.status === 'final' && <Notice message={`The saved result is ${formatMatchup(game)}. ${consequence}`} />}
          {game.status === 'cancelled' && (
            <Notice tone="warning" message={`The saved status is Cancelled. ${consequence}`} />
          )}
        </>
      )}
    </View>
  );
}
