import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { scheduleGeneratorApi, type GeneratedSchedule } from '@homestand/domain/api/scheduleGenerator';
import { formatCount } from '@homestand/domain/common/text';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Card } from '@/components/ui/Surfaces';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useGeneratedSchedules } from '@/hooks/useGeneratedSchedules';
import { requestConfirmation } from '@/store/confirmation';

/** The season's generated schedules, each with its Undo button. */
export function GeneratedSchedules({ league }: { league: LeagueSummary }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const undo = useApiMutation(scheduleGeneratorApi.undoSchedule);

  async function confirmUndo({ id, unplayedCount, playedCount }: GeneratedSchedule): Promise<void> {
    const keptText = playedCount > 0 ? ` The ${playedCount} already played will stay.` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Undo this schedule?',
      message: `This deletes ${formatCount(unplayedCount, terms.game, terms.games)}, with any changes made since.${keptText}`,
      confirmLabel: 'Undo',
      isDestructive: true,
    });
    if (isConfirmed) undo.mutate({ params: { leagueId: league.id, scheduleId: id } });
  }

  return useGeneratedSchedules(league.id).data?.schedules.map((schedule) => (
    <Card key={schedule.id} style={styles.card}>
      <ListRow
        title={`${formatCount(schedule.unplayedCount + schedule.playedCount, terms.game, terms.games)} generated`}
        subtitle={dayjs(schedule.createdAt).format('D MMM YYYY, HH:mm')}
        control={
          <Button
            variant="destructiveText"
            label="Undo"
            disabled={undo.isPending}
            onPress={() => void confirmUndo(schedule)}
          />
        }
      />
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingRight: 0 } });
