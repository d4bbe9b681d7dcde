import { playHaptic } from '@/services/haptics';
import { changeFollows } from '@/store/follows';

export function reorderFollows(teamIds: string[]): void {
  playHaptic('selection');
  changeFollows({ type: 'reorder', teamIds });
}
