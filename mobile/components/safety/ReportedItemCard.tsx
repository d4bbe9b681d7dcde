import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '@homestand/domain/common/collections';
import { formatDeviceDateTime } from '@homestand/domain/common/deviceTime';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import type { ReportedItem } from '@homestand/domain/safety/report';
import { ProfileAvatar } from '@/components/account/ProfileAvatar';
import { StoryPhoto } from '@/components/stories/StoryPhoto';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Card, Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useReportResolution } from '@/hooks/useReports';

function ReportedPhoto({ imageUrl }: { imageUrl: string }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Text color="secondary">The picture is no longer available.</Text>;
  return (
    <StoryPhoto
      story={{ imageUrl, leagueId: null }}
      size="large"
      accessibilityLabel="Reported picture"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={styles.photo}
    />
  );
}

/** A null leagueId is the operators' queue, which can also suspend. */
export function ReportedItemCard({ item, leagueId }: { item: ReportedItem; leagueId: string | null }): ReactNode {
  const { kind, author, sourceName, text, imageUrl, reasons, createdAt } = item;
  const { mutate: resolveReport, isPending } = useReportResolution(leagueId, item);
  const nowMs = useNowMs();
  return (
    <Panel role="group" aria-label={`Report about @${author.username}`} style={[layout.stack, styles.panel]}>
      <ListRow
        leading={<ProfileAvatar profile={author} size={40} />}
        title={`@${author.username}`}
        subtitle={sourceName}
        isControlWide
        control={<Badge label={kind} />}
      />
      {imageUrl !== null && <ReportedPhoto imageUrl={imageUrl} />}
      {text !== '' && (
        <Card>
          <Text variant="row">{text}</Text>
        </Card>
      )}
      <View>
        <Text variant="label" color="orange">
          {joinDetails([formatCount(reasons.length, 'report'), formatDeviceDateTime(createdAt, nowMs)])}
        </Text>
        {[...groupBy(reasons, (reason) => reason)].map(([reason, { length }]) => (
          <Text key={reason}>{length > 1 ? `${reason} (${length})` : reason}</Text>
        ))}
      </View>
      <View style={[layout.row, styles.actions]}>
        <Button
          variant="outlined"
          label="Dismiss"
          disabled={isPending}
          onPress={() => resolveReport('dismiss')}
          style={styles.action}
        />
        {kind !== 'user' && (
          <Button label="Remove" disabled={isPending} onPress={() => resolveReport('remove')} style={styles.action} />
        )}
        {leagueId === null && (
          <Button
            variant="destructive"
            label="Suspend"
            disabled={isPending}
            onPress={() => resolveReport('suspend')}
            style={styles.action}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.gutter, paddingTop: SPACING.tight },
  photo: { height: 320 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
