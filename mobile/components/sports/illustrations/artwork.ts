import type { ReactNode } from 'react';

export interface SportArtwork {
  /** A team colour, so that white text on it is readable. */
  color: string;
  /** The markings of the playing area: SVG path data on a 120 x 136 grid. */
  fieldPath: string;
  /** SVG elements on a 100 x 100 grid. They inherit a white fill and a black outline. */
  equipment: ReactNode;
}

// Illustrations look the same in both themes.
export const BLACK = '#1d1d1d';
export const WHITE = '#ffffff';
export const GRAY = '#d4d4d4';
export const OPTIC_YELLOW = '#e4f24a';
export const OUTLINE_WIDTH = 2;
