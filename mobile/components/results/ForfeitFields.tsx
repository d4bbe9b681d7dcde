import type { ReactNode } from 'react';
import type { StoredResult } from '@homestand/domain/api/results';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { getOpposingSide } from '@homestand/domain/common/sides';
import { getSideName } from '@homestand/domain/games/gameLabels';
import type { ForfeitedBy } from '@homestand/domain/results/gameResult';
import { getBothSidesLabel } from '@homestand/domain/results/resultLabels';
import { getScorePair, sortScorePair } from '@homestand/domain/results/scores';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { FieldError } from '@/components/forms/Field';
import { RadioRow } from '@/components/forms/RadioRow';
import { Icon } from '@/components/ui/Icon';
import type { ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import type { ResultFieldsProps } from '@/hooks/useResultForm';

function describeForfeit(forfeitedBy: ForfeitedBy, { game, settings }: StoredResult): ListRowProps {
  if (forfeitedBy === 'both')
    return {
      title: getBothSidesLabel(game),
      subtitle: game.homePlayer ? 'A loss for each' : 'A loss for each, at 0–0',
      leading: <Icon name="people-outline" size={28} />,
    };
  const score = getScorePair(getSportRules(game.sport).results.createForfeitResult(forfeitedBy, settings));
  const award = game.homePlayer ? 'Walkover' : sortScorePair(score).join('–');
  return {
    title: getSideName(game, forfeitedBy),
    subtitle: `${award} to ${getSideName(game, getOpposingSide(forfeitedBy))}`,
    leading: <EntrantMark entrant={getSideEntrant(game, forfeitedBy)} size={28} />,
  };
}

export function ForfeitFields({ storedResult, draft, onChange, fieldErrors }: ResultFieldsProps): ReactNode {
  const choices: ForfeitedBy[] = [...getSportRules(storedResult.game.sport).sideOrder, 'both'];
  return (
    <Section title="Who forfeited?">
      <SeparatedRows role="radiogroup" aria-label="Who forfeited?">
        {choices.map((forfeitedBy) => (
          <RadioRow
            key={forfeitedBy}
            {...describeForfeit(forfeitedBy, storedResult)}
            isSelected={forfeitedBy === draft.forfeitedBy}
            onPress={() => onChange({ ...draft, forfeitedBy })}
          />
        ))}
      </SeparatedRows>
      <FieldError message={fieldErrors.forfeitedBy} />
      {storedResult.statLines.length > 0 && (
        <Notice tone="warning" message="A forfeit has no player statistics, so saving removes the ones entered." />
      )}
    </Section>
  );
}
