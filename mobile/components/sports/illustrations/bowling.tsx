import { Circle, G, Path } from 'react-native-svg';
import { BLACK, GRAY, WHITE, type SportArtwork } from './artwork';
import { MotionLines } from './MotionLines';

const PIN_PATH =
  'M0 -76C6 -76 8.5 -71 8.5 -66C8.5 -60 5 -57 5 -51C5 -43 14 -36 14 -23C14 -14 11 -6 8 0H-8C-11 -6 -14 -14 -14 -23C-14 -36 -5 -43 -5 -51C-5 -57 -8.5 -60 -8.5 -66C-8.5 -71 -6 -76 0 -76Z';
const PIN_TRANSFORMS = [
  'translate(38 78) rotate(-16) scale(0.9)',
  'translate(73 86) rotate(11) scale(0.92)',
  'translate(55 84) scale(1.04)',
];

export const bowlingArtwork: SportArtwork = {
  color: '#6d28d9',
  fieldPath: 'M30 0L0 110M42 0L20 128M54 0L47 128M66 0L73 128M78 0L100 128M90 0L120 110M0 128H120',
  equipment: (
    <>
      {PIN_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={PIN_PATH} stroke="none" />
          <Path d="M5 -49C7 -42 14 -36 14 -23C14 -14 11 -6 8 0H3C9 -16 10 -30 5 -49Z" fill={GRAY} stroke="none" />
          <Path d={PIN_PATH} fill="none" />
          <Path d="M-5.5 -55H5.5M-5.5 -49H5.5" strokeWidth={3} strokeLinecap="butt" />
        </G>
      ))}
      <Circle cx={32} cy={72} r={23} fill={BLACK} stroke={WHITE} />
      <G stroke="none">
        <Circle cx={31} cy={61} r={3} />
        <Circle cx={40} cy={64} r={3} />
        <Circle cx={32} cy={73} r={3.6} />
      </G>
      <MotionLines path="M15 73A17 17 0 0 0 25 87.5" />
    </>
  ),
};
