import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getItemAt } from '@homestand/domain/common/collections';
import type { TableImageColumn, TableImageRow } from '@homestand/domain/storyImages/storyImage';
import { splitNameSuffix } from '@homestand/domain/teams/identity';
import { layout, type ThemeName } from '@/constants/theme';
import { ThemeContext, useColors, useThemeName } from '@/contexts/theme';
import { fitFontSize } from './canvas';
import { CanvasCrest } from './CanvasCrest';
import { BodyText, DisplayText, LabelText } from './CanvasText';
import { CELL_GAP, computeTableMetrics, HEADING_HEIGHT, type TableMetrics } from './tableMetrics';

const TWO_LINE_HEIGHT_RATIO = 2.4;
const MIN_COMMON_NAME_SIZE = 14;
const ROW_PADDING = 6;
const CAPTION_HEIGHT = 14;

interface RowAppearance {
  style: StyleProp<ViewStyle>;
  /** Set for a row whose fill inverts the design's. */
  theme?: ThemeName;
  primaryColor?: string;
  primaryFill?: string;
}

interface CanvasTableProps {
  rows: readonly TableImageRow[];
  columns: readonly TableImageColumn[];
  height: number;
  /** Rows before this index are drawn elsewhere. */
  firstRowIndex?: number;
  hasCrests?: boolean;
  getRowAppearance: (row: TableImageRow, index: number) => RowAppearance;
}

/** The size at which most names fit on one line, so that only the longest ones differ. */
function getCommonNameSize(rows: readonly TableImageRow[], { fontSize, nameWidth }: TableMetrics): number {
  const sizes = rows
    .map(({ name }) => fitFontSize(name, fontSize, { width: nameWidth }))
    .sort((first, second) => first - second);
  return Math.max(Math.min(fontSize, MIN_COMMON_NAME_SIZE), getItemAt(sizes, Math.floor(sizes.length / 3)));
}

interface NameCellProps {
  row: TableImageRow;
  fontSize: number;
  metrics: TableMetrics;
}

function NameCell({ row: { name, caption }, fontSize, metrics: { nameWidth, rowHeight } }: NameCellProps): ReactNode {
  const nameHeight = rowHeight - ROW_PADDING - (caption ? CAPTION_HEIGHT : 0);
  const wrappedSize = Math.min(
    Math.floor(nameHeight / TWO_LINE_HEIGHT_RATIO),
    fitFontSize(name, fontSize, { width: nameWidth, lineCount: 2 }),
  );
  const size = Math.max(wrappedSize, fitFontSize(name, fontSize, { width: nameWidth }));
  const lineCount = size * TWO_LINE_HEIGHT_RATIO <= nameHeight ? 2 : 1;
  const { baseName, suffix } = lineCount === 1 ? splitNameSuffix(name) : { baseName: name, suffix: null };
  return (
    <View style={styles.nameCell}>
      <View style={styles.name}>
        <DisplayText size={size} numberOfLines={lineCount} style={suffix ? layout.shrink : layout.fill}>
          {baseName}
        </DisplayText>
        {suffix !== null && (
          <DisplayText size={size} style={styles.suffix}>
            {suffix}
          </DisplayText>
        )}
      </View>
      {caption !== null && (
        <BodyText size={Math.max(9, fontSize * 0.42)} isMuted>
          {caption}
        </BodyText>
      )}
    </View>
  );
}

/** A ranked table whose rows and text scale to fill `height`. Each design supplies the look of its rows. */
export function CanvasTable({
  rows,
  columns,
  height,
  firstRowIndex = 0,
  hasCrests = true,
  getRowAppearance,
}: CanvasTableProps): ReactNode {
  const colors = useColors();
  const designTheme = useThemeName();
  if (firstRowIndex === rows.length) return null;
  const metrics = computeTableMetrics(rows.length - firstRowIndex, columns, height);
  const { rowHeight, fontSize, valueSize, crestSize, rankWidth, columnWidths } = metrics;
  const nameSize = getCommonNameSize(rows, metrics);

  function renderRow(row: TableImageRow, rowIndex: number): ReactNode {
    const { style, theme = designTheme, primaryColor, primaryFill } = getRowAppearance(row, rowIndex);
    return (
      <ThemeContext key={row.id} value={theme}>
        <View style={{ height: rowHeight }}>
          <View style={[styles.row, style]}>
            {row.zoneColor && <View style={[styles.zone, { backgroundColor: colors[row.zoneColor] }]} />}
            <DisplayText size={fontSize} isMuted align="center" style={{ width: rankWidth }}>
              {row.rank}
            </DisplayText>
            {hasCrests && <CanvasCrest owner={row} size={crestSize} />}
            <NameCell row={row} fontSize={nameSize} metrics={metrics} />
            {columns.map(({ values, isPrimary }, columnIndex) => (
              <View
                key={columnIndex}
                style={[
                  styles.valueCell,
                  { width: columnWidths[columnIndex] },
                  isPrimary && { backgroundColor: primaryFill },
                ]}
              >
                {isPrimary ? (
                  <DisplayText size={Math.round(fontSize * 1.15)} align="center" color={primaryColor}>
                    {getItemAt(values, rowIndex)}
                  </DisplayText>
                ) : (
                  <BodyText size={valueSize} align="center" isMuted>
                    {getItemAt(values, rowIndex)}
                  </BodyText>
                )}
              </View>
            ))}
          </View>
        </View>
      </ThemeContext>
    );
  }

  return (
    <View>
      <View style={styles.headings}>
        {columns.map(({ heading }, columnIndex) => (
          <LabelText key={columnIndex} size={8} align="center" style={{ width: columnWidths[columnIndex] }}>
            {heading}
          </LabelText>
        ))}
      </View>
      {rows.map(renderRow).slice(firstRowIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { height: HEADING_HEIGHT, flexDirection: 'row', justifyContent: 'flex-end' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  zone: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 2 },
  nameCell: { flex: 1, marginLeft: CELL_GAP },
  name: { flexDirection: 'row', gap: 3 },
  suffix: { flexShrink: 0 },
  valueCell: { alignSelf: 'stretch', justifyContent: 'center' },
});
