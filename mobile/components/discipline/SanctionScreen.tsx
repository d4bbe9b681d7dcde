import type { ReactNode } from 'react';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { EditedItemBoundary } from '@/components/forms/EditedItemBoundary';
import { EmptyRoster } from '@/components/teamEditing/EmptyRoster';
import { TeamEditorScreen } from '@/components/teamEditing/TeamEditorScreen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useTeamSanctions } from '@/hooks/useSanctions';
import { SanctionForm } from './SanctionForm';

export function SanctionScreen({ teamId, sanctionId }: { teamId: string; sanctionId?: string }): ReactNode {
  const query = useTeamSanctions(teamId);
  return (
    <TeamEditorScreen title={sanctionId ? 'Edit sanction' : 'New sanction'}>
      {(editor) => (
        <AccessBoundary
          isAllowed={(user) => isLeagueStaff(user, editor.team.leagueId)}
          message="Only league staff can change sanctions."
        >
          <QueryBoundary query={query}>
            {({ sanctions }) => (
              <EditedItemBoundary items={sanctions} itemId={sanctionId}>
                {(sanction) =>
                  sanction || editor.players.length > 0 ? (
                    <SanctionForm {...editor} teamSanctions={sanctions} sanction={sanction} />
                  ) : (
                    <EmptyRoster team={editor.team} terms={editor.terms} />
                  )
                }
              </EditedItemBoundary>
            )}
          </QueryBoundary>
        </AccessBoundary>
      )}
    </TeamEditorScreen>
  );
}
