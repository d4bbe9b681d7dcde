import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameImage } from '@homestand/domain/storyImages/storyImage';
import { layout } from '@/constants/theme';
import { fitCommonFontSize } from './canvas';
import { CanvasCrest } from './CanvasCrest';
import { DisplayText, LabelText } from './CanvasText';
import { Headline, NoteTag } from './Headline';

const COLUMN_WIDTH = 142;
const NAME_BOX = { width: COLUMN_WIDTH, lineCount: 4 };

export function ScoreboardGame({ image: { title, sides, note, footnote } }: { image: GameImage }): ReactNode {
  const hasScore = sides[0].score !== '';
  const crestSize = hasScore ? 92 : 116;
  const nameSize = fitCommonFontSize(
    sides.map(({ name }) => name),
    hasScore ? 22 : 28,
    NAME_BOX,
  );
  const scoreSize = fitCommonFontSize(
    sides.map(({ score }) => score),
    sides[0].caption === null ? 150 : 116,
    { width: COLUMN_WIDTH - 10 },
  );
  return (
    <View style={styles.content}>
      <Headline text={title} maxSize={hasScore ? 60 : 84} align="center" />
      <View style={styles.sides}>
        {sides.map((side, index) => (
          <View key={index} style={styles.side}>
            <CanvasCrest owner={side} size={crestSize} />
            {hasScore ? (
              <DisplayText
                size={scoreSize}
                style={[{ marginVertical: -scoreSize * 0.06 }, side.hasLost && styles.losingScore]}
              >
                {side.score}
              </DisplayText>
            ) : (
              <View style={styles.gap} />
            )}
            <DisplayText size={nameSize} align="center" numberOfLines={NAME_BOX.lineCount} style={styles.fullWidth}>
              {side.name}
            </DisplayText>
            {side.caption !== null && (
              <LabelText align="center" numberOfLines={2} style={styles.fullWidth}>
                {side.caption}
              </LabelText>
            )}
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, layout.center, { height: crestSize }]}>
          <DisplayText size={hasScore ? 20 : 34}>vs</DisplayText>
        </View>
      </View>
      <View style={styles.footer}>
        {note !== null && <NoteTag text={note} />}
        <LabelText size={10} align="center" numberOfLines={2} style={styles.fullWidth}>
          {footnote}
        </LabelText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-evenly' },
  sides: { flexDirection: 'row', justifyContent: 'space-between' },
  side: { width: COLUMN_WIDTH, alignItems: 'center' },
  losingScore: { opacity: 0.6 },
  gap: { height: 18 },
  fullWidth: { alignSelf: 'stretch' },
  footer: { alignItems: 'center', gap: 6 },
});
