import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { sumBy } from '@homestand/domain/common/collections';
import { HAIRLINE, layout, SPACING, TOUCH_TARGET, type ColorRole } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { useFontScale } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';
import { FadingScrollView } from './FadingScrollView';
import { FontScaleLimit } from './FontScaleLimit';
import { SummaryView } from './SummaryView';
import { Text, type TextProps } from './Text';

/** Beyond this, a small phone has no room for a name beside two columns. */
const MAX_FONT_SCALE = 1.6;
const HEADING_HEIGHT = 34;
/** Includes the row's top border. */
const MIN_ROW_HEIGHT = TOUCH_TARGET + 1;
/** Value columns widen, up to MAX_COLUMN_STRETCH times, once the leading column and the gutters have this width. */
const RESERVED_LEADING_WIDTH = 320;
const MAX_COLUMN_STRETCH = 2;

export interface DataColumn<Row> {
  key: string;
  /** The abbreviation on screen. */
  heading: string;
  /** The full name, for screen readers. */
  title: string;
  /** At font scale 1. */
  width: number;
  isEmphasized?: boolean;
  /** Shown unless there is a renderCell, and always read aloud. */
  getText: (row: Row) => string;
  getColor?: (row: Row) => ColorRole;
  renderCell?: (row: Row) => ReactNode;
}

export interface DataTableProps<Row> {
  /** Names the table for screen readers. */
  label: string;
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** The frozen first column. It takes any width that the other columns leave, and its cell supplies its padding. */
  leadingColumn: Pick<DataColumn<Row>, 'heading' | 'width' | 'getText' | 'renderCell'>;
  columns: readonly DataColumn<Row>[];
  /** Frozen at the right, such as runs, hits and errors. */
  trailingColumns?: readonly DataColumn<Row>[];
  /** At font scale 1. */
  rowHeight?: number;
  onRowPress?: (row: Row) => void;
  isRowPressable?: (row: Row) => boolean;
  /** Gives the row the card fill: a followed team, or every second row. */
  isRowHighlighted?: (row: Row, rowIndex: number) => boolean;
  /** Sets the row in bold, for totals. */
  isRowEmphasized?: (row: Row) => boolean;
  /** A second tap target, drawn over the left edge of the leading cell. */
  renderRowControl?: (row: Row) => ReactNode;
  /** Slides rows to their new positions when their order changes. */
  animatesOrder?: boolean;
}

/** Memoised, and without a view around it, because a table has hundreds. */
const TextCell = memo(function TextCell({ width, style, ...props }: TextProps & { width: number }): ReactNode {
  return <Text align="center" numberOfLines={1} style={[style, { width }]} {...props} />;
});

/** A table whose outer columns stay in view while the rest scroll. Screen readers get each row as one sentence. */
export function DataTable<Row>(props: DataTableProps<Row>): ReactNode {
  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <TableContent {...props} />
    </FontScaleLimit>
  );
}

