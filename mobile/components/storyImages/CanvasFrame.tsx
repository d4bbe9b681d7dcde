import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sponsor } from '@homestand/domain/content/sponsor';
import type { StoryImage } from '@homestand/domain/storyImages/storyImage';
import { layout } from '@/constants/theme';
import { resolveApiUrl } from '@/services/apiClient';
import { resolveImageUrl } from '@/services/images';
import { CANVAS_MARGIN, CONTENT_HEIGHT, CONTENT_WIDTH, fitFontSize, PALETTE } from './canvas';
import { CanvasCrest } from './CanvasCrest';
import { CanvasImage } from './CanvasImage';
import { BodyText, DisplayText, LabelText } from './CanvasText';

const LEAGUE_CREST_SIZE = 34;
const LEAGUE_NAME_BOX = { width: CONTENT_WIDTH - LEAGUE_CREST_SIZE };
const SPONSOR_BOX = { width: 150, height: 36, lineCount: 2 };

/** The name shows until the image has loaded, and stays when there is none or it fails. */
function SponsorMark({ sponsor: { name, imageUrl } }: { sponsor: Sponsor }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <View style={layout.row}>
      <LabelText size={7} numberOfLines={2}>
        {'Presented\nby'}
      </LabelText>
      <View
        style={
          aspectRatio
            ? [
                styles.sponsorImage,
                { width: Math.min(SPONSOR_BOX.width, SPONSOR_BOX.height * aspectRatio), aspectRatio },
              ]
            : { width: SPONSOR_BOX.width }
        }
      >
        {aspectRatio === undefined && (
          <DisplayText size={fitFontSize(name, 16, SPONSOR_BOX)} numberOfLines={3}>
            {name}
          </DisplayText>
        )}
        {imageUrl !== null && (
          <CanvasImage
            source={resolveImageUrl(imageUrl, 'large')}
            contentFit="cover"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        )}
      </View>
    </View>
  );
}

interface CanvasFrameProps {
  image: StoryImage;
  sponsor: Sponsor | undefined;
  children: ReactNode;
}

/** What every design has: the league above, and the sponsor and the server's address below. */
export function CanvasFrame({ image: { league, subtitle }, sponsor, children }: CanvasFrameProps): ReactNode {
  const align = sponsor ? 'right' : 'center';
  return (
    <View style={styles.frame}>
      <View style={[layout.row, styles.bar]}>
        <CanvasCrest owner={league} size={LEAGUE_CREST_SIZE} />
        <View style={layout.fill}>
          <DisplayText size={fitFontSize(league.name, 18, LEAGUE_NAME_BOX)} numberOfLines={2}>
            {league.name}
          </DisplayText>
          <LabelText>{subtitle}</LabelText>
        </View>
      </View>
      <View style={styles.content}>{children}</View>
      <View style={[layout.row, styles.bar]}>
        {sponsor && <SponsorMark key={sponsor.imageUrl} sponsor={sponsor} />}
        <View style={layout.fill}>
          <DisplayText size={13} align={align}>
            Homestand
          </DisplayText>
          <BodyText size={8} isMuted align={align} numberOfLines={2}>
            {new URL(resolveApiUrl('/')).host}
          </BodyText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Story apps draw their own controls over the top and bottom margins.
  frame: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: CANVAS_MARGIN,
    paddingTop: 52,
    paddingBottom: 32,
  },
  bar: { height: SPONSOR_BOX.height },
  content: { height: CONTENT_HEIGHT },
  // A transparent logo is drawn for a white page.
  sponsorImage: { borderRadius: 3, backgroundColor: PALETTE.white, overflow: 'hidden' },
});
