import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import type { FlashPlan } from '@homestand/domain/flash/planFlashTournament';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';

interface TimetableProps {
  plan: FlashPlan;
  localStartAt: string;
  terms: SportTerms;
}

export function Timetable({ plan, localStartAt, terms }: TimetableProps): ReactNode {
  const start = getVenueTime(`${localStartAt}:00Z`, 0);
  const end = start.add(plan.totalMinutes, 'minute');
  const groupStage = {
    name: plan.groups.length > 1 ? 'Groups' : 'Round robin',
    gameCount: plan.groupGames.length,
    offsetMinutes: 0,
  };
  const stages = [groupStage, ...plan.knockoutRounds].filter(({ gameCount }) => gameCount > 0);
  return (
    <Section title="Timetable" detail={`Ends at ${end.format('HH:mm')}`}>
      {end.diff(start.startOf('day'), 'day') > 0 && (
        <Notice
          tone="warning"
          message={`This runs past midnight. Start earlier, add ${terms.playingAreas} or shorten the ${terms.games}.`}
        />
      )}
      <SeparatedRows>
        {stages.map(({ name, gameCount, offsetMinutes }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={formatCount(gameCount, terms.game, terms.games)}
            trailing={<Text variant="rowStrong">{start.add(offsetMinutes, 'minute').format('HH:mm')}</Text>}
          />
        ))}
      </SeparatedRows>
    </Section>
  );
}
