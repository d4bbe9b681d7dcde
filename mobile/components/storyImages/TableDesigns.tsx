import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemAt } from '@homestand/domain/common/collections';
import { joinDetails } from '@homestand/domain/common/text';
import type { TableImage } from '@homestand/domain/storyImages/storyImage';
import { layout } from '@/constants/theme';
import { CONTENT_HEIGHT, CONTENT_WIDTH, fitFontSize, PALETTE } from './canvas';
import { CanvasCrest } from './CanvasCrest';
import { CanvasTable } from './CanvasTable';
import { DisplayText, LabelText } from './CanvasText';
import { Headline } from './Headline';

const FOOTNOTE_HEIGHT = 16;

/** The more rows, the less height is left for the headline and for a featured leader. */
function getProportions({ rows }: TableImage): { headlineSize: number; leaderHeight: number; rowGap: number } {
  if (rows.length <= 3) return { headlineSize: 84, leaderHeight: 210, rowGap: 4 };
  if (rows.length <= 8) return { headlineSize: 60, leaderHeight: 146, rowGap: 3 };
  return { headlineSize: 40, leaderHeight: 0, rowGap: 1 };
}

interface TableLayoutProps {
  image: TableImage;
  /** Receives the height between the headline and the footnote. */
  children: (height: number) => ReactNode;
}

function TableLayout({ image, children }: TableLayoutProps): ReactNode {
  const { title, footnote } = image;
  const { headlineSize } = getProportions(image);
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

function FeaturedLeader({ image: { rows, keyColumns }, height }: { image: TableImage; height: number }): ReactNode {
  const leader = getItemAt(rows, 0);
  const figures = keyColumns.map(({ values, ...column }) => ({ ...column, value: getItemAt(values, 0) }));
  const primaryFigure = figures.find(({ isPrimary }) => isPrimary) ?? getItemAt(figures, figures.length - 1);
  const { heading, value } = primaryFigure;
  const details = figures
    .filter((figure) => figure !== primaryFigure)
    .map((figure) => `${figure.heading} ${figure.value}`);
  const crestSize = height * 0.56;
  const valueSize = fitFontSize(value, crestSize * 1.36, {
    width: CONTENT_WIDTH - crestSize - 24 - heading.length * 8,
  });
  return (
    <View style={[styles.leader, { height }]}>
      <View style={styles.leaderFigures}>
        <CanvasCrest owner={leader} size={crestSize} />
        <View style={styles.leaderValue}>
          {/* The margins trim the line to the height of its digits. */}
          <DisplayText
            size={valueSize}
            color={PALETTE.gold}
            style={{ marginTop: -valueSize * 0.24, marginBottom: -valueSize * 0.14 }}
          >
            {value}
          </DisplayText>
          <DisplayText size={16} color={PALETTE.gold}>
            {heading}
          </DisplayText>
        </View>
      </View>
      <View style={[layout.fill, styles.leaderName]}>
        <Headline text={leader.name} maxSize={height * 0.21} />
        <LabelText color={PALETTE.white}>{joinDetails([leader.caption, ...details])}</LabelText>
      </View>
    </View>
  );
}

export function ScoreboardTable({ image }: { image: TableImage }): ReactNode {
  const { rows, keyColumns, hasSoleLeader } = image;
  const { leaderHeight, rowGap } = getProportions(image);
  const isLeaderFeatured = hasSoleLeader && leaderHeight > 0;
  return (
    <TableLayout image={image}>
      {(height) => (
        <>
          {isLeaderFeatured && <FeaturedLeader image={image} height={leaderHeight} />}
          <CanvasTable
            rows={rows}
            columns={keyColumns}
            height={height - (isLeaderFeatured ? leaderHeight : 0)}
            firstRowIndex={isLeaderFeatured ? 1 : 0}
            getRowAppearance={(_row, index) => {
              const isLeader = hasSoleLeader && index === 0;
              return {
                style: { marginBottom: rowGap, backgroundColor: isLeader ? PALETTE.white : PALETTE.shade },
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
          columns={image.keyColumns}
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
  leader: { paddingTop: 4 },
  leaderFigures: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  leaderValue: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  leaderName: { justifyContent: 'center' },
  stripedRow: { backgroundColor: PALETTE.panel },
  firstRuledRow: { borderTopWidth: 2, borderColor: PALETTE.black },
  ruledRow: { borderTopWidth: 1, borderColor: PALETTE.ruleOnLight },
});
