import { z } from 'zod';

export const MMA_METHODS = [
  'knockout',
  'technicalKnockout',
  'submission',
  'unanimousDecision',
  'splitDecision',
  'majorityDecision',
  'disqualification',
  'draw',
  'noContest',
] as const;

export const JIUJITSU_METHODS = [
  'submission',
  'points',
  'advantages',
  'penalties',
  'refereeDecision',
  'disqualification',
] as const;

/** How a bout ended. */
export const boutMethodSchema = z.enum([...MMA_METHODS, ...JIUJITSU_METHODS], 'Choose how it ended.');
export type BoutMethod = z.infer<typeof boutMethodSchema>;

export const BOUT_METHOD_LABELS: Record<BoutMethod, string> = {
  knockout: 'KO',
  technicalKnockout: 'TKO',
  submission: 'Submission',
  unanimousDecision: 'Unanimous decision',
  splitDecision: 'Split decision',
  majorityDecision: 'Majority decision',
  disqualification: 'Disqualification',
  draw: 'Draw',
  noContest: 'No contest',
  points: 'Points',
  advantages: 'Advantages',
  penalties: 'Fewer penalties',
  refereeDecision: "Referee's decision",
};

/** What stands for the score in a small space, after a W, L or D. A win on points shows its score. */
export const BOUT_METHOD_ABBREVIATIONS: Record<Exclude<BoutMethod, 'points'>, string> = {
  knockout: 'KO',
  technicalKnockout: 'TKO',
  submission: 'Sub',
  unanimousDecision: 'Dec',
  splitDecision: 'Dec',
  majorityDecision: 'Dec',
  disqualification: 'DQ',
  draw: '',
  noContest: 'NC',
  advantages: 'Adv',
  penalties: 'Pen',
  refereeDecision: 'Ref',
};

/** These end a bout before its time, whatever the score or the judges' cards say. */
const STOPPAGE_METHODS: readonly BoutMethod[] = [
  'knockout',
  'technicalKnockout',
  'submission',
  'disqualification',
  'noContest',
];

export function isStoppage({ method }: { method?: string | null }): boolean {
  return STOPPAGE_METHODS.some((stoppageMethod) => stoppageMethod === method);
}

export function hasWinner(method: string | null | undefined): boolean {
  return method !== 'draw' && method !== 'noContest';
}
