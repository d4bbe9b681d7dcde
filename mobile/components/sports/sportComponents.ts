import type { ComponentType } from 'react';
import type { Sport } from '@homestand/domain/sports/sport';
import { BowlingResultFields } from '@/components/results/BowlingResultFields';
import { FootballResultFields } from '@/components/results/FootballResultFields';
import { InningsResultFields } from '@/components/results/InningsResultFields';
import { PeriodResultFields } from '@/components/results/PeriodResultFields';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import type { SportArtwork } from './illustrations/artwork';
import { baseballArtwork } from './illustrations/baseball';
import { basketballArtwork } from './illustrations/basketball';
import { bowlingArtwork } from './illustrations/bowling';
import { footballArtwork } from './illustrations/football';
import { jiujitsuArtwork } from './illustrations/jiujitsu';
import { mmaArtwork } from './illustrations/mma';
import { padelArtwork } from './illustrations/padel';
import { softballArtwork } from './illustrations/softball';
import { volleyballArtwork } from './illustrations/volleyball';

interface SportComponents {
  artwork: SportArtwork;
  /** The part of the result form below the final score. */
  ResultFields?: ComponentType<ResultFieldsProps>;
}

/** The app's one list of what is drawn differently for each sport. */
export const SPORT_COMPONENTS: Record<Sport, SportComponents> = {
  football: { artwork: footballArtwork, ResultFields: FootballResultFields },
  basketball: { artwork: basketballArtwork, ResultFields: PeriodResultFields },
  baseball: { artwork: baseballArtwork, ResultFields: InningsResultFields },
  softball: { artwork: softballArtwork, ResultFields: InningsResultFields },
  volleyball: { artwork: volleyballArtwork, ResultFields: PeriodResultFields },
  padel: { artwork: padelArtwork, ResultFields: PeriodResultFields },
  bowling: { artwork: bowlingArtwork, ResultFields: BowlingResultFields },
  mma: { artwork: mmaArtwork },
  jiujitsu: { artwork: jiujitsuArtwork },
};