function TableContent<Row>(props: DataTableProps<Row>): ReactNode {
  const { rows, leadingColumn, columns, trailingColumns = [], rowHeight = MIN_ROW_HEIGHT, onRowPress } = props;
  const styles = useStyles();
  const scale = useFontScale();
  const valuesWidth = sumBy([...columns, ...trailingColumns], (column) => column.width);
  const columnScale = Math.max(
    scale,
    Math.min((useContentWidth() - RESERVED_LEADING_WIDTH) / valuesWidth, MAX_COLUMN_STRETCH),
  );
  const headingHeight = Math.round(HEADING_HEIGHT * scale);
  const headingStyle = [styles.cells, { height: headingHeight }];
  const transition = props.animatesOrder ? LinearTransition : undefined;

  // The frozen and scrolling parts are separate views, so only a fixed height keeps their rows aligned.
  const getRowStyle = (row: Row, rowIndex: number): StyleProp<ViewStyle> => [
    styles.row,
    { height: Math.round(rowHeight * scale) },
    props.isRowHighlighted?.(row, rowIndex) && styles.highlighted,
  ];
  const getPressHandler = (row: Row): (() => void) | undefined =>
    onRowPress && props.isRowPressable?.(row) !== false ? () => onRowPress(row) : undefined;

  function describeRow(row: Row): string {
    const values = [...columns, ...trailingColumns].flatMap(({ title, getText }) =>
      // Without the colon, "Inning 1 0" is spoken as one number.
      getText(row) === '' ? [] : `${title.replace(/\d$/, '$&:')} ${getText(row)}`,
    );
    return [leadingColumn.getText(row), ...values].join(', ');
  }

  function getTextProps(column: Partial<DataColumn<Row>>, row: Row): TextProps {
    const isEmphasized = column.isEmphasized || props.isRowEmphasized?.(row);
    return { variant: isEmphasized ? 'bodyStrong' : 'body', color: column.getColor?.(row) };
  }

  const getColumnWidth = (column: DataColumn<Row>): number => Math.floor(column.width * columnScale);

  function renderCell(column: DataColumn<Row>, row: Row): ReactNode {
    const width = getColumnWidth(column);
    const content = column.renderCell?.(row);
    return content ? (
      <View key={column.key} style={[layout.center, { width }]}>
        {content}
      </View>
    ) : (
      <TextCell key={column.key} width={width} {...getTextProps(column, row)}>
        {column.getText(row)}
      </TextCell>
    );
  }

  function renderColumnGroup(group: readonly DataColumn<Row>[]): ReactNode {
    return (
      <View aria-hidden>
        <View style={[headingStyle, styles.endPadding]}>
          {group.map((column) => (
            <TextCell
              key={column.key}
              width={getColumnWidth(column)}
              variant="label"
              color={column.isEmphasized ? 'primary' : 'secondary'}
              style={styles.heading}
            >
              {column.heading}
            </TextCell>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <Animated.View key={props.getRowKey(row)} layout={transition} style={getRowStyle(row, rowIndex)}>
            <SummaryView
              tabIndex={-1}
              onPress={getPressHandler(row)}
              style={[layout.fill, styles.cells, styles.endPadding]}
            >
              {group.map((column) => renderCell(column, row))}
            </SummaryView>
          </Animated.View>
        ))}
      </View>
    );
  }

  return (
    <View role="group" aria-label={props.label} style={styles.table}>
      <View style={[styles.leading, { width: leadingColumn.width * Math.min(scale, 1.25) }]}>
        <View aria-hidden style={[headingStyle, layout.gutter]}>
          <Text variant="label" color="secondary" numberOfLines={1} style={styles.heading}>
            {leadingColumn.heading}
          </Text>
        </View>
        {rows.map((row, rowIndex) => (
          <Animated.View key={props.getRowKey(row)} layout={transition} style={getRowStyle(row, rowIndex)}>
            <SummaryView summary={describeRow(row)} onPress={getPressHandler(row)} style={[layout.fill, styles.cells]}>
              {leadingColumn.renderCell?.(row) ?? (
                <Text numberOfLines={1} style={[layout.fill, layout.gutter]} {...getTextProps(leadingColumn, row)}>
                  {leadingColumn.getText(row)}
                </Text>
              )}
            </SummaryView>
            {props.renderRowControl && <View style={styles.control}>{props.renderRowControl(row)}</View>}
          </Animated.View>
        ))}
      </View>
      <FadingScrollView headingHeight={headingHeight}>{renderColumnGroup(columns)}</FadingScrollView>
      {trailingColumns.length > 0 && <View style={styles.trailing}>{renderColumnGroup(trailingColumns)}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  table: { flexDirection: 'row' },
  leading: { flexGrow: 1 },
  trailing: { borderLeftWidth: HAIRLINE, borderColor: colors.separator },
  row: { borderTopWidth: HAIRLINE, borderColor: colors.separator },
  highlighted: { backgroundColor: colors.card },
  cells: { flexDirection: 'row', alignItems: 'center' },
  endPadding: { paddingRight: SPACING.tight },
  heading: { letterSpacing: 0.4 },
  control: { position: 'absolute', top: 0, bottom: 0, left: 0 },
}));
