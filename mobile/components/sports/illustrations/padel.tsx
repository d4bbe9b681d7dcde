import { Circle, G, Path, Rect } from 'react-native-svg';
import { BLACK, GRAY, OPTIC_YELLOW, WHITE, type SportArtwork } from './artwork';
import { Ball } from './Ball';
import { MotionLines } from './MotionLines';

const FRAME_PATH = 'M50 0C67 0 78 12 78 28C78 47 59 56 55 72H45C41 56 22 47 22 28C22 12 33 0 50 0Z';
const HOLE_SPACING = 7.5;
const HOLES = [3, 4, 5, 4, 3].flatMap((holeCount, rowIndex) =>
  Array.from({ length: holeCount }, (_value, index) => ({
    cx: 50 + (index - (holeCount - 1) / 2) * HOLE_SPACING,
    cy: 12.5 + rowIndex * 6.5,
  })),
);

export const padelArtwork: SportArtwork = {
  color: '#0f766e',
  fieldPath: 'M8 0V128H112V0M8 22H112M8 104H112M60 22V104M0 63H120',
  equipment: (
    <>
      <G transform="translate(-2 0) rotate(32 50 50)">
        <Path d={FRAME_PATH} transform="translate(4 0)" fill={BLACK} />
        <Path d={FRAME_PATH} />
        <Path d="M28.5 45Q50 54 71.5 45C65 54 57.5 61 55 72H45C42.5 61 35 54 28.5 45Z" fill={GRAY} />
        <Path d="M43.5 55H56.5L50 65Z" fill={BLACK} />
        {HOLES.map((hole, index) => (
          <Circle key={index} {...hole} r={1.9} fill={BLACK} stroke="none" />
        ))}
        <Rect x={45} y={72} width={12} height={24} rx={2} fill={BLACK} />
        <Path d="M46.5 79l9-3M46.5 85l9-3M46.5 91l9-3" stroke={WHITE} strokeWidth={1.2} />
        <Rect x={43.5} y={95} width={15} height={5} rx={2} />
      </G>
      <Ball x={76} y={81} radius={11} rotation={35} fill={OPTIC_YELLOW} repeatCount={2}>
        <Path d="M-35 -35Q0 0 -35 35" />
      </Ball>
      <MotionLines path="M59 82L51 84M61 90L48 94" />
    </>
  ),
};
