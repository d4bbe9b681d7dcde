import { Path, Rect } from 'react-native-svg';
import { BLACK, WHITE, type SportArtwork } from './artwork';
import { Ball } from './Ball';
import { MotionLines } from './MotionLines';

export const basketballArtwork: SportArtwork = {
  color: '#b45309',
  fieldPath: 'M8 0V76A52 52 0 0 0 112 76V0M40 0V62H80V0M50 8H70M36 20H40M36 32H40M80 20H84M80 32H84',
  equipment: (
    <>
      <Ball x={52} y={31} radius={27} rotation={24} repeatCount={2}>
        <Path d="M0 0V-50M0 0H50M-35 -35Q-6 0 -35 35" />
      </Ball>
      <Path
        d="M21 60Q34 76 33 96M79 60Q66 76 67 96M21 60L58.5 96L67.5 86M79 60L41.5 96L32.5 86M40 60L67.5 86M60 60L32.5 86M60 60L71.5 72L50 96M40 60L28.5 72L50 96"
        fill="none"
        stroke={WHITE}
        strokeWidth={2.2}
      />
      <Rect x={15} y={54} width={70} height={7} rx={3.5} fill={BLACK} />
      <Path d="M20 56.5H44" stroke={WHITE} strokeWidth={1.2} />
      <MotionLines path="M17 32L9 30M20 19L13 14M86 36L93 35M85 22L92 18" />
    </>
  ),
};
