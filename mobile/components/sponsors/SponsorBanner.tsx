import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { selectSponsor, type Sponsor, type SponsorPlacement } from '@homestand/domain/content/sponsor';
import { FittedImage } from '@/components/ui/FittedImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { openExternalUrl } from '@/services/externalLinks';

const BANNER_HEIGHT = TOUCH_TARGET;

/** Shows the name when there is no image, or it fails to load. */
export function SponsorArtwork({ name, imageUrl }: Pick<Sponsor, 'name' | 'imageUrl'>): ReactNode {
  const styles = useStyles();
  const nameText = (
    <Text variant="bodyStrong" numberOfLines={2} style={layout.gutter}>
      {name}
    </Text>
  );
  return (
    <View style={styles.card}>
      <Text variant="label" color="secondary" maxFontSizeMultiplier={1.3}>
        Sponsor
      </Text>
      <View style={styles.artwork}>
        {imageUrl === null ? (
          nameText
        ) : (
          <FittedImage
            url={imageUrl}
            expectedAspectRatio={4}
            maxHeight={BANNER_HEIGHT}
            fallback={nameText}
            style={styles.image}
          />
        )}
      </View>
    </View>
  );
}

interface SponsorBannerProps {
  sponsors: readonly Sponsor[];
  placement: SponsorPlacement;
  style?: StyleProp<ViewStyle>;
}

/** One of the placement's sponsors, kept while the screen is mounted. Takes no space when there is none. */
export function SponsorBanner({ sponsors, placement, style }: SponsorBannerProps): ReactNode {
  const [randomFraction] = useState(Math.random);
  const sponsor = selectSponsor(sponsors, placement, randomFraction);
  if (!sponsor) return null;
  const { name, imageUrl, linkUrl } = sponsor;
  const props = {
    'aria-label': `Sponsor: ${name}`,
    style,
    children: <SponsorArtwork name={name} imageUrl={imageUrl} />,
  };
  return linkUrl === null ? (
    <View accessible role="img" {...props} />
  ) : (
    <Touchable role="link" onPress={() => openExternalUrl(linkUrl)} {...props} />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inner,
    minHeight: BANNER_HEIGHT,
    paddingLeft: SPACING.gutter,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  artwork: { flex: 1, alignItems: 'flex-end' },
  // A transparent logo is drawn for a white page.
  image: { backgroundColor: colors.white },
}));
