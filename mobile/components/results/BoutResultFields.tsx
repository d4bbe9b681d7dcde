import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIDES } from '@homestand/domain/common/sides';
import { capitalizeText } from '@homestand/domain/common/text';
import { formatOwnMatchup, getSideName } from '@homestand/domain/games/gameLabels';
import { getDraftScore } from '@homestand/domain/results/resultDraft';
import { formatVerdict } from '@homestand/domain/results/resultLabels';
import { buildBoutResult, setJudgeCards, type BoutDraft } from '@homestand/domain/sports/combat/boutDraft';
import { decideByScore } from '@homestand/domain/sports/combat/decisions';
import {
  BOUT_METHOD_ABBREVIATIONS,
  BOUT_METHOD_LABELS,
  hasWinner,
  isStoppage,
  MMA_METHODS,
  type BoutMethod,
} from '@homestand/domain/sports/combat/methods';
import { ClockField } from '@/components/forms/ClockField';
import { Field } from '@/components/forms/Field';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Notice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import { JudgeCardFields } from './JudgeCardFields';
import { PairField } from './PairField';

const ZERO_PLACEHOLDERS = { home: '0', away: '0' };

const MMA_OPTIONS = MMA_METHODS.map((value) => ({ value, label: BOUT_METHOD_LABELS[value] }));
const JIUJITSU_OPTIONS: Option<BoutMethod | null>[] = [
  { value: null, label: 'Full time' },
  { value: 'submission', label: BOUT_METHOD_LABELS.submission },
  { value: 'disqualification', label: BOUT_METHOD_ABBREVIATIONS.disqualification },
];

function changeBout({ draft, onChange }: ResultFieldsProps, changes: Partial<BoutDraft>): void {
  onChange({ ...draft, bout: { ...draft.bout, ...changes } });
}

interface BoutChoiceProps<Name extends keyof BoutDraft> extends ResultFieldsProps {
  name: Name;
  label: string;
  options: Option<BoutDraft[Name]>[];
}

function BoutChoice<Name extends 'method' | 'winner' | 'round'>({
  name,
  label,
  options,
  ...props
}: BoutChoiceProps<Name>): ReactNode {
  return (
    <Field label={label} error={props.fieldErrors[`resultDetails.${name}`]}>
      <ChoiceGroup
        label={label}
        options={options}
        value={props.draft.bout[name]}
        onChange={(value) => changeBout(props, { [name]: value })}
      />
    </Field>
  );
}

function WinnerChoice(props: ResultFieldsProps & { label: string }): ReactNode {
  const options = SIDES.map((side) => ({ value: side, label: getSideName(props.storedResult.game, side) }));
  return <BoutChoice {...props} name="winner" options={options} />;
}

function EndTimeField(props: ResultFieldsProps & { title: string }): ReactNode {
  return (
    <ClockField
      title={props.title}
      error={props.fieldErrors['resultDetails.elapsedSeconds']}
      value={props.draft.bout.time}
      onChange={(time) => changeBout(props, { time })}
    />
  );
}

export function MmaResultFields(props: ResultFieldsProps): ReactNode {
  const { game, settings } = props.storedResult;
  const { bout } = props.draft;
  const methodOptions = MMA_OPTIONS.filter(({ value }) => !game.isKnockout || value !== 'draw');
  const roundOptions = Array.from({ length: settings.periodCount }, (_value, index) => ({
    value: index + 1,
    label: `Round ${index + 1}`,
  }));
  return (
    <>
      <Text role="heading" variant="title" align="center">
        {formatOwnMatchup(game, 'home')}
      </Text>
      <BoutChoice {...props} name="method" label="How it ended" options={methodOptions} />
      {hasWinner(bout.method) && <WinnerChoice {...props} label="Winner" />}
      {isStoppage(bout) && (
        <View style={layout.tightStack}>
          <BoutChoice {...props} name="round" label="Round (optional)" options={roundOptions} />
          <EndTimeField {...props} title="Time into the round" />
        </View>
      )}
      {bout.method !== null && !isStoppage(bout) && (
        <JudgeCardFields
          game={game}
          fieldErrors={props.fieldErrors}
          value={bout.judgeCards}
          onChange={(judgeCards) => changeBout(props, setJudgeCards(bout, judgeCards))}
        />
      )}
    </>
  );
}

/** At full time the score names the winner, and the referee does only when it is level. */
function FullTimeVerdict(props: ResultFieldsProps): ReactNode {
  const {
    storedResult: { game },
    draft,
  } = props;
  const { winner, method } = decideByScore(buildBoutResult(game.sport, draft.bout, getDraftScore(draft)));
  if (!winner) return <WinnerChoice {...props} label="All level, so the referee's winner" />;
  return <Notice message={formatVerdict(game, { winner, method })} />;
}

export function JiujitsuResultFields(props: ResultFieldsProps): ReactNode {
  const { bout } = props.draft;
  return (
    <>
      <View style={layout.tightStack}>
        {(['advantages', 'penalties'] as const).map((name) => (
          <PairField
            key={name}
            game={props.storedResult.game}
            label={capitalizeText(name)}
            path={`resultDetails.${name}`}
            fieldErrors={props.fieldErrors}
            placeholders={ZERO_PLACEHOLDERS}
            value={bout[name]}
            onChange={(value) => changeBout(props, { [name]: value })}
          />
        ))}
      </View>
      <BoutChoice {...props} name="method" label="How it ended" options={JIUJITSU_OPTIONS} />
      {isStoppage(bout) ? (
        <View style={layout.tightStack}>
          <WinnerChoice {...props} label="Winner" />
          <EndTimeField {...props} title="Time into the match" />
        </View>
      ) : (
        <FullTimeVerdict {...props} />
      )}
    </>
  );
}
