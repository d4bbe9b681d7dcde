import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import type { PaymentNotice } from '@homestand/domain/paymentDue/paymentNotice';
import { BACKGROUND_CALL_OPTIONS, callApi } from '@/services/apiClient';
import { GAME_INDEPENDENT_META } from '@/services/queryClient';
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
      queryFn: () => callApi(paymentDueApi.listNotices, {}, BACKGROUND_CALL_OPTIONS),
      meta: GAME_INDEPENDENT_META,
    },
  );
  return hasRole && data ? data.notices : NO_NOTICES;
}
