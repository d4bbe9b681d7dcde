import { useState, type ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { isSheetProcessing, type ScoreSheet } from '@homestand/domain/sheets/sheet';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGame } from '@/hooks/useGame';
import { useImagePicker } from '@/hooks/useImagePicker';
import { useReplacementToast, useScoreSheet } from '@/hooks/useScoreSheet';
import { useSheetUpload } from '@/hooks/useSheetUpload';
import { navigateBack } from '@/services/navigation';
import { useCurrentUser } from '@/store/session';
import { SheetPreview } from './SheetPreview';
import { SheetProgress } from './SheetProgress';
import { SheetReview } from './SheetReview';
import { SheetSource } from './SheetSource';
import { SheetSummary } from './SheetSummary';

const TITLE = 'Score sheet';

function ScoreSheetFlow({ game }: { game: Game }): ReactNode {
  const query = useScoreSheet(game.id);
  const isStaff = isLeagueStaff(useCurrentUser(), game.leagueId);
  const [isReplacing, setIsReplacing] = useState(false);
  const [correctedUploadId, setCorrectedUploadId] = useState<string | null>(null);
  const upload = useSheetUpload(game.id, () => setIsReplacing(false));
  const picker = useImagePicker('photo', upload.pickPhoto);
  const { photo } = upload;
  // A camera photo is not saved to the library, and the paper may be gone.
  useDiscardGuard(photo !== null);
  useReplacementToast(query.data, photo !== null || query.data?.uploadId === upload.uploadId);

  if (upload.isUploading) return <SheetProgress game={game} status="uploading" upload={upload} />;
  if (!photo && query.data && isSheetProcessing(query.data)) {
    return <SheetProgress game={game} status={query.data.status} isUnreachable={query.isError} />;
  }

  function renderSheet(sheet: ScoreSheet): ReactNode {
    if (isReplacing || sheet.status === 'none') return <SheetSource game={game} picker={picker} />;
    const stepProps = { game, sheet, onReplace: () => setIsReplacing(true) };
    const isApplied = sheet.status === 'done' && sheet.uploadId !== correctedUploadId;
    return isApplied || sheet.failure?.code === 'other_game' || (sheet.proposal && !isStaff) ? (
      <SheetSummary key={sheet.uploadId} {...stepProps} onCorrect={() => setCorrectedUploadId(sheet.uploadId)} />
    ) : (
      <SheetReview key={sheet.uploadId} {...stepProps} onConfirmed={() => setCorrectedUploadId(null)} />
    );
  }

  function returnToPreviousStep(): void {
    if (isReplacing && !photo) setIsReplacing(false);
    else navigateBack();
  }

  return (
    <Screen avoidsKeyboard header={<Header title={TITLE} onBack={returnToPreviousStep} />}>
      {photo ? <SheetPreview {...upload} photo={photo} /> : <QueryBoundary query={query}>{renderSheet}</QueryBoundary>}
    </Screen>
  );
}

export function ScoreSheetScreen({ gameId }: { gameId: string }): ReactNode {
  const query = useGame(gameId);
  if (query.data) return <ScoreSheetFlow game={query.data} />;
  return (
    <Screen header={<Header title={TITLE} />}>
      <QueryBoundary query={query} notFound={{ title: 'Game not found' }}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
