import { z } from 'zod';
import { PAGE_SIZE } from './sheetLayout.ts';

export const paperSizeSchema = z.enum(['a4', 'letter'], 'Choose A4 or Letter.');
export type PaperSize = z.infer<typeof paperSizeSchema>;

const LANDSCAPE_SIZES_MM = { a4: PAGE_SIZE, letter: { width: 279.4, height: 215.9 } };
/** ISO 3166 codes of the regions that print on Letter. */
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export interface PaperLayout {
  width: number;
  height: number;
  scale: number;
  offsetY: number;
}

export function getRegionPaperSize(regionCode: string | null | undefined): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

/** Fits the one layout to the paper's width, in millimetres. The reader goes by the markers, so it needs no scale. */
export function getPaperLayout(paperSize: PaperSize): PaperLayout {
  const { width, height } = LANDSCAPE_SIZES_MM[paperSize];
  const scale = width / PAGE_SIZE.width;
  return { width, height, scale, offsetY: (height - PAGE_SIZE.height * scale) / 2 };
}
