import type { ReactNode } from 'react';
import { listStoryImages, type StorySubject } from '@homestand/domain/storyImages/listStoryImages';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { StoryImageOptions } from './StoryImageOptions';

interface ShareSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  subject: StorySubject;
  onShareLink: () => void;
}

export function ShareSheet({ subject, onShareLink, ...sheetProps }: ShareSheetProps): ReactNode {
  const images = listStoryImages(subject);
  // A pickup group has no public pages, and a standalone team has none for its tables.
  const hasLink = subject.type === 'game' ? !subject.game.pickupGroupId : subject.league.kind === 'league';
  const missingData = subject.type === 'game' ? 'the game has loaded' : 'the table has something to show';
  return (
    <Sheet {...sheetProps}>
      {hasLink && <Button variant="outlined" icon="link-outline" label="Share link" onPress={onShareLink} />}
      {images.length > 0 ? (
        <StoryImageOptions images={images} onPosted={sheetProps.onClose} />
      ) : (
        <Notice message={`You can make a story image once ${missingData}.`} />
      )}
    </Sheet>
  );
}
