import type { ReactNode } from 'react';
import type { FieldErrors } from '@homestand/domain/api/errors';
import type { BySide } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import { getSideName } from '@homestand/domain/games/gameLabels';
import type { PeriodScore } from '@homestand/domain/results/gameResult';
import { getSideIndex, setSideValue } from '@homestand/domain/results/scores';
import { CountInput } from '@/components/forms/CountInput';
import { MirroredRow } from './MirroredRow';

interface PairFieldProps {
  game: Game;
  label: string;
  /** The pair's key in fieldErrors. */
  path: string;
  fieldErrors: FieldErrors;
  placeholders?: Partial<BySide<string>>;
  value: PeriodScore;
  onChange: (value: PeriodScore) => void;
}

/** A count for each team. */
export function PairField({
  game,
  label,
  path,
  fieldErrors,
  placeholders,
  value,
  onChange,
}: PairFieldProps): ReactNode {
  const error = fieldErrors[path] ?? fieldErrors[`${path}.0`] ?? fieldErrors[`${path}.1`];
  return (
    <MirroredRow
      sport={game.sport}
      label={label}
      path={path}
      error={error}
      renderSide={(side) => (
        <CountInput
          label={`${label}, ${getSideName(game, side)}`}
          placeholder={placeholders?.[side]}
          isInvalid={error !== undefined}
          value={value[getSideIndex(side)]}
          onChange={(count) => onChange(setSideValue(value, side, count))}
        />
      )}
    />
  );
}
