import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import type { PaymentNotice } from '@homestand/domain/paymentDue/paymentNotice';
import { callApi } from '@/services/apiClient';
import { useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

const NO_NOTICES: PaymentNotice[] = [];

/** The coming payments of every league in which the user is staff or a captain. */
export function usePaymentNotices(): PaymentNotice[] {
  const hasRole = Object.keys(useCurrentUser()?.roles ?? {}).length > 0;
  const { data } = useApiQuery(
    paymentDueApi.listNotices,
    {},
    {
      enabled: hasRole,
      queryFn: () => callApi(paymentDueApi.listNotices, {}, { canPromptSignIn: false }),
      meta: { isAffectedByGame: () => false },
    },
  );
  return hasRole && data ? data.notices : NO_NOTICES;
}
