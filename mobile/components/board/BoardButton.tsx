import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getBoardPath } from '@homestand/domain/links/paths';
import { Button } from '@/components/ui/Button';

export function BoardButton({ gameId }: { gameId: string }): ReactNode {
  return (
    <Button variant="outlined" icon="tv-outline" label="Board mode" onPress={() => router.push(getBoardPath(gameId))} />
  );
}
