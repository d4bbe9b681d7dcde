import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { accountDeletionApi, type DependentLeague } from '@homestand/domain/api/accountDeletion';
import { callApi } from '@/services/apiClient';
import { navigateToTab } from '@/services/navigation';
import { signOut } from '@/services/session';
import { showErrorToast, showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useApiQuery } from './useApiQuery';

export function useDependentLeagues(): UseQueryResult<{ leagues: DependentLeague[] }> {
  return useApiQuery(accountDeletionApi.listDependentLeagues, {}, { staleTime: 0 });
}

/** Has the user confirm, deletes the account and clears it from the phone. */
export function useAccountDeletion(email: string): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message: `The account of ${email} and everything you posted are deleted. This can't be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // A repeat after sign-in could delete a different account.
      await callApi(accountDeletionApi.deleteAccount, {}, { canPromptSignIn: false });
      await signOut();
      navigateToTab('/games');
      showToast('Account deleted');
    },
    onError: (error) => showErrorToast(error),
  });
}
