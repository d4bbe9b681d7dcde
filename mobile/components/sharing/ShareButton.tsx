import { useState, type ReactNode } from 'react';
import { buildSharedLink, type ShareSubject } from '@homestand/domain/links/sharedLink';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isStorySubject } from '@homestand/domain/storyImages/listStoryImages';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorRole } from '@/constants/theme';
import { useScreenshotListener } from '@/hooks/useScreenshotListener';
import { useShareLink } from '@/hooks/useShareLink';
import { createShareUrl } from '@/services/links';
import { ShareSheet } from './ShareSheet';

function getSubjectTerm(subject: ShareSubject): string {
  if (subject.type === 'game') return getSportRules(subject.game.sport).terms.game;
  return subject.type === 'team' ? getSportRules(subject.team.league.sport).terms.team : subject.type;
}

/** Offers the link or a story image; a subject without images shares its link at once. A screenshot of a game opens it too. */
export function ShareButton({ subject, color }: { subject: ShareSubject; color?: ColorRole }): ReactNode {
  const shareLink = useShareLink();
  const [sheet, setSheet] = useState<{ title: string; isOpen: boolean }>();
  const openSheet = (title: string): void => setSheet({ title, isOpen: true });
  const closeSheet = (): void => setSheet((current) => current && { ...current, isOpen: false });
  useScreenshotListener(subject.type === 'game' && !sheet?.isOpen, () => openSheet('Make a story?'));

  function shareSubjectLink(): void {
    const { message, path } = buildSharedLink(subject);
    closeSheet();
    shareLink(message, createShareUrl(path));
  }

  const label = `Share ${getSubjectTerm(subject)}`;
  const hasImages = isStorySubject(subject);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={label}
        color={color}
        onPress={() => (hasImages ? openSheet(label) : shareSubjectLink())}
      />
      {hasImages && sheet && (
        <ShareSheet {...sheet} subject={subject} onClose={closeSheet} onShareLink={shareSubjectLink} />
      )}
    </>
  );
}
