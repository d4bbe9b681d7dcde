import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef, useState } from 'react';
import { ApiError } from '@homestand/domain/api/errors';
import { importsApi, type GameImportOptions, type RosterImportOptions } from '@homestand/domain/api/imports';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import { formatCount } from '@homestand/domain/common/text';
import type { ImportQuestion, ImportReport } from '@homestand/domain/imports/importReport';
import { usePlatform } from '@/contexts/platform';
import type { LocalFile } from '@/platform/PlatformAdapters';
import { callApi } from '@/services/apiClient';
import { getErrorMessage } from '@/services/errorMessages';
import { playHaptic } from '@/services/haptics';
import { sendMutation } from '@/services/mutations';
import { requestConfirmation } from '@/store/confirmation';

const ENDPOINTS = { games: importsApi.importGames, rosters: importsApi.importRosters };

export type ImportKind = keyof typeof ENDPOINTS;
export type ImportOptions = Partial<GameImportOptions & RosterImportOptions>;

export interface ImportDraft {
  step: 'columns' | 'preview' | 'done';
  file: LocalFile;
  options: ImportOptions;
  report: ImportReport;
  /** Every question asked about the file so far, so that an answer can be changed. */
  questions: ImportQuestion[];
}

export interface ImportController {
  /** Null until a file has been read. */
  draft: ImportDraft | null;
  isPending: boolean;
  errorMessage: string | null;
  pickFile: () => void;
  submitText: (text: string) => void;
  /** Reads the file again with `changes`, and goes to `step` unless the columns need attention. */
  changeOptions: (changes: ImportOptions, step?: ImportDraft['step']) => void;
  showColumns: () => void;
  clearFile: () => void;
  submitImport: () => void;
}

function confirmScoreChanges(changeCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `Change ${formatCount(changeCount, 'final score')}?`,
    message:
      "The file's scores replace the published ones, and the tables change with them. The old scores stay in each game's result history.",
    confirmLabel: 'Change scores',
    isDestructive: true,
  });
}

function getColumnsKey({ report }: ImportDraft): string {
  return report.columns.map(({ name }) => name).join('\n');
}

/** The server keeps nothing between steps: each one sends the file again as a dry run. */
export function useImport(kind: ImportKind, leagueId: string): ImportController {
  const { createTemporaryFile, createUploadPart } = usePlatform();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const previousDraftRef = useRef<ImportDraft | null>(null);
  // isPending lags a render behind, so a double tap would pass it twice.
  const isRunningRef = useRef(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (getNextDraft: () => Promise<ImportDraft | null>) => getNextDraft(),
    onSuccess: (nextDraft) => setDraft(nextDraft),
    onError: () => playHaptic('error'),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  async function sendFile(file: LocalFile, options: ImportOptions): Promise<ImportReport> {
    const body = { ...options, columnMapping: options.columnMapping && JSON.stringify(options.columnMapping) };
    const input = { params: { leagueId }, body, file: await createUploadPart(file) };
    return (options.dryRun ? callApi : sendMutation)(ENDPOINTS[kind], input);
  }

  async function previewFile({
    file,
    options = {},
    questions = [],
    step = 'preview',
  }: Partial<ImportDraft> & { file: LocalFile }): Promise<ImportDraft> {
    const report = await sendFile(file, { ...options, dryRun: true });
    const { question } = report;
    if (question?.option === 'columnMapping') return { file, options, report, questions, step: 'columns' };
    const answeredQuestions = questions.filter(({ option }) => options[option] !== undefined);
    return { file, options, report, step, questions: question ? [...answeredQuestions, question] : answeredQuestions };
  }

  /** A corrected file with the same columns keeps the mapping that the user made. */
  async function previewNewFile({ file }: { file: LocalFile }): Promise<ImportDraft> {
    const newDraft = await previewFile({ file });
    const previousDraft = previousDraftRef.current;
    const columnMapping = previousDraft?.options.columnMapping;
    return columnMapping && getColumnsKey(previousDraft) === getColumnsKey(newDraft)
      ? previewFile({ file, options: { columnMapping } })
      : newDraft;
  }

  async function previewPickedFile(): Promise<ImportDraft | null> {
    // No type filter: file providers label CSV files with many different MIME types.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return draft;
    if ((asset.size ?? 0) > LIMITS.importBytes) {
      throw new ApiError(413, {
        code: 'too_large',
        message: `The file can be at most ${formatMegabytes(LIMITS.importBytes)}.`,
      });
    }
    return previewNewFile({
      file: { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' },
    });
  }

  async function importFile(): Promise<ImportDraft | null> {
    const changeCount = draft?.report.rowCounts.scoreChanged ?? 0;
    if (!draft || (changeCount > 0 && !(await confirmScoreChanges(changeCount)))) return draft;
    const report = await sendFile(draft.file, { ...draft.options, confirmScoreChanges: changeCount > 0 }).catch(
      async (importError: unknown) => {
        // A refusal means that the league changed after the preview.
        if (importError instanceof ApiError && [400, 409].includes(importError.status))
          setDraft(await previewFile(draft));
        throw importError;
      },
    );
    return { ...draft, report, step: 'done' };
  }

  function runStep(getNextDraft: () => Promise<ImportDraft | null>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(getNextDraft);
  }

  function replaceDraft(nextDraft: ImportDraft | null): void {
    if (isRunningRef.current) return;
    reset();
    setDraft(nextDraft);
  }

  return {
    draft,
    isPending,
    errorMessage: error && getErrorMessage(error),
    pickFile: () => runStep(previewPickedFile),
    submitText: (text) =>
      runStep(() =>
        previewNewFile({
          file: createTemporaryFile(text, { name: 'Pasted cells', type: 'text/plain' }),
        }),
      ),
    changeOptions(changes, step = 'preview') {
      if (draft) runStep(() => previewFile({ ...draft, step, options: { ...draft.options, ...changes } }));
    },
    showColumns: () => replaceDraft(draft && { ...draft, step: 'columns' }),
    clearFile() {
      previousDraftRef.current = draft;
      replaceDraft(null);
    },
    submitImport: () => runStep(importFile),
  };
}
