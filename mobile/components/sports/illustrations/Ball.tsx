import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { BLACK, OUTLINE_WIDTH, WHITE } from './artwork';

const GRID_RADIUS = 50;

interface BallProps {
  x: number;
  y: number;
  radius: number;
  rotation: number;
  fill?: string;
  /** How many times the markings repeat around the centre. */
  repeatCount: number;
  /** Markings, drawn around the origin for a ball of GRID_RADIUS. */
  children: ReactNode;
}

export function Ball({ x, y, radius, rotation, fill = WHITE, repeatCount, children }: BallProps): ReactNode {
  const scale = radius / GRID_RADIUS;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill="none" strokeWidth={(OUTLINE_WIDTH * 0.8) / scale}>
      <Circle r={GRID_RADIUS} fill={fill} strokeWidth={OUTLINE_WIDTH / scale} />
      <Path d="M35 -35A49.5 49.5 0 0 1 -35 35A54 54 0 0 0 35 -35Z" fill={BLACK} fillOpacity={0.18} stroke="none" />
      {Array.from({ length: repeatCount }, (_value, index) => (
        <G key={index} transform={`rotate(${rotation + (index * 360) / repeatCount})`}>
          {children}
        </G>
      ))}
    </G>
  );
}

/** A baseball or softball. */
export function StitchedBall(props: Omit<BallProps, 'repeatCount' | 'children'>): ReactNode {
  return (
    <Ball {...props} repeatCount={2}>
      <Path d="M-35 -35Q-3 0 -35 35" />
      <Path d="M-33 -22L-22 -29M-27 -10L-15 -13M-26 2L-13 3M-29 14L-17 18M-35 24L-25 31" strokeWidth={3.2} />
    </Ball>
  );
}
