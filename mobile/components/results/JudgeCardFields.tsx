import type { ReactNode } from 'react';
import type { FieldErrors } from '@homestand/domain/api/errors';
import type { Game } from '@homestand/domain/games/game';
import { getSideName } from '@homestand/domain/games/gameLabels';
import type { PeriodScore } from '@homestand/domain/results/gameResult';
import { Field } from '@/components/forms/Field';
import { Text } from '@/components/ui/Text';
import { MirroredRow } from './MirroredRow';
import { PairField } from './PairField';

interface JudgeCardFieldsProps {
  game: Game;
  fieldErrors: FieldErrors;
  value: PeriodScore[];
  onChange: (judgeCards: PeriodScore[]) => void;
}

export function JudgeCardFields({ game, fieldErrors, value: cards, onChange }: JudgeCardFieldsProps): ReactNode {
  return (
    <Field label="Judges' cards (optional)" error={fieldErrors['resultDetails.judgeCards']}>
      <MirroredRow
        sport={game.sport}
        renderSide={(side) => (
          <Text variant="captionStrong" align="center" numberOfLines={1}>
            {getSideName(game, side)}
          </Text>
        )}
      />
      {cards.map((card, cardIndex) => (
        <PairField
          key={cardIndex}
          game={game}
          label={`Judge ${cardIndex + 1}`}
          path={`resultDetails.judgeCards.${cardIndex}`}
          fieldErrors={fieldErrors}
          value={card}
          onChange={(newCard) => onChange(cards.map((oldCard, index) => (index === cardIndex ? newCard : oldCard)))}
        />
      ))}
    </Field>
  );
}
