import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitNameSuffix } from '@homestand/domain/teams/identity';
import { Text, type TextProps } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';

/** This many characters fit one line of the narrowest column. */
const MIN_LINE_LENGTH = 13;
const NO_BREAK_SPACE = '\u00a0';

/** Wraps to numberOfLines and then truncates, keeping a suffix such as "B" or "U17" visible after the last word. */
export const TeamName = memo(function TeamName({
  name,
  numberOfLines = 2,
  style,
  ...textProps
}: TextProps & { name: string }): ReactNode {
  const [isTruncated, setIsTruncated] = useState(false);
  const { baseName, suffix } = splitNameSuffix(name);
  const fullName = suffix === null ? name : baseName + NO_BREAK_SPACE + suffix;

  function renderText(text: string, lineCount: number): ReactNode {
    return (
      <Text numberOfLines={lineCount} style={[layout.shrink, style]} {...textProps}>
        {text}
      </Text>
    );
  }

  if (suffix === null || name.length <= MIN_LINE_LENGTH * numberOfLines) return renderText(fullName, numberOfLines);
  return (
    <View style={styles.row}>
      {renderText(isTruncated ? baseName : fullName, numberOfLines)}
      {isTruncated && <View>{renderText(suffix, 1)}</View>}
      {/* An invisible, bottom-aligned copy with one more line: its y is negative when fullName needs that line. */}
      <View
        aria-hidden
        style={styles.measurement}
        onLayout={(event) => setIsTruncated(event.nativeEvent.layout.y < -1)}
      >
        {renderText(fullName, numberOfLines + 1)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', flexShrink: 1, maxWidth: '100%', gap: SPACING.tight },
  measurement: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0, pointerEvents: 'none' },
});
