// eslint-disable-next-line no-restricted-syntax -- Nothing below this component is a FlashList.
import { memo, useDeferredValue, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { getEntrantName } from '@homestand/domain/brackets/bracket';
import { capitalizeText, formatOrdinal, joinPhrases } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import {
  findTiedRows,
  getRowEntrantId,
  type DivisionStandings,
  type StandingsRow,
} from '@homestand/domain/standings/standings';
import type { StandingsConfig } from '@homestand/domain/standings/totals';
import { describeZoneMark, findZone, getZoneMark, type Zone, type ZoneMark } from '@homestand/domain/standings/zones';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { MedalMark } from '@/components/competitors/MedalMark';
import { FollowMark } from '@/components/following/FollowMark';
import { TeamName } from '@/components/teams/TeamName';
import { DataTable, type DataColumn } from '@/components/ui/DataTable';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { FormBadges } from './FormBadges';
import { RankCell } from './RankCell';
import { useStandingsColumns } from './useStandingsColumns';
import { ZoneSwatch } from './ZoneSwatch';

interface TableRow extends StandingsRow {
  zone: Zone | undefined;
  mark: ZoneMark | null;
  isTied: boolean;
  hasAdjustment: boolean;
}

/** Leaves room for a win percentage and five badges at 320 wide. */
const FORM_VIEW_LEADING_WIDTH = 136;

/** For a full name and a medal. */
const COMPETITOR_EXTRA_WIDTH = 24;

/** One phone screen. The other rows follow in the background. */
const INITIAL_ROW_COUNT = 11;

export const FORM_COLUMN: DataColumn<Pick<StandingsRow, 'form'>> = {
  key: 'form',
  heading: 'Form',
  title: 'form',
  width: 110,
  getText: (row) => row.form.join(' '),
  renderCell: (row) => (row.form.length > 0 ? <FormBadges form={row.form} /> : <Text color="tertiary">–</Text>),
};

function getStatusText({ liveScore, withdrawalMode, player, teamName }: TableRow): string | null {
  if (player) return teamName;
  if (liveScore) return `Live ${liveScore.scoreFor}–${liveScore.scoreAgainst}`;
  return withdrawalMode && 'Withdrawn';
}

function describeTeam(row: TableRow): string {
  const { rank, medal, movement, zone, mark } = row;
  const movementText = movement !== 0 && `${movement > 0 ? 'up' : 'down'} ${Math.abs(movement)}`;
  const zoneText = mark ? describeZoneMark(mark).description : zone?.name;
  return joinPhrases([formatOrdinal(rank), getEntrantName(row), getStatusText(row), medal, movementText, zoneText]);
}

const TeamCell = memo(function TeamCell({ row }: { row: TableRow }): ReactNode {
  const styles = useStyles();
  const statusText = getStatusText(row);
  return (
    <>
      {row.zone && <ZoneSwatch kind={row.zone.kind} style={styles.zone} />}
      <RankCell rank={row.rank} movement={row.movement} mark={row.mark} isTied={row.isTied} />
      <View>
        <EntrantMark entrant={row} size={28} />
        <View style={styles.followMark}>
          <FollowMark teamId={row.teamId} />
        </View>
      </View>
      <View style={[layout.fill, styles.name]}>
        <View style={styles.nameLine}>
          <TeamName name={getEntrantName(row)} color={row.withdrawalMode ? 'tertiary' : 'primary'} />
          {row.hasAdjustment && <Text color="orange">*</Text>}
        </View>
        {statusText !== null && (
          <Text
            variant={row.player ? 'caption' : 'captionStrong'}
            color={row.liveScore ? 'red' : 'tertiary'}
            numberOfLines={1}
          >
            {statusText}
          </Text>
        )}
      </View>
      {row.medal && <MedalMark medal={row.medal} />}
    </>
  );
}, isEqual);

interface StandingsTableProps {
  config: StandingsConfig;
  division: DivisionStandings;
  /** Shows only the ranking column and the form. */
  isFormView?: boolean;
  highlightedTeamIds: readonly string[];
  onTiePress: (teamId: string) => void;
  onRowPress: (row: StandingsRow) => void;
}

export function StandingsTable({
  config,
  division,
  isFormView,
  highlightedTeamIds,
  onTiePress,
  onRowPress,
}: StandingsTableProps): ReactNode {
  const styles = useStyles();
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const rows = division.rows.map((row, index): TableRow => ({
    ...row,
    zone: findZone(division.zones, index + 1),
    mark: getZoneMark(division.zones, row.rankRange),
    isTied: findTiedRows(division.rows, row.teamId).length > 0,
    hasAdjustment: division.adjustments.some(({ teamId }) => teamId === row.teamId),
  }));
  const { terms } = getSportRules(config.sport);
  const { columns, leadingWidth } = useStandingsColumns(config, rows);
  return (
    <DataTable
      label={`${division.name} table`}
      rows={rows.slice(0, rowLimit)}
      getRowKey={getRowEntrantId}
      leadingColumn={{
        heading: capitalizeText(rows[0]?.player ? terms.player : terms.team),
        width: isFormView
          ? FORM_VIEW_LEADING_WIDTH
          : leadingWidth + (rows.some((row) => row.player) ? COMPETITOR_EXTRA_WIDTH : 0),
        getText: describeTeam,
        renderCell: (row) => <TeamCell row={row} />,
      }}
      columns={[...(isFormView ? columns.slice(0, 1) : columns), FORM_COLUMN]}
      rowHeight={rows.some(getStatusText) ? 64 : 56}
      animatesOrder={rows.some((row) => row.liveScore)}
      onRowPress={onRowPress}
      isRowHighlighted={(row) => highlightedTeamIds.includes(row.teamId)}
      renderRowControl={(row) =>
        row.isTied && (
          <Touchable
            aria-label={`Why ${row.teamName} is ${formatOrdinal(row.rank)}`}
            onPress={() => onTiePress(row.teamId)}
            style={styles.tieTarget}
          />
        )
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  zone: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  followMark: { position: 'absolute', top: -4, right: -4, borderRadius: RADII.full, backgroundColor: colors.card },
  name: { paddingLeft: 6, paddingRight: 2 },
  nameLine: { flexDirection: 'row', gap: 2 },
  tieTarget: { flex: 1, width: TOUCH_TARGET },
}));
