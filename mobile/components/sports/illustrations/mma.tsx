import { G, Path, Rect } from 'react-native-svg';
import { BLACK, GRAY, WHITE, type SportArtwork } from './artwork';
import { MotionLines } from './MotionLines';

const FINGERS = [
  { x: 20, height: 25 },
  { x: 34, height: 29 },
  { x: 48, height: 30 },
  { x: 62, height: 28 },
];

export const mmaArtwork: SportArtwork = {
  color: '#b3261e',
  fieldPath: 'M37 18H83L115 50V96L83 128H37L5 96V50ZM0 41L33 8H87L120 41M33 8L37 18M87 8L83 18',
  equipment: (
    <>
      <G transform="rotate(10 50 52)">
        <Path d="M22 40H76C78 60 74 70 67 79H33C24 70 20 58 22 40Z" fill={BLACK} />
        {FINGERS.map((finger) => (
          <G key={finger.x}>
            <Rect {...finger} y={28} width={14} rx={6.5} />
            <Path d={`M${finger.x + 4.5} 44h5`} strokeWidth={1.4} />
          </G>
        ))}
        <Path d="M77 44C85 46 87 55 82 63C78 69 72 71 65 71H55C47 71 47 59 55 59H68C73 59 76 52 77 44Z" />
        <Path d="M77 44C85 46 87 55 82 63C80 66 78 68 75 69L70 58.5C74 57 76 51 77 44Z" fill={GRAY} />
        <Path d="M18 21C18 11 27 8 48 8S78 11 78 21V33Q78 38 73 38H23Q18 38 18 33Z" fill={BLACK} />
        <Path d="M23 20C23 14.5 30 13 48 13S73 14.5 73 20V24Q73 27 70 27H26Q23 27 23 24Z" stroke="none" />
        <Path d="M66 14.3Q73 16 73 20V24Q73 27 70 27H26Q23 27 23 24H64Q68 24 66 14.3Z" fill={GRAY} stroke="none" />
        <Path d="M34 31V35M48 31V35M62 31V35" stroke={WHITE} strokeWidth={1.4} />
        <Rect x={29} y={77} width={42} height={18} rx={3} />
        <Path d="M58 77H68Q71 77 71 80V92Q71 95 68 95H58Z" fill={GRAY} />
        <Path d="M41.5 81.5h3.6l2.7 2.7v3.6l-2.7 2.7h-3.6l-2.7-2.7v-3.6Z" fill={BLACK} strokeWidth={1} />
      </G>
      <MotionLines path="M17 14L11 8M14 26L6 24M89 21L95 16M90 33L96 33" />
    </>
  ),
};
