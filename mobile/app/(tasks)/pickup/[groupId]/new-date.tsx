import type { ReactNode } from 'react';
import { DateScheduler } from '@/components/pickup/DateForm';
import { GroupTaskScreen } from '@/components/pickup/GroupTaskScreen';

export default function NewDateRoute(): ReactNode {
  return (
    <GroupTaskScreen title="Schedule a date">{(_group, league) => <DateScheduler league={league} />}</GroupTaskScreen>
  );
}
