import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { getJoinPath } from '@homestand/domain/links/paths';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useShareLink } from '@/hooks/useShareLink';
import { createShareUrl } from '@/services/links';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';

export function JoinCodeCard({ group, canChange }: { group: PickupGroup; canChange?: boolean }): ReactNode {
  const shareLink = useShareLink();
  const codeChange = useApiMutation(pickupGroupsApi.changeCode, () => showToast('Code changed'));

  async function confirmChange(): Promise<void> {
    const message = 'The old code and its link stop working. Everyone who has joined stays.';
    if (await requestConfirmation({ title: 'Change the code?', message, confirmLabel: 'Change code' }))
      codeChange.mutate({ params: { leagueId: group.id } });
  }

  return (
    <Card style={layout.stack}>
      <View style={layout.center}>
        <Text variant="label" color="secondary">
          Group code
        </Text>
        <Text selectable variant="score" maxFontSizeMultiplier={1.3} style={styles.code}>
          {group.code}
        </Text>
      </View>
      <AdaptiveRow>
        <Button
          icon="share-outline"
          label="Invite friends"
          onPress={() =>
            shareLink(
              `Join ${group.name} on Homestand with code ${group.code}.`,
              createShareUrl(getJoinPath(group.code)),
            )
          }
          style={layout.grow}
        />
        {canChange && (
          <Button
            variant="outlined"
            label="Change code"
            isLoading={codeChange.isPending}
            onPress={() => void confirmChange()}
          />
        )}
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8, paddingLeft: 8 } });
