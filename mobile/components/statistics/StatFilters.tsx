import type { ReactNode } from 'react';
import type { Season } from '@homestand/domain/leagues/league';
import type { Stage, StageSelection } from '@homestand/domain/statistics/appearances';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { SelectorStrip } from '@/components/ui/SelectorStrip';

const STAGE_LABELS: Record<Stage, string> = { regular: 'Regular season', knockout: 'Playoffs' };

interface StageSwitchProps {
  selection: StageSelection | undefined;
  onChange: (stage: Stage) => void;
}

/** Shown only when both stages have games. */
export function StageSwitch({ selection, onChange }: StageSwitchProps): ReactNode {
  if (!selection || selection.stages.length < 2) return null;
  const options = selection.stages.map((stage) => ({ value: stage, label: STAGE_LABELS[stage] }));
  return <PillSwitch label="Part of the season" options={options} value={selection.stage} onChange={onChange} />;
}

interface SeasonStripProps {
  seasons: readonly Season[];
  seasonId: string;
  onChange: (seasonId: string) => void;
}

export function SeasonStrip({ seasons, seasonId, onChange }: SeasonStripProps): ReactNode {
  if (seasons.length < 2) return null;
  const options = seasons.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectorStrip label="Season" options={options} value={seasonId} onChange={onChange} />;
}
