import type { Sport } from '@homestand/domain/sports/sport';
import type { SportArtwork } from './artwork';
import { baseballArtwork } from './baseball';
import { basketballArtwork } from './basketball';
import { bowlingArtwork } from './bowling';
import { footballArtwork } from './football';
import { jiujitsuArtwork } from './jiujitsu';
import { mmaArtwork } from './mma';
import { padelArtwork } from './padel';
import { softballArtwork } from './softball';
import { volleyballArtwork } from './volleyball';

export const ARTWORK_BY_SPORT: Record<Sport, SportArtwork> = {
  football: footballArtwork,
  basketball: basketballArtwork,
  baseball: baseballArtwork,
  softball: softballArtwork,
  volleyball: volleyballArtwork,
  padel: padelArtwork,
  bowling: bowlingArtwork,
  mma: mmaArtwork,
  jiujitsu: jiujitsuArtwork,
};
