import type { ReactNode } from 'react';
import { GroupSettingsForm } from '@/components/pickup/GroupForms';
import { GroupTaskScreen } from '@/components/pickup/GroupTaskScreen';

export default function GroupSettingsRoute(): ReactNode {
  return (
    <GroupTaskScreen title="Group settings">
      {(group, league) => <GroupSettingsForm group={group} league={league} />}
    </GroupTaskScreen>
  );
}
