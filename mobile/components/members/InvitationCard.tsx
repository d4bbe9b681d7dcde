import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { INVITATION_RULES, type Invitation } from '@homestand/domain/members/invitation';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';

export function formatExpiry(expiresAt: string): string {
  return `Expires ${dayjs(expiresAt).format('ddd D MMM')}`;
}

interface InvitationCardProps {
  invitation: Invitation;
  onShare: () => void;
  onRevoke: () => void;
}

export function InvitationCard({
  invitation: { role, url, inviterName, expiresAt },
  onShare,
  onRevoke,
}: InvitationCardProps): ReactNode {
  return (
    <Card style={layout.stack}>
      <View style={layout.tightStack}>
        <AdaptiveRow>
          <View style={[layout.row, layout.grow]}>
            <Icon name="link-outline" size={20} />
            <Text variant="button" style={layout.shrink}>
              {INVITATION_RULES[role].isSingleUse ? 'Link for one person' : 'Link for all members'}
            </Text>
          </View>
          <Text variant="caption" color="secondary">
            {formatExpiry(expiresAt)}
          </Text>
        </AdaptiveRow>
        <Text selectable variant="caption" color="secondary" numberOfLines={1}>
          {url ?? `Sent by ${inviterName || 'league staff'}`}
        </Text>
      </View>
      <AdaptiveRow>
        {url !== null && <Button icon="share-outline" label="Share link" onPress={onShare} style={layout.grow} />}
        <Button variant="outlined" label="Revoke" onPress={onRevoke} />
      </AdaptiveRow>
    </Card>
  );
}
