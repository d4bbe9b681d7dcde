import { useEffect, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import type { Charge } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { usePendingPaymentMarks } from '@/hooks/usePaymentMutation';
import { removePaymentMarks, usePaymentMarks, type PaymentMark } from '@/store/paymentMarks';

/** The notice is in a fixed footer. */
const MAX_NAMED_MARK_COUNT = 3;

/** Names the marks that got no answer, until the ledger has them or the organiser dismisses them. */
export function UnsavedMarksNotice({ group, charges }: { group: PickupGroup; charges: Charge[] }): ReactNode {
  const { unconfirmedMarks } = usePaymentMarks();
  const pendingMarks = usePendingPaymentMarks();
  const failedMarks = unconfirmedMarks.filter((mark) => !pendingMarks.some((other) => isEqual(other, mark)));
  const findCharge = (mark: PaymentMark): Charge | undefined => charges.find(({ id }) => id === mark.chargeId);
  const findPaidState = (mark: PaymentMark): boolean | undefined =>
    findCharge(mark)?.payments.find(({ playerId }) => playerId === mark.playerId)?.paid;

  useEffect(() => {
    const recordedMarks = failedMarks.filter((mark) => findPaidState(mark) === mark.paid);
    if (recordedMarks.length > 0) removePaymentMarks(recordedMarks);
  });

  const unsavedMarks = failedMarks.filter((mark) => findPaidState(mark) === !mark.paid);
  if (unsavedMarks.length === 0) return null;
  const namedMarks = unsavedMarks.slice(0, MAX_NAMED_MARK_COUNT);
  const labels = namedMarks.map((mark) => {
    const playerName = group.players.find(({ id }) => id === mark.playerId)?.name;
    return `${playerName} ${mark.paid ? 'paid' : "hasn't paid"} (${findCharge(mark)?.period})`;
  });
  const otherCount = unsavedMarks.length - namedMarks.length;
  return (
    <FontScaleLimit>
      <Notice
        tone="error"
        message={`Not saved: ${labels.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}. Mark again when you're online.`}
        action={<IconButton icon="close" label="Dismiss" onPress={() => removePaymentMarks(namedMarks)} />}
      />
    </FontScaleLimit>
  );
}
