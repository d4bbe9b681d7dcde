import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { WHITE } from './artwork';

export function MotionLines({ path }: { path: string }): ReactNode {
  return <Path d={path} fill="none" stroke={WHITE} strokeOpacity={0.85} />;
}
