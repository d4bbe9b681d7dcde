import { G, Path, Rect } from 'react-native-svg';
import { BLACK, GRAY, WHITE, type SportArtwork } from './artwork';
import { StitchedBall } from './Ball';

const BAT_PATH = 'M42.5 2Q42.5 -4 50 -4T57.5 2V24C57.5 42 53 54 53 72V101H47V72C47 54 42.5 42 42.5 24Z';

export const baseballArtwork: SportArtwork = {
  color: '#1d4ed8',
  fieldPath: 'M0 72L60 132L120 72M14 86L60 40L106 86M0 50A70 70 0 0 1 120 50M55 45L60 50L65 45',
  equipment: (
    <>
      {[-40, 40].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 50 54)`}>
          <Path d={BAT_PATH} stroke="none" />
          <Path
            d="M53.5 -3.5Q57.5 -2 57.5 2V24C57.5 42 53 54 53 72H51C51 54 53.5 42 53.5 24Z"
            fill={GRAY}
            stroke="none"
          />
          <Path d={`${BAT_PATH}M42.5 18H57.5M42.5 23H57.5`} fill="none" />
          <Rect x={47} y={81} width={6} height={20} fill={BLACK} />
          <Path d="M48 87l4-2M48 92l4-2M48 97l4-2" stroke={WHITE} strokeWidth={1} />
          <Rect x={44} y={101} width={12} height={5} rx={2.5} />
        </G>
      ))}
      <StitchedBall x={50} y={54} radius={20} rotation={20} />
    </>
  ),
};
