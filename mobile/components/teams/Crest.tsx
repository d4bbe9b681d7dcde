import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIconSize } from '@homestand/domain/images/image';
import { getCrestColor, getInitials, type CrestOwner } from '@homestand/domain/teams/identity';
import { Text } from '@/components/ui/Text';
import { createTextStyle, FONTS, HAIRLINE, layout, RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { resolveImageUrl } from '@/services/images';

interface CrestProps {
  owner: CrestOwner;
  size: number;
}

/** The logo on a white disc. Without one, while it loads and if it fails, initials on the owner's colour. */
export const Crest = memo(function Crest({ owner, size }: CrestProps): ReactNode {
  const styles = useStyles();
  // The URL, not a flag: list cells are recycled.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { logoUrl } = owner;
  const color = getCrestColor(owner);
  const isLogoShown = logoUrl === loadedUrl;
  return (
    <View
      aria-hidden
      style={[layout.center, styles.disc, { width: size, height: size }, !isLogoShown && { backgroundColor: color }]}
    >
      {!isLogoShown && (
        <Text color="white" allowFontScaling={false} style={createTextStyle(Math.max(11, size * 0.4), FONTS.bold)}>
          {getInitials(owner.name)}
        </Text>
      )}
      {logoUrl !== null && (
        <Image
          source={resolveImageUrl(logoUrl, selectIconSize(size))}
          alt=""
          recyclingKey={logoUrl}
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, { margin: size * 0.13 }]}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  disc: {
    borderRadius: RADII.full,
    borderWidth: HAIRLINE,
    borderColor: colors.separator,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
}));
