import { createContext, type ReactNode } from 'react';
import type { Side } from '@homestand/domain/common/sides';

/** `path` is as in a SheetCell. */
export type WrapScoreField = (field: ReactNode, path: string, side: Side) => ReactNode;

/** Lets the score-sheet screen put the photo's box beside each field of the result form. */
export const ScoreFieldContext = createContext<WrapScoreField>((field) => field);
