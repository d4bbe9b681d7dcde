import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import type { GameImage } from '@homestand/domain/storyImages/storyImage';
import { layout } from '@/constants/theme';
import { CONTENT_WIDTH, fitCommonFontSize, PALETTE } from './canvas';
import { DisplayText, LabelText } from './CanvasText';

const SCORE_WIDTH = 120;
const NAME_LINE_COUNT = 3;

export function MinimalGame({ image: { title, sides, note, footnote } }: { image: GameImage }): ReactNode {
  const nameBox = { width: CONTENT_WIDTH - (sides[0].score === '' ? 0 : SCORE_WIDTH), lineCount: NAME_LINE_COUNT };
  const nameSize = fitCommonFontSize(
    sides.map(({ name }) => name),
    36,
    nameBox,
  );
  const scoreSize = fitCommonFontSize(
    sides.map(({ score }) => score),
    132,
    { width: SCORE_WIDTH - 10 },
  );
  return (
    <View style={styles.content}>
      <LabelText size={13} color={PALETTE.black}>
        {joinDetails([title, note])}
      </LabelText>
      <View style={styles.sides}>
        {sides.map(({ name, caption, score, color, hasLost }, index) => (
          <View key={index} style={[layout.row, styles.side, index > 0 && styles.secondSide]}>
            <View style={[layout.fill, layout.tightStack]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <DisplayText size={nameSize} isMuted={hasLost} numberOfLines={NAME_LINE_COUNT}>
                {name}
              </DisplayText>
              {caption !== null && <LabelText numberOfLines={2}>{caption}</LabelText>}
            </View>
            <DisplayText size={scoreSize} isMuted={hasLost} style={styles.score}>
              {score}
            </DisplayText>
          </View>
        ))}
      </View>
      <LabelText size={10} numberOfLines={2}>
        {footnote}
      </LabelText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: 10 },
  sides: { borderTopWidth: 3, borderBottomWidth: 1, borderColor: PALETTE.black },
  side: { height: 166 },
  secondSide: { borderTopWidth: 1, borderColor: PALETTE.ruleOnLight },
  swatch: { width: 28, height: 4 },
  score: { flexShrink: 0, marginTop: -6 },
});
