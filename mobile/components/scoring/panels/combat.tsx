import { useState, type ReactNode } from 'react';
import type { Side } from '@homestand/domain/common/sides';
import { joinDetails } from '@homestand/domain/common/text';
import type { PeriodScore } from '@homestand/domain/results/gameResult';
import { formatVerdict } from '@homestand/domain/results/resultLabels';
import { getSideIndex } from '@homestand/domain/results/scores';
import { padJudgeCards, parseJudgeCards } from '@homestand/domain/sports/combat/boutDraft';
import { decideByJudgeCards } from '@homestand/domain/sports/combat/decisions';
import {
  combatPeriods,
  JIUJITSU_ENDING_METHODS,
  JIUJITSU_TECHNIQUES,
  type CombatState,
} from '@homestand/domain/sports/combat/events';
import {
  BOUT_METHOD_ABBREVIATIONS,
  BOUT_METHOD_LABELS,
  hasWinner,
  isStoppage,
  MMA_METHODS,
  type BoutMethod,
} from '@homestand/domain/sports/combat/methods';
import { Field } from '@/components/forms/Field';
import { JudgeCardFields } from '@/components/results/JudgeCardFields';
import { ClockControls } from '@/components/scoring/ClockControls';
import { SideChoice, type DraftFieldProps } from '@/components/scoring/DraftChoices';
import { PadButton } from '@/components/scoring/PadButton';
import type { EventForm, PanelProps, SportConsole } from '@/components/scoring/SportConsole';
import { TeamColumns, type TeamAction } from '@/components/scoring/TeamColumns';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

const MMA_ROWS: TeamAction[][] = [
  [createWinAction('knockout', 'KO'), createWinAction('technicalKnockout', 'TKO')],
  [
    { ...createWinAction('submission', 'Sub'), icon: 'hand-left-outline' },
    { label: 'Penalty', icon: 'warning-outline', draft: { type: 'penalty' } },
  ],
];

/** "Disqualification" does not fit a segment on a small phone. */
const ENDING_LABELS = { ...BOUT_METHOD_LABELS, disqualification: BOUT_METHOD_ABBREVIATIONS.disqualification };

const ENDING_FORM: EventForm = { title: 'How it ended', getSideLabel: () => null };

const POINT_VALUES = [2, 3, 4];

const JIUJITSU_ROWS: TeamAction[][] = [
  POINT_VALUES.map((value) => ({
    label: `+${value}`,
    'aria-label': `${value} points`,
    draft: { type: 'point', value },
  })),
  [
    { label: 'Adv', 'aria-label': 'Adv (advantage)', icon: 'add-circle-outline', draft: { type: 'advantage' } },
    { label: 'Pen', 'aria-label': 'Pen (penalty)', icon: 'warning-outline', draft: { type: 'penalty' } },
    { ...createWinAction('submission', 'Sub'), icon: 'hand-left-outline' },
  ],
];

function createWinAction(method: BoutMethod, label: string): TeamAction {
  const name = `${BOUT_METHOD_LABELS[method]} win`;
  const spokenLabel = label === BOUT_METHOD_LABELS[method] ? name : `${label} (${name.toLowerCase()})`;
  return { label, 'aria-label': spokenLabel, draft: { type: 'ending', variant: method } };
}

/** Replaces the form's static options and side question, because `methods` depends on the bout. */
function EndingFields({ methods, ...props }: DraftFieldProps & { methods: readonly BoutMethod[] }): ReactNode {
  const { draft, onChange } = props;
  return (
    <>
      <ChoiceGroup
        label={ENDING_FORM.title}
        options={methods.map((value) => ({ label: ENDING_LABELS[value], value }))}
        value={draft.variant}
        onChange={(variant) => onChange({ ...draft, variant })}
      />
      {hasWinner(draft.variant) && (
        <Field label="Winner">
          <SideChoice {...props} />
        </Field>
      )}
    </>
  );
}

