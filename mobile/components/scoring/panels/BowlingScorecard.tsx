import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatOrdinal } from '@homestand/domain/common/text';
import { FRAME_COUNT, type Scorecard } from '@homestand/domain/sports/bowling/frames';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { HAIRLINE, layout } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

const MARK_NAMES: Record<string, string> = { X: 'strike', '/': 'spare', '-': 'miss' };

function describeScorecard({ frames, frameNumber, total }: Scorecard): string {
  const frameTexts = frames.map(
    ({ marks, runningTotal }, index) =>
      `${formatOrdinal(index + 1)}: ${marks.map((mark) => MARK_NAMES[mark] ?? mark).join(', ')}, total ${runningTotal}`,
  );
  return [`Frame ${frameNumber}, ${total} pins`, ...frameTexts].join('. ');
}

/** One game's ten frames. The frame of the next ball is inverted. */
export function BowlingScorecard({ scorecard }: { scorecard: Scorecard }): ReactNode {
  const styles = useStyles();
  const { frames, frameNumber, standingPins } = scorecard;
  return (
    <Panel accessible role="img" aria-label={describeScorecard(scorecard)} style={styles.card}>
      {Array.from({ length: FRAME_COUNT }, (_value, index) => {
        const frame = frames[index];
        const isCurrent = standingPins > 0 && index + 1 === frameNumber;
        const textProps = {
          allowFontScaling: false,
          color: isCurrent ? 'page' : frame ? 'primary' : 'tertiary',
        } as const;
        return (
          <View
            key={index}
            style={[
              layout.center,
              index === FRAME_COUNT - 1 ? styles.lastFrame : styles.frame,
              isCurrent && styles.current,
            ]}
          >
            <Text variant="caption" {...textProps}>
              {frame ? frame.marks.join(' ') : index + 1}
            </Text>
            {frame && (
              <Text variant="captionStrong" {...textProps}>
                {frame.runningTotal}
              </Text>
            )}
          </View>
        );
      })}
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: 'row', height: 40 },
  frame: { flex: 1, borderRightWidth: HAIRLINE, borderColor: colors.separator },
  lastFrame: { flex: 1.4 },
  current: { backgroundColor: colors.primary },
}));
