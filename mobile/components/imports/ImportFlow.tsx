import { useState, type ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import type { ImportReport } from '@homestand/domain/imports/importReport';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useImport, type ImportKind } from '@/hooks/useImport';
import { navigateBack } from '@/services/navigation';
import { ColumnsStep } from './ColumnsStep';
import { getImportProfile, type ImportProfile } from './importProfile';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

function formatOutcome(
  { createdCount, updatedCount, newNames }: ImportReport,
  { formatItemCount }: ImportProfile,
): string {
  return [
    createdCount > 0 && `${formatItemCount(createdCount)} added.`,
    updatedCount > 0 && `${formatItemCount(updatedCount)} updated.`,
    newNames.teams.length > 0 && `${formatCount(newNames.teams.length, 'new team')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ImportFlow({ kind, league }: { kind: ImportKind; league: LeagueDetail }): ReactNode {
  const controller = useImport(kind, league.id);
  const { draft } = controller;
  const profile = getImportProfile(kind, league.sport);
  // Held here, so that the cells can be corrected after a preview.
  const [pastedText, setPastedText] = useState('');
  useDiscardGuard(
    draft?.step !== 'done' &&
      (pastedText !== '' || draft?.step === 'columns' || draft?.options.columnMapping !== undefined),
  );

  if (!draft)
    return <SourceStep controller={controller} profile={profile} text={pastedText} onChangeText={setPastedText} />;
  const stepProps = { controller, profile, draft };
  if (draft.step === 'columns') return <ColumnsStep key={String(draft.report.hasHeaderRow)} {...stepProps} />;
  if (draft.step === 'preview') return <PreviewStep league={league} {...stepProps} />;
  return (
    <EmptyState
      icon="checkmark"
      title="Imported"
      message={formatOutcome(draft.report, profile)}
      action={{ label: 'Done', onPress: navigateBack }}
    />
  );
}
