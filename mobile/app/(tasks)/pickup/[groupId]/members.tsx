import type { ReactNode } from 'react';
import { GroupMembers } from '@/components/pickup/GroupMembers';
import { GroupTaskScreen } from '@/components/pickup/GroupTaskScreen';

export default function GroupMembersRoute(): ReactNode {
  return (
    <GroupTaskScreen title="Members" allowsMembers>
      {(group) => <GroupMembers group={group} />}
    </GroupTaskScreen>
  );
}
