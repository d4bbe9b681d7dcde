import type { ReactNode } from 'react';
import { buildSharedLink, type ShareSubject } from '@homestand/domain/links/sharedLink';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorRole } from '@/constants/theme';
import { useShareLink } from '@/hooks/useShareLink';
import { createShareUrl } from '@/services/links';

export function ShareButton({ subject, color }: { subject: ShareSubject; color?: ColorRole }): ReactNode {
  const shareLink = useShareLink();

  function shareSubject(): void {
    const { message, path } = buildSharedLink(subject);
    shareLink(message, createShareUrl(path));
  }

  return <IconButton icon="share-outline" label={`Share ${subject.type}`} color={color} onPress={shareSubject} />;
}
