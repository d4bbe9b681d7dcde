import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_WIDTH, fitFontSize, PALETTE } from './canvas';
import { DisplayText } from './CanvasText';

/** One line at up to maxSize or, where that would be under half of it, two lines in the same height. */
export function Headline({ text, maxSize, align }: { text: string; maxSize: number; align?: 'center' }): ReactNode {
  const size = Math.max(
    fitFontSize(text, maxSize, { width: CONTENT_WIDTH }),
    fitFontSize(text, maxSize / 2, { width: CONTENT_WIDTH, lineCount: 2 }),
  );
  return (
    <DisplayText size={size} align={align} numberOfLines={size > maxSize / 2 ? 1 : 2}>
      {text}
    </DisplayText>
  );
}

/** How a game was decided, its period or its start. */
export function NoteTag({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.tag}>
      <DisplayText size={18} color={PALETTE.black}>
        {text}
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingTop: 2, paddingBottom: 4, backgroundColor: PALETTE.gold },
});
