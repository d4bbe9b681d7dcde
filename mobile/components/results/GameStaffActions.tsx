import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { canScoreLive, ScoringEntry } from '@/components/scoring/ScoringEntry';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet } from '@/components/ui/Sheet';
import { layout } from '@/constants/theme';
import { useGameActions, type GameAction } from '@/hooks/useGameActions';
import { useResultHistory } from '@/hooks/useResultHistory';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';

async function runAction({ confirmation, run }: GameAction): Promise<void> {
  if (!confirmation || (await requestConfirmation({ isDestructive: true, cancelLabel: 'Keep it', ...confirmation })))
    run();
}

function MismatchNotice({ gameId }: { gameId: string }): ReactNode {
  const mismatches = useResultHistory(gameId).data?.mismatches ?? [];
  return mismatches.length > 0 && <Notice tone="warning" message={mismatches.join('\n')} />;
}

/** The main action, and a sheet with the others. Renders nothing for a user who may not change the game. */
export function GameStaffActions({ game }: { game: Game }): ReactNode {
  const user = useCurrentUser();
  const [mainAction, ...otherActions] = useGameActions(game);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A scorer whose sign-in has expired has no actions, and can still have unsent events.
  if (!mainAction) return <ScoringEntry game={game} />;

  const isFinal = game.status === 'final';
  const sheetTitle = `Manage ${getSportRules(game.sport).terms.game}`;
  return (
    <View style={layout.stack}>
      <ScoringEntry game={game} />
      <AdaptiveRow>
        <Button
          variant={isFinal || canScoreLive(user, game) ? 'outlined' : 'primary'}
          label={mainAction.label}
          icon={mainAction.icon}
          onPress={() => void runAction(mainAction)}
          style={layout.grow}
        />
        {otherActions.length > 0 && (
          <Button
            variant="outlined"
            label="Manage"
            icon="ellipsis-horizontal"
            aria-label={sheetTitle}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </AdaptiveRow>
      {isFinal && isLeagueStaff(user, game.leagueId) && <MismatchNotice gameId={game.id} />}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={sheetTitle}
        subtitle={formatMatchup(game)}
      >
        <SeparatedRows>
          {otherActions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              {...(action.confirmation && { color: 'red', trailing: null })}
              onPress={() => {
                setIsSheetOpen(false);
                void runAction(action);
              }}
            />
          ))}
        </SeparatedRows>
      </Sheet>
    </View>
  );
}
