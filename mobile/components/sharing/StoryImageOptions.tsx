import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getItemAt } from '@homestand/domain/common/collections';
import { capitalizeText } from '@homestand/domain/common/text';
import { selectSponsor } from '@homestand/domain/content/sponsor';
import { STORY_DESIGNS, type StoryDesign, type StoryImage } from '@homestand/domain/storyImages/storyImage';
import { CANVAS_HEIGHT } from '@/components/storyImages/canvas';
import { PendingImageCountContext } from '@/components/storyImages/CanvasImage';
import { StoryPreview } from '@/components/storyImages/StoryPreview';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useStoryImageActions } from '@/hooks/useStoryImageActions';

const DESIGN_OPTIONS = STORY_DESIGNS.map((design) => ({ value: design, label: capitalizeText(design) }));
/** The height of everything in the share sheet but the preview. */
const CONTROLS_HEIGHT = 310;
const MIN_PREVIEW_HEIGHT = 200;

/** Previews one of `images`, which must not be empty, and shares it or posts it as a story. */
export function StoryImageOptions({ images, onPosted }: { images: StoryImage[]; onPosted: () => void }): ReactNode {
  const [imageIndex, setImageIndex] = useState(0);
  const [design, setDesign] = useState<StoryDesign>('scoreboard');
  const [randomFraction] = useState(Math.random);
  const [pendingImageCount, setPendingImageCount] = useState(0);
  const canvasRef = useRef<View>(null);
  const image = images[imageIndex] ?? getItemAt(images, 0);
  const { sharing, posting } = useStoryImageActions(canvasRef, image, design, onPosted);
  const isBusy = pendingImageCount > 0 || sharing.isPending || posting.isPending;

  const { top, bottom } = useSafeAreaInsets();
  const stripHeight = images.length > 1 ? TOUCH_TARGET + SPACING.gutter : 0;
  const freeHeight = useWindowDimensions().height - top - bottom - CONTROLS_HEIGHT - stripHeight;
  return (
    <>
      {images.length > 1 && (
        <SelectorStrip
          label="Table"
          options={images.map(({ title }, index) => ({ value: index, label: title }))}
          value={imageIndex}
          onChange={setImageIndex}
        />
      )}
      <PendingImageCountContext value={setPendingImageCount}>
        <StoryPreview
          ref={canvasRef}
          image={image}
          design={design}
          sponsor={selectSponsor(image.sponsors, 'storyImages', randomFraction)}
          height={Math.min(CANVAS_HEIGHT, Math.max(MIN_PREVIEW_HEIGHT, freeHeight))}
        />
      </PendingImageCountContext>
      <PillSwitch label="Design" options={DESIGN_OPTIONS} value={design} onChange={setDesign} />
      <AdaptiveColumns>
        {image.league.kind !== 'standalone' && (
          <Button
            variant="outlined"
            label="Post as story"
            disabled={isBusy}
            isLoading={posting.isPending}
            onPress={() => posting.mutate()}
          />
        )}
        <Button label="Share image" disabled={isBusy} isLoading={sharing.isPending} onPress={() => sharing.mutate()} />
      </AdaptiveColumns>
    </>
  );
}
