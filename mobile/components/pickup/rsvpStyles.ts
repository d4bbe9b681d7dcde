import type { PlayersByStatus } from '@homestand/domain/pickup/attendance';
import type { ColorRole } from '@homestand/domain/theme/colors';

export const RSVP_STYLES: Record<keyof PlayersByStatus, { label: string; color: ColorRole }> = {
  in: { label: 'In', color: 'green' },
  waiting: { label: 'Waiting list', color: 'orange' },
  out: { label: 'Out', color: 'red' },
  unanswered: { label: 'No answer', color: 'secondary' },
};
