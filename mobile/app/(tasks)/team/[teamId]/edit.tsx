import type { ReactNode } from 'react';
import { TeamForm } from '@/components/teamEditing/TeamForm';
import { TeamEditorScreen } from '@/components/teamEditing/TeamEditorScreen';

export default function EditTeamRoute(): ReactNode {
  return (
    <TeamEditorScreen title={(terms) => `Edit ${terms.team}`}>
      {({ team }) => <TeamForm team={team} />}
    </TeamEditorScreen>
  );
}