function CombatPanel({ scoring, rows }: PanelProps<CombatState> & { rows: TeamAction[][] }): ReactNode {
  const { state, game } = scoring;
  const { ending, advantages, penalties } = state;
  const composeEnding = (): void => scoring.composeEvent({ type: 'ending' });
  if (ending) {
    const { method, winner = null } = ending;
    const verdict = method === 'noContest' ? 'No contest.' : formatVerdict(game, { method, winner });
    return <Notice message={`${verdict} To change that, tap it above or undo it.`} />;
  }

  function renderCounts(side: Side): ReactNode {
    const [advantageCount, penaltyCount] = [advantages[getSideIndex(side)], penalties[getSideIndex(side)]];
    return (
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
        {joinDetails([advantageCount > 0 && `${advantageCount} adv`, penaltyCount > 0 && `${penaltyCount} pen`])}
      </Text>
    );
  }

  return (
    <>
      <ClockControls
        scoring={scoring}
        periods={combatPeriods}
        playControl={<PadButton isControl icon="ribbon-outline" label="Verdict" onPress={composeEnding} />}
        breakControl={<Button variant="outlined" label="Verdict" onPress={composeEnding} />}
      />
      <TeamColumns scoring={scoring} getRows={() => rows} renderDetail={renderCounts} />
    </>
  );
}

/** Once a card is entered, the cards decide the method and the winner. */
function JudgeCardEditor({ scoring: { game }, draft, onChange }: DraftFieldProps): ReactNode {
  const [cards, setCards] = useState(padJudgeCards(draft.judgeCards ?? []));
  if (isStoppage({ method: draft.variant })) return null;

  function changeCards(newCards: PeriodScore[]): void {
    const judgeCards = parseJudgeCards(newCards);
    const decision = judgeCards?.length ? decideByJudgeCards(judgeCards) : undefined;
    setCards(newCards);
    // A half-filled card leaves the event without a method, so it cannot be saved.
    onChange({ ...draft, judgeCards, variant: decision?.method, side: decision?.winner });
  }

  return (
    <>
      <JudgeCardFields game={game} fieldErrors={{}} value={cards} onChange={changeCards} />
      {draft.judgeCards?.length ? <Notice message={formatVerdict(game, decideByJudgeCards(draft.judgeCards))} /> : null}
      {game.isKnockout && draft.variant === 'draw' && (
        <Notice tone="warning" message="A bout in a bracket needs a winner." />
      )}
      {!parseJudgeCards(cards) && <Notice message="Enter both numbers on each card." />}
    </>
  );
}

function MmaEndingFields(props: DraftFieldProps): ReactNode {
  const methods = MMA_METHODS.filter((method) => !props.scoring.game.isKnockout || method !== 'draw');
  return (
    <>
      <EndingFields {...props} methods={methods} />
      <JudgeCardEditor {...props} />
    </>
  );
}

export const mmaConsole: SportConsole<CombatState> = {
  Panel: ({ scoring }) => <CombatPanel scoring={scoring} rows={MMA_ROWS} />,
  forms: { penalty: { title: 'Penalty' }, ending: { ...ENDING_FORM, Fields: MmaEndingFields } },
  isPlayOver: ({ ending }) => ending !== null,
};

export const jiujitsuConsole: SportConsole<CombatState> = {
  Panel: ({ scoring }) => <CombatPanel scoring={scoring} rows={JIUJITSU_ROWS} />,
  forms: {
    point: {
      title: 'Points',
      options: [
        ...Object.entries(JIUJITSU_TECHNIQUES).map(([variant, { label, points }]) => ({
          label,
          fields: { variant, value: points },
        })),
        ...POINT_VALUES.map((value) => ({ label: `${value} points`, fields: { variant: null, value } })),
      ],
    },
    advantage: { title: 'Advantage' },
    penalty: { title: 'Penalty' },
    ending: { ...ENDING_FORM, Fields: (props) => <EndingFields {...props} methods={JIUJITSU_ENDING_METHODS} /> },
  },
  isPlayOver: ({ ending, isPeriodOver }) => ending !== null || isPeriodOver,
};
