import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { reportsApi } from '@homestand/domain/api/reports';
import type { ReportAction, ReportedItem } from '@homestand/domain/safety/report';
import { sendMutation } from '@/services/mutations';
import { UNSTORED_META } from '@/services/queryClient';
import { showErrorToast, showToast } from '@/services/toasts';
import { requestConfirmation, type Confirmation } from '@/store/confirmation';
import { useApiQuery } from './useApiQuery';

const RESULT_MESSAGES: Record<ReportAction, string> = {
  remove: 'Removed',
  dismiss: 'Report dismissed',
  suspend: 'Account suspended',
};

/** A league's or group's open reports or, for null, all of them for an operator. They are never stored on the phone. */
export function useReportQueue(leagueId: string | null): UseQueryResult<{ items: ReportedItem[] }> {
  const endpoint = leagueId === null ? reportsApi.listAllReports : reportsApi.listLeagueReports;
  const params = { leagueId: leagueId ?? '' };
  return useApiQuery(endpoint, { params }, { meta: UNSTORED_META });
}

function describeAction(action: ReportAction, { kind, author }: ReportedItem): Confirmation {
  const confirmations = {
    remove: { title: `Remove this ${kind}?`, message: 'It disappears for everyone.', confirmLabel: 'Remove' },
    dismiss: {
      title: 'Dismiss this report?',
      message: 'Nothing is removed, and the report closes.',
      confirmLabel: 'Dismiss',
    },
    suspend: {
      title: `Suspend @${author.username}?`,
      message: `${kind === 'user' ? '' : `The ${kind} is removed. `}They are signed out and can't sign in until you lift the suspension.`,
      confirmLabel: 'Suspend',
    },
  };
  return { ...confirmations[action], isDestructive: action !== 'dismiss' };
}

/** Has the moderator confirm an action, and applies it. */
export function useReportResolution(
  leagueId: string | null,
  item: ReportedItem,
): UseMutationResult<void, Error, ReportAction> {
  return useMutation({
    async mutationFn(action: ReportAction) {
      if (!(await requestConfirmation(describeAction(action, item)))) return;
      const endpoint = leagueId === null ? reportsApi.resolveReport : reportsApi.resolveLeagueReport;
      await sendMutation(endpoint, { params: { leagueId: leagueId ?? '', reportId: item.reportId }, body: { action } });
      showToast(RESULT_MESSAGES[action]);
    },
    onError: (error) => showErrorToast(error),
  });
}
