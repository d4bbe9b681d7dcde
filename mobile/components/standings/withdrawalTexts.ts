import type { WithdrawalMode } from '@homestand/domain/standings/standings';

export const WITHDRAWAL_TEXTS: Record<WithdrawalMode, { label: string; description: string }> = {
  forfeitRemaining: {
    label: 'Keep results, forfeit the rest',
    description: 'Its results stand, and its remaining games are forfeited.',
  },
  voidAll: { label: 'Void all its games', description: 'None of its games count, played or not.' },
};
