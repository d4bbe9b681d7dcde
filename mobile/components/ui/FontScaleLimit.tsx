import type { ReactNode } from 'react';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/contexts/fontScale';

/** Caps text at maxScale in a part that neither scrolls nor reflows, such as a header or a grid. */
export function FontScaleLimit({
  maxScale = COMPACT_FONT_SCALE,
  children,
}: {
  maxScale?: number;
  children: ReactNode;
}): ReactNode {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
