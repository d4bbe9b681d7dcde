import { G, Path } from 'react-native-svg';
import { BLACK, GRAY, type SportArtwork } from './artwork';
import { Ball } from './Ball';
import { MotionLines } from './MotionLines';

export const footballArtwork: SportArtwork = {
  color: '#2e7d32',
  fieldPath: 'M22 0V30H98V0M42 0V12H78V0M44 30A20 20 0 0 0 76 30M0 128H120M34 128A26 26 0 0 1 86 128',
  equipment: (
    <>
      <G transform="rotate(-6 50 76)">
        <Path d="M15 87l1.5 6h4l1.5-6M26 87l1.5 6h4l1.5-6M55 87l1.5 6h4l1.5-6M66 87l1.5 6h4l1.5-6M77 87l1.5 5.5h4l1.5-6" />
        <Path d="M11 54C16 61 26 62 32 55L36 51C45 62 58 68 76 71C87 73 92 78 90 83H12C7 75 8 64 11 54Z" />
        <Path
          d="M9 67C18 68 24 74 25 83H12C9 78 8.5 73 9 67ZM76 71C87 73 92 78 90 83H72C71 78 72.5 74 76 71Z"
          fill={GRAY}
        />
        <Path d="M28 66Q38 77 64 78" fill="none" strokeWidth={1.5} strokeDasharray="2.5 4" />
        <Path d="M42 57.5l-3.5 4M48 62l-3 4.5M54.5 65.5l-2.5 4.5M61 68l-2 4.5" fill="none" />
        <Path d="M12 83H90Q89 87 84 87H15Q12 87 12 83Z" fill={BLACK} />
      </G>
      <Ball x={67} y={31} radius={26} rotation={14} repeatCount={5}>
        <Path d="M0 0V-16L15.2 -5ZM0 -33L15 -41L11 -48.5Q0 -51 -11 -48.5L-15 -41Z" fill={BLACK} />
        <Path d="M0 -16V-33M15 -41L34.4 -26.9" />
      </Ball>
      <MotionLines path="M34 38A34 34 0 0 1 37 15M27 33A41 41 0 0 1 28.5 20" />
    </>
  ),
};
