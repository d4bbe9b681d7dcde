import type { ReactNode } from 'react';
import { PadButton } from './PadButton';
import type { PanelProps } from './SportConsole';

export function BoxScoreButton({ scoring }: PanelProps): ReactNode {
  return (
    <PadButton
      isControl
      icon="grid-outline"
      label="Box score"
      onPress={() => scoring.openSheet({ kind: 'boxScore' })}
    />
  );
}
