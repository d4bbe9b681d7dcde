import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemAt } from '@homestand/domain/common/collections';
import { joinDetails } from '@homestand/domain/common/text';
import type { TableImage } from '@homestand/domain/storyImages/storyImage';
import { layout } from '@/constants/theme';
import { CONTENT_HEIGHT, fitFontSize, PALETTE } from './canvas';
import { CanvasCrest } from './CanvasCrest';
import { CanvasTable } from './CanvasTable';
import { DisplayText, LabelText } from './CanvasText';
import { Headline } from './Headline';

/** A longer table needs the height of the large headline and of the featured leader. */
const MAX_SHORT_TABLE_ROWS = 8;
const FOOTNOTE_HEIGHT = 16;
const FEATURED_LEADER_HEIGHT = 146;

interface TableLayoutProps {
  image: TableImage;
  /** Receives the height between the headline and the footnote. */
  children: (height: number) => ReactNode;
}

function TableLayout({ image: { title, rows, footnote }, children }: TableLayoutProps): ReactNode {
  const headlineSize = rows.length > MAX_SHORT_TABLE_ROWS ? 40 : 60;
  return (
    <View style={styles.content}>
      <Headline text={title} maxSize={headlineSize} />
      {children(CONTENT_HEIGHT - headlineSize * 1.1 - (footnote ? FOOTNOTE_HEIGHT : 0))}
      {footnote !== '' && (
        <LabelText size={7} style={styles.footnote}>
          {footnote}
        </LabelText>
      )}
    </View>
  );
}

function FeaturedLeader({ image: { rows, keyColumns } }: { image: TableImage }): ReactNode {
  const leader = getItemAt(rows, 0);
  const figures = keyColumns.map(({ heading, values }) => ({ heading, value: getItemAt(values, 0) }));
  const { heading, value } = getItemAt(figures, figures.length - 1);
  const details = figures.slice(0, -1).map((figure) => `${figure.heading} ${figure.value}`);
  return (
    <View style={styles.leader}>
      <View style={styles.leaderFigures}>
        <CanvasCrest owner={leader} size={84} />
        <DisplayText
          size={fitFontSize(value, 112, { width: 170 })}
          color={PALETTE.gold}
          align="right"
          style={styles.leaderValue}
        >
          {value}
        </DisplayText>
        {heading !== '' && (
          <DisplayText size={16} color={PALETTE.gold} style={styles.leaderUnit}>
            {heading}
          </DisplayText>
        )}
      </View>
      <View style={[layout.fill, styles.leaderName]}>
        <Headline text={leader.name} maxSize={32} />
        <LabelText color={PALETTE.white}>{joinDetails([leader.caption, ...details])}</LabelText>
      </View>
    </View>
  );
}

export function ScoreboardTable({ image }: { image: TableImage }): ReactNode {
  const { rows, keyColumns, hasSoleLeader } = image;
  const isShort = rows.length <= MAX_SHORT_TABLE_ROWS;
  const isLeaderFeatured = hasSoleLeader && isShort && rows.length > 1;
  return (
    <TableLayout image={image}>
      {(height) => (
        <>
          {isLeaderFeatured && <FeaturedLeader image={image} />}
          <CanvasTable
            rows={rows}
            columns={keyColumns}
            height={height - (isLeaderFeatured ? FEATURED_LEADER_HEIGHT : 0)}
            firstRowIndex={isLeaderFeatured ? 1 : 0}
            getRowAppearance={(_row, index) => {
              const isLeader = hasSoleLeader && index === 0;
              return {
                style: { marginBottom: isShort ? 3 : 1, backgroundColor: isLeader ? PALETTE.white : PALETTE.shade },
                theme: isLeader ? 'light' : 'dark',
                primaryColor: PALETTE.black,
                primaryFill: isLeader ? PALETTE.gold : PALETTE.white,
              };
            }}
          />
        </>
      )}
    </TableLayout>
  );
}

export function SummaryTable({ image }: { image: TableImage }): ReactNode {
  return (
    <TableLayout image={image}>
      {(height) => (
        <CanvasTable
          rows={image.rows}
          columns={image.columns}
          height={height}
          getRowAppearance={({ color }, index) =>
            image.hasSoleLeader && index === 0
              ? { style: { backgroundColor: color } }
              : { style: index % 2 === 0 && styles.stripedRow, primaryColor: PALETTE.gold }
          }
        />
      )}
    </TableLayout>
  );
}

export function MinimalTable({ image }: { image: TableImage }): ReactNode {
  return (
    <TableLayout image={image}>
      {(height) => (
        <CanvasTable
          rows={image.rows}
          columns={image.keyColumns.slice(-2)}
          height={height}
          hasCrests={false}
          getRowAppearance={({ color }, index) => ({
            style: index === 0 ? styles.firstRuledRow : styles.ruledRow,
            primaryColor: image.hasSoleLeader && index === 0 ? color : undefined,
          })}
        />
      )}
    </TableLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  footnote: { marginTop: 6 },
  leader: { height: FEATURED_LEADER_HEIGHT, paddingTop: 4 },
  leaderFigures: { height: 84, flexDirection: 'row', alignItems: 'center', gap: 4 },
  leaderValue: { flex: 1, marginTop: -10 },
  leaderUnit: { alignSelf: 'flex-end' },
  leaderName: { justifyContent: 'center' },
  stripedRow: { backgroundColor: PALETTE.panel },
  firstRuledRow: { borderTopWidth: 2, borderColor: PALETTE.black },
  ruledRow: { borderTopWidth: 1, borderColor: PALETTE.ruleOnLight },
});
