import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyGames } from '@homestand/domain/following/agenda';
import type { FeedTeam } from '@homestand/domain/following/feed';
import { formatLeagueCaption } from '@homestand/domain/leagues/leagueKind';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { CalledOffNotice } from '@/components/games/CalledOffNotice';
import { GameCard } from '@/components/games/GameCard';
import { Crest } from '@/components/teams/Crest';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { layout } from '@/constants/theme';
import { openTeam } from '@/services/navigation';
import { FollowButton } from './FollowButton';
import { TeamAlertsButton } from './TeamAlertsButton';
import { TeamPosition } from './TeamPosition';

export interface TeamPreview {
  /** Only the summary is known until the feed includes the team. */
  team: TeamSummary & Partial<FeedTeam>;
  keyGames: KeyGames;
}

export function TeamPreviewSheet({
  team,
  keyGames: { liveGame, calledOffGame, nextGame, lastResult },
  isOpen,
  onClose,
}: TeamPreview & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);
  const { standing } = team;
  const emptyMessage = team.league
    ? 'Nothing else is scheduled yet.'
    : "This team's games haven't been downloaded yet.";
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={team.name}
      subtitle={team.league && formatLeagueCaption(team.name, team.league)}
    >
      {standing && standing.gamesPlayed > 0 && (
        <View style={layout.row}>
          <Crest owner={team} size={40} />
          <View style={layout.fill}>
            <TeamPosition standing={standing} />
          </View>
        </View>
      )}
      {liveGame && <GameCard game={liveGame} caption="Playing now" />}
      {calledOffGame && <CalledOffNotice game={calledOffGame} teamId={team.id} />}
      {nextGame ? <GameCard game={nextGame} caption="Next" /> : <Notice message={emptyMessage} />}
      {lastResult && <GameCard game={lastResult} caption="Last result" />}
      <View style={layout.tightRow}>
        <Button
          label={`Open ${team.league ? getSportRules(team.league.sport).terms.team : 'team'}`}
          onPress={() => openTeam(team.id)}
          style={layout.fill}
        />
        <TeamAlertsButton teamId={team.id} />
        <FollowButton team={team} />
      </View>
    </Sheet>
  );
}
