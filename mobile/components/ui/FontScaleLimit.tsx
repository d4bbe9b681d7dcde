import type { ReactNode } from 'react';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/contexts/fontScale';

/** Caps text at COMPACT_FONT_SCALE in a part that neither scrolls nor reflows, such as a header or a grid. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
