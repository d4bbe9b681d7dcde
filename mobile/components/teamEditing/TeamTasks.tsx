import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

const TASKS = [
  {
    path: 'edit',
    icon: 'color-palette-outline',
    title: 'Name, colour and logo',
    subtitle: 'How it looks everywhere',
  },
  { path: 'roster', icon: 'shirt-outline', title: 'Roster', subtitle: 'Add, edit and remove names' },
  { path: 'members', icon: 'people-outline', title: 'Captains and members', subtitle: 'Invite people with a link' },
] as const;

/** onOpen receives a path relative to /team/:teamId/. */
export function TeamTaskRows({
  onOpen,
  children,
}: {
  onOpen: (path: string) => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <SeparatedRows>
      {TASKS.map(({ path, ...row }) => (
        <ListRow key={path} {...row} onPress={() => onOpen(path)} />
      ))}
      {children}
    </SeparatedRows>
  );
}

interface TeamTasksSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  team: TeamSummary;
  /** Additional rows. */
  children?: ReactNode;
}

export function TeamTasksSheet({ team, children, ...sheet }: TeamTasksSheetProps): ReactNode {
  function openTask(path: string): void {
    sheet.onClose();
    router.push(`/team/${team.id}/${path}`);
  }

  return (
    <Sheet {...sheet} subtitle={team.name}>
      <TeamTaskRows onOpen={openTask}>{children}</TeamTaskRows>
    </Sheet>
  );
}
