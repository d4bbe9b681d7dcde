import { router } from 'expo-router';
import { getGroupPath } from '@homestand/domain/links/paths';

/** `path` is relative to the group's own route. */
export function openGroupTask(groupId: string, path: string): void {
  router.push(`${getGroupPath(groupId)}/${path}`);
}

export function openPaymentHistory(groupId: string, playerId: string): void {
  openGroupTask(groupId, `payment-history?playerId=${playerId}`);
}
