import { Path, Rect } from 'react-native-svg';
import { BLACK, GRAY, WHITE, type SportArtwork } from './artwork';

export const jiujitsuArtwork: SportArtwork = {
  color: '#475569',
  fieldPath: 'M0 8H120M0 128H120M40 8V48M0 48H120M80 48V128M0 88H80M20 0V8M100 0V8',
  equipment: (
    <>
      <Path d="M38 10L22 16C14 26 8 42 4 58L19 63L29 40L30 63L25 86Q50 92 75 86L70 63L71 40L81 63L96 58C92 42 86 26 78 16L62 10Z" />
      <Path d="M5.5 52.5L21.3 57.8L19 63L4 58ZM94.5 52.5L78.7 57.8L81 63L96 58Z" fill={GRAY} />
      <Path d="M29 40L28 29M71 40L72 29" fill="none" strokeWidth={1.5} />
      <Path d="M40 8H60L50 32Z" fill={BLACK} />
      <Path d="M41 7L35 11Q39 27 48 40L54 34Q44 21 41 7Z" fill={GRAY} />
      <Path d="M59 7L65 11Q59 38 41 62H32Q53 35 59 7Z" fill={GRAY} />
      <Rect x={29} y={60} width={42} height={6} rx={1} fill={BLACK} />
      <Path d="M47 65Q37 76 33 93L39 95Q42 79 51 68Q59 78 63 96L69 94Q65 76 54 65Z" fill={BLACK} />
      <Path d="M60.5 85l5.5-1.8M61.7 89l5.5-1.8" stroke={WHITE} strokeWidth={1.6} strokeLinecap="butt" />
      <Rect x={45} y={57.5} width={11} height={11} rx={3} fill={BLACK} stroke={WHITE} strokeWidth={1.2} />
    </>
  ),
};
