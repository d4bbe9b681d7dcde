import { z } from 'zod';

/** How a bout ended. */
export const boutMethodSchema = z.enum(
  [
    'knockout',
    'technicalKnockout',
    'submission',
    'unanimousDecision',
    'splitDecision',
    'majorityDecision',
    'disqualification',
    'draw',
    'noContest',
    'points',
    'advantages',
    'penalties',
    'refereeDecision',
  ],
  'Choose how it ended.',
);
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

export const MMA_METHODS: readonly BoutMethod[] = [
  'knockout',
  'technicalKnockout',
  'submission',
  'unanimousDecision',
  'splitDecision',
  'majorityDecision',
  'disqualification',
  'draw',
  'noContest',
];

export const JIUJITSU_METHODS: readonly BoutMethod[] = [
  'submission',
  'points',
  'advantages',
  'penalties',
  'refereeDecision',
  'disqualification',
];

/** These end a bout before its time, whatever the score or the judges' cards say. */
export const STOPPAGE_METHODS: readonly BoutMethod[] = [
  'knockout',
  'technicalKnockout',
  'submission',
  'disqualification',
  'noContest',
];
