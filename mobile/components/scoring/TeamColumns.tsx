import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '@homestand/domain/common/sides';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { TeamName } from '@/components/teams/TeamName';
import { layout, SPACING } from '@/constants/theme';
import { PadButton, PadRow, type PadButtonProps } from './PadButton';
import type { PanelProps } from './SportConsole';

export interface TeamAction extends Omit<PadButtonProps, 'onPress' | 'fillColor'> {
  /** Its side defaults to the column's. */
  draft: EventDraft;
  canChangeSide?: boolean;
}

export const SUBSTITUTION_ACTION: TeamAction = {
  label: 'Sub',
  'aria-label': 'Sub (substitution)',
  icon: 'swap-vertical',
  draft: { type: 'sub' },
};

/** One team's keys. The first row takes the team's colour. */
export function TeamPad({ scoring, side, rows }: PanelProps & { side: Side; rows: TeamAction[][] }): ReactNode {
  const team = scoring.game[`${side}Team`];
  return rows.map((actions, rowIndex) => (
    <PadRow key={rowIndex}>
      {actions.map(({ draft, canChangeSide, ...button }) => {
        const label = button['aria-label'] ?? button.label;
        return (
          <PadButton
            key={button.label}
            {...button}
            aria-label={draft.side || canChangeSide ? label : `${label}, ${getSideName(scoring.game, side)}`}
            fillColor={rowIndex === 0 ? team.color : undefined}
            onPress={() => scoring.startEvent({ side, ...draft }, { canChangeSide })}
          />
        );
      })}
    </PadRow>
  ));
}

interface TeamColumnsProps extends PanelProps {
  getRows: (side: Side) => TeamAction[][];
  /** Beside the team's name, such as its fouls. */
  renderDetail?: (side: Side) => ReactNode;
}

/** A column of keys per team, in the order of the score above. */
export function TeamColumns({ scoring, getRows, renderDetail }: TeamColumnsProps): ReactNode {
  const { game } = scoring;
  return (
    <View style={styles.columns}>
      {getSportRules(game.sport).sideOrder.map((side) => (
        <View key={side} style={[layout.fill, layout.tightStack]}>
          <View style={[layout.tightRow, styles.heading]}>
            <View style={layout.fill}>
              <TeamName
                name={getSideName(game, side)}
                variant="captionStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              />
            </View>
            {renderDetail?.(side)}
          </View>
          <TeamPad scoring={scoring} side={side} rows={getRows(side)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.inner },
  heading: { paddingHorizontal: 2 },
});
