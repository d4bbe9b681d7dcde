import type { ReactNode } from 'react';
import { getResultNote } from '@homestand/domain/games/gameLabels';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { Text } from '@/components/ui/Text';
import type { SheetStepProps } from './SheetActions';

/** The score that the sheet gives, which is not yet the game's. */
export function SheetScore({
  game,
  sheet: { parsedResult, proposal, reading },
}: Pick<SheetStepProps, 'game' | 'sheet'>): ReactNode {
  if (!parsedResult) return null;
  const readingLabel = reading?.source === 'otherTable' ? 'Suggested' : 'As read';
  const sheetGame = { ...game, ...parsedResult, status: 'final', outcome: null } as const;
  return (
    <ScoreBlock
      game={sheetGame}
      status={
        <>
          <Text color="secondary">{proposal ? 'Proposed' : readingLabel}</Text>
          {parsedResult.shootoutScore && (
            <Text variant="caption" color="secondary" align="center">
              {getResultNote(sheetGame)}
            </Text>
          )}
        </>
      }
    />
  );
}
