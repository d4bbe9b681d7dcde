import type { ReactNode } from 'react';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import { PeriodFields } from './PeriodFields';
import { PlayerLineFields } from './PlayerLineFields';

/** For a sport whose result is its periods and player lines. */
export function PeriodResultFields(props: ResultFieldsProps): ReactNode {
  return (
    <>
      <PeriodFields {...props} />
      <PlayerLineFields {...props} />
    </>
  );
}
