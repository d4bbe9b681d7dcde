import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { useScoreSheet } from '@/hooks/useScoreSheet';
import { useCurrentUser } from '@/store/session';
import { describeSheet } from './describeSheet';

function UploadedSheetRow({ gameId }: { gameId: string }): ReactNode {
  const sheet = useScoreSheet(gameId).data;
  return (
    <Panel style={layout.gutter}>
      <ListRow
        icon="document-text-outline"
        title="Score sheet"
        {...(sheet && sheet.status !== 'none' && describeSheet(sheet))}
        onPress={() => router.push(`/game/${gameId}/sheet`)}
      />
    </Panel>
  );
}

/** Renders nothing unless the game has a sheet that the user may see. */
export function SheetStatusRow({ game }: { game: Game }): ReactNode {
  const canSeeSheet = isStaffOrCaptain(useCurrentUser(), game.leagueId, [game.homeTeamId, game.awayTeamId]);
  return canSeeSheet && game.sheetStatus !== 'none' && <UploadedSheetRow gameId={game.id} />;
}
