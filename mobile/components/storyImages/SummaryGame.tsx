import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameImage, GameImageSide } from '@homestand/domain/storyImages/storyImage';
import { layout } from '@/constants/theme';
import { fitFontSize, PALETTE } from './canvas';
import { CanvasCrest } from './CanvasCrest';
import { BodyText, DisplayText, LabelText } from './CanvasText';
import { Headline, NoteTag } from './Headline';

const NAME_BOX = { width: 170, lineCount: 2 };
const LINE_CREST_SIZE = 22;

function SideBanner({ side }: { side: GameImageSide }): ReactNode {
  return (
    <LinearGradient
      colors={[side.color, `${side.color}${side.hasLost ? '26' : '99'}`]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.banner}
    >
      <CanvasCrest owner={side} size={50} />
      <View style={layout.fill}>
        <DisplayText size={Math.max(14, fitFontSize(side.name, 24, NAME_BOX))} numberOfLines={3}>
          {side.name}
        </DisplayText>
        {side.caption !== null && <LabelText numberOfLines={2}>{side.caption}</LabelText>}
      </View>
      <DisplayText size={side.score.length > 2 ? 48 : 60} isMuted={side.hasLost} style={styles.fixed}>
        {side.score}
      </DisplayText>
    </LinearGradient>
  );
}

function LineScore({ image: { sides, lineScoreColumns } }: { image: GameImage }): ReactNode {
  const valueSize = lineScoreColumns.length > 12 ? 14 : 18;
  return (
    <View style={[styles.panel, styles.lineScore]}>
      <View style={styles.lineCrests}>
        {sides.map((side, index) => (
          <View key={index} style={styles.lineCell}>
            <CanvasCrest owner={side} size={LINE_CREST_SIZE} />
          </View>
        ))}
      </View>
      {lineScoreColumns.map(({ label, isTotal }, columnIndex) => (
        <View key={columnIndex} style={layout.fill}>
          <LabelText align="center">{label}</LabelText>
          {sides.map(({ lineScoreValues }, index) => (
            <View key={index} style={styles.lineCell}>
              <DisplayText size={valueSize} align="center" color={isTotal ? PALETTE.gold : undefined}>
                {lineScoreValues[columnIndex]}
              </DisplayText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Scorers({ side }: { side: GameImageSide }): ReactNode {
  return (
    <View style={[layout.fill, styles.panel, styles.scorers, { borderColor: side.color }]}>
      <LabelText size={8}>{side.name}</LabelText>
      {side.scorers.map(({ name, detail }, index) => (
        <View key={index} style={layout.tightRow}>
          <BodyText size={11} style={layout.fill}>
            {name}
          </BodyText>
          <BodyText size={10} color={PALETTE.gold} style={styles.scorerDetail}>
            {detail}
          </BodyText>
        </View>
      ))}
    </View>
  );
}

export function SummaryGame({ image }: { image: GameImage }): ReactNode {
  const { title, sides, note, lineScoreColumns, footnote } = image;
  const scoringSides = sides.filter(({ scorers }) => scorers.length > 0);
  const hasDetails = lineScoreColumns.length > 0 || scoringSides.length > 0;
  return (
    <View style={styles.content}>
      <View style={hasDetails ? styles.headlineRow : styles.headlineStack}>
        <Headline text={title} maxSize={hasDetails ? 56 : 84} />
        {note !== null && <NoteTag text={note} />}
      </View>
      {sides.map((side, index) => (
        <SideBanner key={index} side={side} />
      ))}
      {lineScoreColumns.length > 0 && <LineScore image={image} />}
      {scoringSides.length > 0 && (
        <View style={styles.scorerPanels}>
          {scoringSides.map((side) => (
            <Scorers key={side.id} side={side} />
          ))}
        </View>
      )}
      <LabelText numberOfLines={2}>{footnote}</LabelText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: 6, paddingBottom: 4 },
  headlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  headlineStack: { alignItems: 'flex-start', paddingBottom: 12 },
  banner: {
    flexGrow: 1,
    flexBasis: 68,
    maxHeight: 124,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  fixed: { flexShrink: 0 },
  panel: { paddingHorizontal: 10, paddingVertical: 8, backgroundColor: PALETTE.panel },
  lineScore: { flexDirection: 'row' },
  lineCrests: { justifyContent: 'flex-end', paddingRight: 6 },
  lineCell: { height: LINE_CREST_SIZE + 4, justifyContent: 'center' },
  scorerPanels: { flexDirection: 'row', gap: 6 },
  scorers: { gap: 3, borderTopWidth: 2 },
  scorerDetail: { maxWidth: '55%' },
});
