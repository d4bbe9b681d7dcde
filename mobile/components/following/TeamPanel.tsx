import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { getOpposingSide } from '@homestand/domain/common/sides';
import type { KeyGames } from '@homestand/domain/following/agenda';
import type { FeedTeam } from '@homestand/domain/following/feed';
import { getTeamSide, type Game } from '@homestand/domain/games/game';
import { formatOwnMatchup } from '@homestand/domain/games/gameLabels';
import { formatLeagueCaption } from '@homestand/domain/leagues/leagueKind';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { useGameLabel } from '@/components/games/GameCard';
import { TeamName } from '@/components/teams/TeamName';
import { TeamRow } from '@/components/teams/TeamRow';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useStartLabels } from '@/hooks/useStartLabels';
import { openGame, openTeam } from '@/services/navigation';
import { describeResult } from './describeResult';
import { TeamAlertsButton } from './TeamAlertsButton';
import { TeamPosition } from './TeamPosition';

function KeyGameRow({ label, game, teamId }: { label: string; game: Game; teamId: string }): ReactNode {
  const start = useStartLabels(game);
  const side = getTeamSide(game, teamId) ?? 'home';
  const opponent = game[`${getOpposingSide(side)}Team`];
  const result = game.status === 'final' ? describeResult(game, teamId) : null;
  return (
    <Touchable
      summary={`${label}: ${useGameLabel(game)}`}
      onPress={() => openGame(game.id)}
      style={[layout.row, styles.row]}
    >
      <FontScaleLimit>
        <Text variant="label" color="secondary" style={styles.label}>
          {label}
        </Text>
        <EntrantMark entrant={getSideEntrant(game, game.homePlayer ? side : getOpposingSide(side))} size={24} />
        <View style={layout.fill}>
          <TeamName
            name={game.homePlayer ? formatOwnMatchup(game, side) : `${side === 'home' ? 'vs' : 'at'} ${opponent.name}`}
          />
        </View>
        <View>
          <Text variant="rowStrong" color={result?.color} align="right">
            {result?.label ?? start?.time ?? 'No date yet'}
          </Text>
          {start && (
            <Text variant="caption" color="secondary" align="right">
              {result || start.zone === null ? start.date : `${start.date} · ${start.zone}`}
            </Text>
          )}
        </View>
      </FontScaleLimit>
    </Touchable>
  );
}

export function TeamPanel({
  team,
  keyGames: { lastResult, nextGame },
  isScheduleLoaded,
}: {
  team: FeedTeam;
  keyGames: KeyGames;
  isScheduleLoaded: boolean;
}): ReactNode {
  const { id, name, league, standing } = team;
  const sportRules = getSportRules(league.sport);
  return (
    <Panel role="group" aria-label={name}>
      <SeparatedRows style={layout.gutter}>
        <TeamRow
          team={team}
          subtitle={`${sportRules.name} · ${formatLeagueCaption(team.name, league)}`}
          onPress={() => openTeam(id)}
          control={<TeamAlertsButton teamId={id} color="secondary" />}
        />
        {standing && standing.gamesPlayed > 0 && (
          <View style={styles.row}>
            <TeamPosition standing={standing} />
          </View>
        )}
        {lastResult && <KeyGameRow label="Last" game={lastResult} teamId={id} />}
        {nextGame ? (
          <KeyGameRow label="Next" game={nextGame} teamId={id} />
        ) : (
          <View style={[layout.row, styles.row]}>
            <Text color="secondary">
              {isScheduleLoaded ? `No ${sportRules.terms.game} scheduled` : "The schedule hasn't been downloaded yet."}
            </Text>
          </View>
        )}
      </SeparatedRows>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.inner },
  label: { minWidth: 32 },
});
