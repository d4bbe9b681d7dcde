import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { layout } from '@/constants/theme';
import { CoverableView } from './CoverableView';
import type { SheetProps } from './Sheet';
import { SheetOverlay } from './SheetOverlay';

const HostContext = createContext<(sheet: SheetProps | null) => void>(() => undefined);

/** Wraps a whole screen, and draws that screen's one PrerenderedSheet over it. */
export function PrerenderedSheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<SheetProps | null>(null);
  return (
    <HostContext value={setSheet}>
      <CoverableView isCovered={sheet?.isOpen ?? false} style={layout.fill}>
        {children}
      </CoverableView>
      {sheet && <SheetOverlay {...sheet} />}
    </HostContext>
  );
}

/** A sheet that shows in the frame after a tap. Sheet takes several frames, as it mounts and measures its content. */
export function PrerenderedSheet(props: SheetProps): ReactNode {
  const setSheet = use(HostContext);
  useLayoutEffect(() => {
    setSheet(props);
    return () => setSheet(null);
  }, [props, setSheet]);
  return null;
}
