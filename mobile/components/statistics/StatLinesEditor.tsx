import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldErrors } from '@homestand/domain/api/errors';
import type { Game } from '@homestand/domain/games/game';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isLineInGroup } from '@homestand/domain/statistics/definitions';
import { removeFromGroup, upsertStatLine } from '@homestand/domain/statistics/editStatLines';
import type { StatGroup } from '@homestand/domain/statistics/StatisticsRules';
import type { StatLine } from '@homestand/domain/statistics/statLine';
import {
  findStatMismatches,
  getStatFieldPath,
  validateStatLines,
  type ScoredGame,
} from '@homestand/domain/statistics/validateStatLines';
import type { Player } from '@homestand/domain/teams/team';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Panel } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { useRoster } from '@/hooks/useTeam';
import { useCurrentUser } from '@/store/session';
import { FormerPlayerRow, StatLineRow, type StatLineRowProps } from './StatLineRow';

interface LinesProps {
  value: StatLine[];
  onChange: (statLines: StatLine[]) => void;
}

interface TeamLinesProps extends LinesProps {
  teamId: string;
  roster: Player[];
  canEditRoster: boolean;
  group: StatGroup;
  fieldErrors: FieldErrors;
}

/** The errors of one line in one group, by stat key. */
function selectLineErrors(fieldErrors: FieldErrors, lineIndex: number, group: StatGroup): FieldErrors {
  return Object.fromEntries(
    group.fields.flatMap(({ key }) => {
      const message = fieldErrors[getStatFieldPath(lineIndex, key)];
      return message ? [[key, message]] : [];
    }),
  );
}

function TeamLines({ teamId, roster, canEditRoster, group, fieldErrors, value, onChange }: TeamLinesProps): ReactNode {
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  // A player who has moved between these two teams is listed under the one played for.
  const playerIds = [...new Set([...roster.map(({ id }) => id), ...value.map(({ playerId }) => playerId)])].filter(
    (playerId) => !value.some((line) => line.playerId === playerId && line.teamId !== teamId),
  );
  if (playerIds.length === 0) {
    const addButton = (
      <Button variant="text" label="Add players" onPress={() => router.push(`/team/${teamId}/roster/paste`)} />
    );
    return <Notice message="This team has no players yet." action={canEditRoster ? addButton : undefined} />;
  }

  const findLineIndex = (playerId: string): number =>
    value.findIndex((line) => line.playerId === playerId && isLineInGroup(line.stats, group));

  function renderRow(playerId: string): ReactNode {
    const lineIndex = findLineIndex(playerId);
    const counts = value[lineIndex]?.stats;
    const isSelected = playerId === selectedPlayerId && counts !== undefined;
    const rowProps: Omit<StatLineRowProps, 'player'> = {
      group,
      counts,
      isSelected,
      fieldErrors: selectLineErrors(fieldErrors, lineIndex, group),
      onToggle() {
        setSelectedPlayerId(isSelected ? null : playerId);
        if (!counts) onChange(upsertStatLine(value, { playerId, teamId }, group));
      },
      onChange(changes) {
        // A row that an error holds open must not close while the error is being corrected.
        if (counts) setSelectedPlayerId(playerId);
        onChange(upsertStatLine(value, { playerId, teamId }, group, changes));
      },
      onRemove: () => onChange(removeFromGroup(value, playerId, group)),
    };
    const player = roster.find(({ id }) => id === playerId);
    return player ? (
      <StatLineRow key={playerId} player={player} {...rowProps} />
    ) : (
      <FormerPlayerRow key={playerId} playerId={playerId} {...rowProps} />
    );
  }

  const addAllPlayers = (): void =>
    onChange(playerIds.reduce((lines, playerId) => upsertStatLine(lines, { playerId, teamId }, group), value));

  return (
    <Panel>
      <SeparatedRows>
        {playerIds.map(renderRow)}
        {playerIds.some((playerId) => findLineIndex(playerId) < 0) && (
          <Button variant="text" icon="checkmark-done" label="Tick everyone" onPress={addAllPlayers} />
        )}
      </SeparatedRows>
    </Panel>
  );
}

interface StatLinesEditorProps extends LinesProps {
  /** With the result as typed so far, which the lines are compared with. */
  game: ScoredGame & Pick<Game, 'id' | 'leagueId' | 'teamId' | 'pickupGroupId'>;
  settings: GameSettings;
}

/** Optional player lines for a result form. It shows what validateStatLines finds as the user types. */
export function StatLinesEditor({ game, settings, ...lines }: StatLinesEditorProps): ReactNode {
  const { sideOrder, statistics } = getSportRules(game.sport);
  const groups = statistics.getGroups(settings);
  const teamOptions = sideOrder.map((side) => ({ value: game[`${side}Team`].id, label: game[`${side}Team`].name }));
  const [page, setPage] = useState({ teamId: game.teamId ?? game[`${sideOrder[0]}Team`].id, groupIndex: 0 });
  const { teamId, groupIndex } = page;
  const group = groups[groupIndex];
  const rosterQuery = useRoster(teamId, game.pickupGroupId ? game.id : undefined);
  const user = useCurrentUser();
  // A pickup side and a standalone team's opponent have no roster.
  const hasRoster = !game.pickupGroupId && (game.teamId ?? teamId) === teamId;

  const fieldErrors = validateStatLines(game.sport, settings, lines.value);
  const mismatches = findStatMismatches(game, lines.value);
  const hiddenErrorPage = lines.value
    .flatMap((line, lineIndex) =>
      groups.flatMap((candidate, index) =>
        Object.keys(selectLineErrors(fieldErrors, lineIndex, candidate)).length > 0
          ? [{ teamId: line.teamId, groupIndex: index }]
          : [],
      ),
    )
    .find((errorPage) => errorPage.teamId !== teamId || errorPage.groupIndex !== groupIndex);

  return (
    <View style={layout.stack}>
      <PillSwitch
        label="Team"
        options={teamOptions}
        value={teamId}
        onChange={(id) => setPage({ ...page, teamId: id })}
      />
      {groups.length > 1 && (
        <SelectorStrip
          label="Statistics"
          options={groups.map(({ label }, index) => ({ value: index, label }))}
          value={groupIndex}
          onChange={(index) => setPage({ ...page, groupIndex: index })}
        />
      )}
      {hiddenErrorPage && (
        <Notice
          tone="error"
          message="A number in another list needs correcting."
          action={<Button variant="destructiveText" label="Show" onPress={() => setPage(hiddenErrorPage)} />}
        />
      )}
      <QueryBoundary query={rosterQuery} skeleton={<SkeletonRows count={4} />}>
        {({ players }) =>
          group && (
            <TeamLines
              key={`${teamId} ${group.key}`}
              teamId={teamId}
              roster={players}
              canEditRoster={hasRoster && isStaffOrCaptain(user, game.leagueId, [teamId])}
              group={group}
              fieldErrors={fieldErrors}
              {...lines}
            />
          )
        }
      </QueryBoundary>
      {mismatches.length > 0 && <Notice tone="warning" message={`${mismatches.join('\n')}\nYou can still save.`} />}
    </View>
  );
}
