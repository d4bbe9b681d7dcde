import type { UseQueryResult } from '@tanstack/react-query';
import { paymentDueApi, type PaymentSettings } from '@homestand/domain/api/paymentDue';
import { UNSTORED_META } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

export function usePaymentSettings(leagueId: string): UseQueryResult<PaymentSettings> {
  // Not cached: the form reads its values once, and must start from the current ones.
  return useApiQuery(paymentDueApi.getSettings, { params: { leagueId } }, { gcTime: 0, meta: UNSTORED_META });
}
