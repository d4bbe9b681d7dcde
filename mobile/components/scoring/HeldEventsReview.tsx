import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import { findLikelyDuplicate, groupHeldEvents, type HeldGroup } from '@homestand/domain/events/heldEvents';
import { describeLog } from '@homestand/domain/events/timeline';
import { TimelineRow } from '@/components/gameDetail/TimelineRow';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section, SectionHeading } from '@/components/ui/Section';
import { Panel, Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useHeldEvents } from '@/hooks/useHeldEvents';
import { describeUnappliedEvent } from './describeUnappliedEvent';
import type { ScoringContentProps } from './ScoringScreen';

/** Staff compare held events with the game's own, and add or dismiss each. */
export function HeldEventsReview({ record: { log }, sportConsole }: ScoringContentProps): ReactNode {
  const { query, acceptGroups, dismissGroups, isSaving } = useHeldEvents(log.id);
  const describedEvents = useMemo(() => describeLog(log.events, log.context, log.players), [log]);
  const heldEvents = query.data?.heldEvents ?? [];
  const groups = groupHeldEvents(heldEvents);
  const entries = describedEvents.flatMap(({ entry, isLogOnly }) => (isLogOnly ? [] : entry)).reverse();

  function getWarning({ event, isUndone }: HeldGroup): string | null {
    if (isUndone) return 'The scorer undid this, so it changes nothing.';
    const entry = findLikelyDuplicate(event, describedEvents, log.context)?.entry;
    return entry ? `May already be counted: ${[entry.timeLabel, entry.title].filter(Boolean).join(' ')}` : null;
  }

  function renderActions(reviewedGroups: HeldGroup[], suffix = ''): ReactNode {
    const buttonProps = { disabled: isSaving, style: layout.fill };
    return (
      <View style={layout.row}>
        <Button
          {...buttonProps}
          variant="outlined"
          label={`Dismiss${suffix}`}
          onPress={() => void dismissGroups(reviewedGroups)}
        />
        <Button {...buttonProps} label={`Accept${suffix}`} onPress={() => acceptGroups(reviewedGroups)} />
      </View>
    );
  }

  function renderGroup(group: HeldGroup): ReactNode {
    const warning = getWarning(group);
    return (
      <Panel key={group.event.id} role="listitem">
        <TimelineRow game={log} entry={describeUnappliedEvent(group.event, { ...log, sportConsole })} />
        <View style={styles.details}>
          {warning !== null && <Text color="orange">{warning}</Text>}
          <Text variant="caption" color="secondary">
            {group.userName === null ? group.reason : `From ${group.userName}. ${group.reason}`}
          </Text>
          {renderActions([group])}
        </View>
      </Panel>
    );
  }

  const header = (
    <View style={[layout.sections, styles.header]}>
      {groups.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to review"
          message="Events from a second phone, or that arrive after the end, wait here for you."
        />
      ) : (
        <Section title="Held for review" detail={formatCount(groups.length, 'event')}>
          <View role="list" style={layout.stack}>
            {groups.map(renderGroup)}
          </View>
          {groups.length > 1 && renderActions(groups, ' all')}
        </Section>
      )}
      {entries.length > 0 && <SectionHeading title="Already counted" detail="Newest first" />}
    </View>
  );
  return (
    <QueryBoundary query={query}>
      {() => (
        <>
          <ScoreBlock game={log} isCompact />
          <Separator />
          <ScreenList
            data={entries}
            keyExtractor={(entry) => entry.eventId}
            renderItem={({ item }) => <TimelineRow game={log} entry={item} />}
            ItemSeparatorComponent={Separator}
            ListHeaderComponent={header}
          />
        </>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.gutter },
  details: { gap: SPACING.inner, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
