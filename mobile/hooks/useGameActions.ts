import { router } from 'expo-router';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { capitalizeText } from '@homestand/domain/common/text';
import { getLeagueKind, hasScore, type Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getUnplayedStatus } from '@homestand/domain/scheduling/scheduleChange';
import { getSportRules } from '@homestand/domain/sports/registry';
import { canScoreGame, isLeagueStaff } from '@homestand/domain/users/user';
import type { IconName } from '@/components/ui/Icon';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import type { Confirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import { useApiMutation } from './useApiMutation';
import { usePrintSheet } from './usePrintSheet';

const EDIT_LABELS = {
  league: 'Change time or venue',
  pickup: 'Change time, place or limit',
  standalone: 'Change opponent, time or place',
};

export interface GameAction {
  label: string;
  icon: IconName;
  /** Asked before `run`. */
  confirmation?: Confirmation;
  run: () => void;
}

/** What the current user may do to the game, the main action first. */
export function useGameActions(game: Game): GameAction[] {
  const user = useCurrentUser();
  const { terms, sheet: sheetFormat } = getSportRules(game.sport);
  const term = terms.game;
  const printSheet = usePrintSheet(game);
  const announceChange = (change: string): void => showToast(`${capitalizeText(term)} ${change}`);
  const updateGame = useApiMutation(scheduleApi.updateGame, ({ status }) =>
    announceChange(status === 'cancelled' ? 'cancelled' : 'reinstated'),
  );
  const resetGame = useApiMutation(resultsApi.resetGame, () => announceChange('reset'));
  const deleteGame = useApiMutation(gamesApi.deleteGame, () => {
    announceChange('deleted');
    navigateBack();
  });
  if (!canScoreGame(user, game)) return [];

  const params = { gameId: game.id };
  const openTask = (path: string): void => router.push(`/game/${game.id}/${path}`);
  const isStaff = isLeagueStaff(user, game.leagueId);
  const { status } = game;
  const hasSheets = !game.pickupGroupId;
  const actions: (GameAction | false)[] = [
    status !== 'final' &&
      status !== 'cancelled' && { label: 'Enter result', icon: 'create-outline', run: () => openTask('result') },
    isStaff && status === 'final' && { label: 'Correct result', icon: 'create-outline', run: () => openTask('result') },
    isStaff &&
      status === 'final' &&
      !game.forfeitedBy && { label: 'Edit timeline', icon: 'pencil-outline', run: () => openTask('events') },
    isStaff &&
      status === 'cancelled' && {
        label: `Reinstate ${term}`,
        icon: 'arrow-undo-outline',
        run: () => updateGame.mutate({ params, body: { status: getUnplayedStatus(game) } }),
      },
    hasSheets &&
      status !== 'cancelled' &&
      game.sheetStatus === 'none' && {
        label: 'Upload score sheet',
        icon: 'camera-outline',
        run: () => openTask('sheet'),
      },
    hasSheets &&
      sheetFormat !== undefined &&
      (status === 'scheduled' || status === 'live') && {
        label: 'Print score sheet',
        icon: 'print-outline',
        run: printSheet,
      },
    isStaff &&
      status !== 'cancelled' && {
        label: status === 'postponed' ? 'Set a new date' : EDIT_LABELS[getLeagueKind(game)],
        icon: 'calendar-outline',
        run: () => openTask('schedule'),
      },
    isStaff &&
      status === 'scheduled' && {
        label: 'Postpone',
        icon: 'time-outline',
        run: () => openTask('schedule?action=postpone'),
      },
    isStaff && { label: 'Result history', icon: 'list-outline', run: () => openTask('history') },
    isStaff &&
      (status === 'scheduled' || status === 'postponed') && {
        label: `Cancel ${term}`,
        icon: 'close-circle-outline',
        confirmation: {
          title: `Cancel this ${term}?`,
          message: game.bracketId
            ? "Nobody goes through to the next round until you reinstate it. If one side didn't turn up, enter a forfeit as the result instead."
            : "It stays on the schedule as cancelled and doesn't count in the table. You can reinstate it later.",
          confirmLabel: `Cancel ${term}`,
        },
        run: () => updateGame.mutate({ params, body: { status: 'cancelled' } }),
      },
    isStaff &&
      hasScore(game) && {
        label: 'Reset to not played',
        icon: 'refresh-outline',
        confirmation: {
          title: `Reset this ${term}?`,
          message:
            "Its score, timeline and player statistics are removed, and it goes back on the schedule. This can't be undone.",
          confirmLabel: 'Reset',
        },
        run: () => resetGame.mutate({ params }),
      },
    // A bracket would create its game again.
    isStaff &&
      !game.bracketId && {
        label: `Delete ${term}`,
        icon: 'trash-outline',
        confirmation: {
          title: `Delete this ${term}?`,
          message: `${formatMatchup(game)} is removed with its result, statistics and videos, and links to it stop working. This can't be undone.`,
          confirmLabel: 'Delete',
        },
        run: () => deleteGame.mutate({ params }),
      },
  ];
  return actions.filter((action) => action !== false);
}
