import { createPersistedStore } from './createPersistedStore';

/** An organiser's tap that marks one share as paid or unpaid. */
export interface PaymentMark {
  chargeId: string;
  playerId: string;
  paid: boolean;
}

/**
 * Marks that the server has not answered, at most one per share. They are never sent again automatically: a mark
 * records what is owed when it arrives, which can differ from what was paid when it was made.
 */
export const usePaymentMarks = createPersistedStore<{ unconfirmedMarks: PaymentMark[] }>(
  { unconfirmedMarks: [] },
  { name: 'paymentMarks', version: 1 },
);

export function addPaymentMarks(marks: PaymentMark[]): void {
  const isReplaced = ({ chargeId, playerId }: PaymentMark): boolean =>
    marks.some((mark) => mark.chargeId === chargeId && mark.playerId === playerId);
  usePaymentMarks.setState(({ unconfirmedMarks }) => ({
    unconfirmedMarks: [...unconfirmedMarks.filter((mark) => !isReplaced(mark)), ...marks],
  }));
}

/** Compares by identity, so a mark that replaced one of `marks` stays. */
export function removePaymentMarks(marks: PaymentMark[]): void {
  usePaymentMarks.setState(({ unconfirmedMarks }) => ({
    unconfirmedMarks: unconfirmedMarks.filter((mark) => !marks.includes(mark)),
  }));
}

export function clearPaymentMarks(): void {
  usePaymentMarks.setState({ unconfirmedMarks: [] });
}
