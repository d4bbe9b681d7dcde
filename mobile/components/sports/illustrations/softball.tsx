import { Path } from 'react-native-svg';
import { BLACK, GRAY, OPTIC_YELLOW, WHITE, type SportArtwork } from './artwork';
import { StitchedBall } from './Ball';

export const softballArtwork: SportArtwork = {
  color: '#be185d',
  fieldPath: 'M8 0V128H120M8 36A92 92 0 0 1 100 128M8 8A120 120 0 0 1 120 85M8 114A14 14 0 0 1 22 128',
  equipment: (
    <>
      <Path d="M57 12C70 11 83 19 88 33L72 58L52 44Z" fill={GRAY} />
      <Path d="M69 14L62 40M79 20L68 44M60 21Q76 22 84 37M60 30Q72 31 79 43" fill="none" strokeWidth={1.6} />
      <Path d="M16 64C9 54 5 43 7 35C9 28 18 28 20 35L30 58Z" />
      <Path d="M23 54C17 42 15 29 18 21C21 14 30 15 32 22L39 52Z" />
      <Path d="M34 48C30 36 29 21 32 13C35 6 45 7 46 14L50 48Z" />
      <Path d="M45 44C44 32 44 19 47 11C50 4 61 5 61 14L60 46Z" />
      <Path d="M14 60C24 44 50 38 68 54C74 47 77 39 81 33C86 26 96 30 94 40C92 56 84 74 70 85H31C23 78 18 69 14 60Z" />
      <Path d="M12 40l10-3M24 28l11-3M39 20l11-1" fill="none" strokeWidth={1.6} />
      <Path d="M87 42C84 56 78 68 69 77M22 64Q26 73 33 79" fill="none" strokeWidth={1.5} strokeDasharray="2.5 4" />
      <Path d="M30 84Q50 89 71 84L69 92Q50 98 32 92Z" fill={BLACK} />
      <Path d="M38 88l2 4M46 89l2 4M54 89l2 3.5M62 88l2 3.5" stroke={WHITE} strokeWidth={1.2} />
      <StitchedBall x={51} y={56} radius={22} rotation={-32} fill={OPTIC_YELLOW} />
    </>
  ),
};
