import { z } from 'zod';

export const encodingSchema = z.enum(
  ['windows-1252', 'windows-1250', 'windows-1254', 'windows-1251', 'utf-8', 'detected'],
  'Choose one from the list.',
);

export const ENCODING_LABELS: Record<z.infer<typeof encodingSchema>, string> = {
  'windows-1252': 'English, Spanish or another Western European',
  'windows-1250': 'Polish, Czech or another Central European',
  'windows-1254': 'Turkish',
  'windows-1251': 'One written in Cyrillic',
  'utf-8': 'Any, saved as UTF-8',
  detected: 'Another: the letters look right',
};
