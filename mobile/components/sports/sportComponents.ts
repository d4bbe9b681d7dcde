import type { ComponentType } from 'react';
import type { Sport } from '@homestand/domain/sports/sport';
import { JiujitsuResultFields, MmaResultFields } from '@/components/results/BoutResultFields';
import { BowlingResultFields } from '@/components/results/BowlingResultFields';
import { FootballResultFields } from '@/components/results/FootballResultFields';
import { InningsResultFields } from '@/components/results/InningsResultFields';
import { PeriodResultFields } from '@/components/results/PeriodResultFields';
import { basketballConsole } from '@/components/scoring/panels/basketball';
import { bowlingConsole } from '@/components/scoring/panels/bowling';
import { jiujitsuConsole, mmaConsole } from '@/components/scoring/panels/combat';
import { footballConsole } from '@/components/scoring/panels/football';
import { inningsConsole } from '@/components/scoring/panels/innings';
import { padelConsole, volleyballConsole } from '@/components/scoring/panels/sets';
import type { SportConsole } from '@/components/scoring/SportConsole';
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
  console: SportConsole;
  /** The part of the result form below the final score. */
  ResultFields: ComponentType<ResultFieldsProps>;
}

/** The app's one list of what is drawn differently for each sport. */
export const SPORT_COMPONENTS: Record<Sport, SportComponents> = {
  football: { artwork: footballArtwork, console: footballConsole, ResultFields: FootballResultFields },
  basketball: { artwork: basketballArtwork, console: basketballConsole, ResultFields: PeriodResultFields },
  baseball: { artwork: baseballArtwork, console: inningsConsole, ResultFields: InningsResultFields },
  softball: { artwork: softballArtwork, console: inningsConsole, ResultFields: InningsResultFields },
  volleyball: { artwork: volleyballArtwork, console: volleyballConsole, ResultFields: PeriodResultFields },
  padel: { artwork: padelArtwork, console: padelConsole, ResultFields: PeriodResultFields },
  bowling: { artwork: bowlingArtwork, console: bowlingConsole, ResultFields: BowlingResultFields },
  mma: { artwork: mmaArtwork, console: mmaConsole, ResultFields: MmaResultFields },
  jiujitsu: { artwork: jiujitsuArtwork, console: jiujitsuConsole, ResultFields: JiujitsuResultFields },
};
