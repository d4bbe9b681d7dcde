import { memo, type ReactNode } from 'react';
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

interface FrameCellProps {
  frameNumber: number;
  /** Undefined before the frame's first ball. */
  marks?: string;
  runningTotal?: number;
  isCurrent: boolean;
}

const FrameCell = memo(function FrameCell({ frameNumber, marks, runningTotal, isCurrent }: FrameCellProps): ReactNode {
  const styles = useStyles();
  const isStarted = marks !== undefined;
  const textProps = {
    allowFontScaling: false,
    color: isCurrent ? 'page' : isStarted ? 'primary' : 'tertiary',
  } as const;
  return (
    <View
      style={[
        layout.center,
        frameNumber === FRAME_COUNT ? styles.lastFrame : styles.frame,
        isCurrent && styles.current,
      ]}
    >
      <Text variant="caption" {...textProps}>
        {marks ?? frameNumber}
      </Text>
      {isStarted && (
        <Text variant="captionStrong" {...textProps}>
          {runningTotal}
        </Text>
      )}
    </View>
  );
});

/** One game's ten frames. The frame of the next ball is inverted. */
export function BowlingScorecard({ scorecard }: { scorecard: Scorecard }): ReactNode {
  const styles = useStyles();
  const { frames, frameNumber, standingPins } = scorecard;
  return (
    <Panel accessible role="img" aria-label={describeScorecard(scorecard)} style={styles.card}>
      {Array.from({ length: FRAME_COUNT }, (_value, index) => (
        <FrameCell
          key={index}
          frameNumber={index + 1}
          marks={frames[index]?.marks.join(' ')}
          runningTotal={frames[index]?.runningTotal}
          isCurrent={standingPins > 0 && index + 1 === frameNumber}
        />
      ))}
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: 'row', height: 40 },
  frame: { flex: 1, borderRightWidth: HAIRLINE, borderColor: colors.separator },
  lastFrame: { flex: 1.4 },
  current: { backgroundColor: colors.primary },
}));
