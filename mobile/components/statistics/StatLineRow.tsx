import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldErrors } from '@homestand/domain/api/errors';
import { summarizeCounts } from '@homestand/domain/statistics/editStatLines';
import type { StatCounts, StatGroup } from '@homestand/domain/statistics/StatisticsRules';
import type { Player } from '@homestand/domain/teams/team';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { layout, SPACING } from '@/constants/theme';
import { usePlayerStatistics } from '@/hooks/useStatistics';
import { requestConfirmation } from '@/store/confirmation';
import { StatFields } from './StatFields';

export interface StatLineRowProps {
  player: Pick<Player, 'name' | 'number'>;
  group: StatGroup;
  /** Undefined while the player is not in the group. */
  counts: StatCounts | undefined;
  /** By stat key. A row with an error stays open. */
  fieldErrors: FieldErrors;
  isSelected: boolean;
  onToggle: () => void;
  onChange: (changes: StatCounts) => void;
  onRemove: () => void;
}

export function StatLineRow(props: StatLineRowProps): ReactNode {
  const { player, group, counts, fieldErrors, onChange } = props;
  const summary = counts ? summarizeCounts(counts, group) : '';
  const hasFields = group.fields.length > 0;
  const isOpen = counts !== undefined && (props.isSelected || Object.keys(fieldErrors).length > 0);

  async function togglePlayed(): Promise<void> {
    if (!counts) return onChange({});
    const confirmation = {
      title: `Remove ${player.name}?`,
      message: `This clears ${summary}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (summary === '' || (await requestConfirmation(confirmation))) props.onRemove();
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          role="checkbox"
          aria-checked={counts !== undefined}
          label={`${player.name} played`}
          icon={counts ? 'checkmark-circle' : 'ellipse-outline'}
          color={counts ? 'primary' : 'tertiary'}
          onPress={() => void togglePlayed()}
        />
        <View style={layout.fill}>
          <ListRow
            title={player.number === null ? player.name : `${player.number}  ${player.name}`}
            subtitle={summary}
            color={counts ? 'primary' : 'secondary'}
            trailing={hasFields && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="tertiary" />}
            onPress={hasFields ? props.onToggle : () => void togglePlayed()}
          />
        </View>
      </View>
      {isOpen && hasFields && (
        <StatFields
          playerName={player.name}
          fields={group.fields}
          counts={counts}
          fieldErrors={fieldErrors}
          onChange={onChange}
        />
      )}
    </View>
  );
}

/** The row of a player who has a line in the game but has since left the roster. */
export function FormerPlayerRow({
  playerId,
  ...row
}: Omit<StatLineRowProps, 'player'> & { playerId: string }): ReactNode {
  const player = usePlayerStatistics(playerId).data?.player ?? { name: 'Former player', number: null };
  return <StatLineRow player={player} {...row} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gutter },
});
