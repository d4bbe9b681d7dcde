import { G, Path, Rect } from 'react-native-svg';
import { BLACK, WHITE, type SportArtwork } from './artwork';
import { Ball } from './Ball';
import { MotionLines } from './MotionLines';

export const volleyballArtwork: SportArtwork = {
  color: '#0369a1',
  fieldPath: 'M8 8H112V128H8ZM8 48H112M8 88H112M0 48H4M116 48H120M0 88H4M116 88H120',
  equipment: (
    <>
      <G transform="translate(0 6) skewY(-7)">
        <Path
          d="M19 66V90M29.3 66V90M39.7 66V90M50 66V90M60.3 66V90M70.7 66V90M81 66V90M9 76H91M9 83H91M9 90H91"
          stroke={WHITE}
          strokeWidth={1.5}
        />
        <Rect x={8} y={62} width={84} height={7} />
        <Path d="M8 58V93M92 58V100" stroke={BLACK} strokeWidth={4.5} />
      </G>
      <Ball x={54} y={31} radius={27} rotation={-12} repeatCount={3}>
        <Path
          d="M16.4 6.9Q9 -22 29 -40.7A50 50 0 0 1 43 -25.5Q25 -10 28.9 19.1Q24 11.5 16.4 6.9Z"
          fill={BLACK}
          fillOpacity={0.18}
        />
        <Path d="M0 0Q-8 -28 12 -48.5" />
      </Ball>
      <MotionLines path="M10 46Q13 36 20 29M18 51Q19 46 22 42M9 31Q13 22 22 16" />
    </>
  ),
};
