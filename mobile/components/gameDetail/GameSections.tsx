import type { ReactNode } from 'react';
import { hasScore } from '@homestand/domain/games/game';
import { isGameDetail } from '@homestand/domain/games/gameDetail';
import { canEditVideos } from '@homestand/domain/videos/video';
import { BoardButton } from '@/components/board/BoardButton';
import { GameBracketLink } from '@/components/brackets/BracketLinks';
import { LineScore } from '@/components/games/LineScore';
import { PickupPlayers, PickupRsvp } from '@/components/pickup/PickupGameSections';
import { GameStaffActions } from '@/components/results/GameStaffActions';
import { SheetStatusRow } from '@/components/sheets/SheetStatusRow';
import { SponsorBanner } from '@/components/sponsors/SponsorBanner';
import { BoxScore } from '@/components/statistics/BoxScore';
import { GameVideos } from '@/components/videos/GameVideos';
import { StatScopeContext } from '@/contexts/statScope';
import { useCurrentUser } from '@/store/session';
import { GameInformation } from './GameInformation';
import { Countdown, SeasonComparison } from './GamePreview';
import { HeadToHead } from './HeadToHead';
import type { GameLayoutProps } from './PinnedScore';
import { RecentResults } from './RecentResults';
import { TablePositions } from './TablePositions';
import { Timeline } from './Timeline';

interface GameSectionsProps extends GameLayoutProps {
  /** Stands in for the sections that a game's card has no data for, until the request answers. */
  fallback: ReactNode;
}

/** Everything that scrolls under the score. A game that has not started reads as a preview. */
export function GameSections({ game, playback, isWide, fallback }: GameSectionsProps): ReactNode {
  const user = useCurrentUser();
  const isPreview = !hasScore(game);
  const isPickup = Boolean(game.pickupGroupId);
  return (
    <>
      <GameVideos
        game={game}
        playback={playback}
        hasPoster={!isWide && !playback.playing}
        canEdit={canEditVideos(user, game)}
      />
      {isPickup && game.status === 'scheduled' && <PickupRsvp game={game} />}
      <GameStaffActions game={game} />
      <SheetStatusRow game={game} />
      {isPickup && isPreview && <PickupPlayers game={game} />}
      <Countdown game={game} />
      {game.bracketId ? <GameBracketLink game={game} bracketId={game.bracketId} /> : null}
      {isPreview && <GameInformation game={game} />}
      {!isPreview && game.league && <LineScore game={game} settings={game.league.settings} />}
      {isGameDetail(game) ? (
        <>
          {isPreview && <SeasonComparison game={game} />}
          <Timeline game={game} playback={playback} />
          <StatScopeContext value={{ seasonId: game.seasonId }}>
            {/* A box score without columns lists the line-ups, which PickupPlayers already does. */}
            {(!isPickup ||
              game.boxScore.teams.some(({ tables }) => tables.some(({ columns }) => columns.length > 0))) && (
              <BoxScore boxScore={game.boxScore} />
            )}
          </StatScopeContext>
          <TablePositions game={game} />
          {!isPickup && <RecentResults game={game} />}
          {!isPickup && <HeadToHead game={game} />}
        </>
      ) : (
        fallback
      )}
      {isPickup && !isPreview && <PickupPlayers game={game} />}
      {!isPreview && <GameInformation game={game} />}
      <BoardButton gameId={game.id} />
      {game.sponsors && <SponsorBanner sponsors={game.sponsors} placement="gameDetail" />}
    </>
  );
}
