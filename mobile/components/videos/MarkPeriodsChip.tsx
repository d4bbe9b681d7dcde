import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Video } from '@homestand/domain/videos/video';
import { Chip } from '@/components/ui/Chip';

export function MarkPeriodsChip({ sport, video }: { sport: Sport; video: Video }): ReactNode {
  return (
    <Chip
      icon="flag-outline"
      label={`Mark ${getSportRules(sport).terms.periods}`}
      onPress={() => router.push(`/game/${video.gameId}/videos/${video.id}/marks`)}
    />
  );
}
