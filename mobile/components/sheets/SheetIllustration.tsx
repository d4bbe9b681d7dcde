import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { Game } from '@homestand/domain/games/game';
import { useColors } from '@/contexts/theme';

const BOX_OFFSETS = [84, 110, 136, 170];
/** Handwritten digits in a 22 x 26 box, one row per team. */
const [ZERO, ONE, TWO, THREE] = [
  'M11 6c-6 0-7 14-1 14s7-14 1-14',
  'M8 10l4-4-1 14',
  'M6 9c2-5 11-4 8 2l-8 9h10',
  'M7 7c9-4 10 5 3 6 9 0 6 10-4 6',
];
const ROWS = [
  { side: 'home', y: 58, digits: [ONE, ZERO, TWO, THREE] },
  { side: 'away', y: 90, digits: [ZERO, ONE, ONE, TWO] },
] as const;

/** A score sheet in a camera's frame, with the teams' colours. */
export function SheetIllustration({ game }: { game: Game }): ReactNode {
  const { primary, card, outline } = useColors();
  const penProps = { fill: 'none', stroke: primary, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 240 172">
      <Path d="M4 30V4h26M210 4h26v26M236 142v26h-26M30 168H4v-26" strokeWidth={3} {...penProps} />
      <G transform="rotate(-3 120 86)">
        <Rect x={26} y={22} width={188} height={128} rx={4} fill={card} />
        <Path d="M33 29h9v9h-9zM198 29h9v9h-9zM33 134h9v9h-9zM198 134h9v9h-9zM50 33h70v5H50z" fill={primary} />
        <Path d="M50 44h44M50 128h62M128 128h62M50 137h62M128 137h62" stroke={outline} />
        {ROWS.map(({ side, y, digits }) => (
          <G key={side}>
            <Rect x={42} y={y + 9} width={34} height={8} rx={2} fill={game[`${side}Team`].color} />
            {digits.map((digit, index) => (
              <G key={index} transform={`translate(${BOX_OFFSETS[index]} ${y})`}>
                <Rect width={22} height={26} fill="none" stroke={outline} />
                <Path d={digit} strokeWidth={1.8} {...penProps} />
              </G>
            ))}
          </G>
        ))}
      </G>
    </Svg>
  );
}
