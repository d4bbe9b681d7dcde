import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FormBody } from '@/components/forms/FormBody';
import { SPORT_COMPONENTS } from '@/components/sports/sportComponents';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import type { ResultFormState } from '@/hooks/useResultForm';
import { FinalScoreFields } from './FinalScoreFields';
import { ForfeitFields } from './ForfeitFields';

const KIND_OPTIONS = [
  { value: false, label: 'Played' },
  { value: true, label: 'Forfeit' },
];

interface ResultFormProps extends ResultFormState {
  submitVerb: string;
  /** Scrolls with the fields, as does `footer`. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function ResultForm({
  form,
  fields,
  dropsPeriodScores,
  submitVerb,
  header,
  footer,
}: ResultFormProps): ReactNode {
  const { storedResult, draft, onChange } = fields;
  const { terms, sideOrder } = getSportRules(storedResult.game.sport);
  const { ResultFields } = SPORT_COMPONENTS[storedResult.game.sport];
  const scoreTexts = sideOrder.map((side) => draft.scoreTexts[side]);
  // The button stays on screen, so it previews the score while the periods below are typed.
  const submitLabel = draft.isForfeit || scoreTexts.includes('') ? submitVerb : `${submitVerb} ${scoreTexts.join('–')}`;
  return (
    <FormBody form={form} submitLabel={submitLabel}>
      {header}
      <PillSwitch
        label="Kind of result"
        options={KIND_OPTIONS}
        value={draft.isForfeit}
        onChange={(isForfeit) => onChange({ ...draft, isForfeit })}
      />
      {draft.isForfeit ? (
        <ForfeitFields {...fields} />
      ) : (
        <>
          <FinalScoreFields {...fields} />
          {dropsPeriodScores && (
            <Notice
              tone="warning"
              message={`The ${terms.periods} below no longer match this score. Correct them, or saving removes them.`}
            />
          )}
          <ResultFields {...fields} />
        </>
      )}
      {footer}
    </FormBody>
  );
}
