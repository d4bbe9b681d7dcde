import type { ReactNode } from 'react';
import { listDivisionOptions } from '@homestand/domain/leagues/league';
import { ChipsField } from '@/components/forms/ChipsField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLeague } from '@/hooks/useLeague';

interface DivisionsFieldProps {
  leagueId: string;
  error?: string;
  value: string[];
  onChange: (divisionIds: string[]) => void;
}

/** The divisions that a competitor enters this season. */
export function DivisionsField({ leagueId, ...field }: DivisionsFieldProps): ReactNode {
  return (
    <QueryBoundary query={useLeague(leagueId)} skeleton={<SkeletonRows count={1} />}>
      {(league) => (
        <ChipsField
          label="Divisions"
          hint="Choose any number. Leaving a division keeps the results in it."
          options={listDivisionOptions(league)}
          {...field}
        />
      )}
    </QueryBoundary>
  );
}
