import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/contexts/theme';

interface ConnectorProps {
  width: number;
  height: number;
  /** One per card on the left, top to bottom: whether its line carries an entrant. */
  activeLines: boolean[];
  /** The lines stay level and do not join. */
  isStraight?: boolean;
}

/** Right-angled lines from the middle of each card on the left to the middle of the right edge. */
export function Connector({ width, height, activeLines, isStraight }: ConnectorProps): ReactNode {
  const { gold, separator } = useColors();
  return (
    <Svg aria-hidden width={width} height={height}>
      {activeLines.map((isActive, index) => (
        <Path
          key={index}
          d={`M0 ${(height * (index + 0.5)) / activeLines.length} ${isStraight ? '' : `H${width / 2} V${height / 2}`} H${width}`}
          fill="none"
          stroke={isActive ? gold : separator}
          strokeWidth={isActive ? 2 : 1}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
