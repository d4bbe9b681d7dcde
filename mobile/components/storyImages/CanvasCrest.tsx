import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIconSize } from '@homestand/domain/images/image';
import { getCrestColor, getInitials, type CrestOwner } from '@homestand/domain/teams/identity';
import { layout, RADII } from '@/constants/theme';
import { resolveImageUrl } from '@/services/images';
import { PALETTE } from './canvas';
import { CanvasImage } from './CanvasImage';
import { DisplayText } from './CanvasText';

/** From this size, a crest without a logo is drawn as a roundel. */
const MIN_ROUNDEL_SIZE = 32;

interface CanvasCrestProps {
  owner: CrestOwner & { photoUrl?: string | null };
  size: number;
}

/** A photo, a logo or initials, on a disc that stands out from the owner's own colour. */
export function CanvasCrest({ owner, size }: CanvasCrestProps): ReactNode {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const url = owner.photoUrl ?? owner.logoUrl;
  const color = getCrestColor(owner);
  const isRoundel = size >= MIN_ROUNDEL_SIZE;
  const discStyle = isRoundel
    ? { margin: size * 0.05, borderWidth: size * 0.03, borderColor: color }
    : { margin: size * 0.05, backgroundColor: color };
  return (
    <View style={[styles.disc, styles.base, { width: size, height: size }]}>
      {url !== loadedUrl && (
        <View style={[layout.fill, layout.center, styles.disc, discStyle]}>
          <DisplayText size={size * 0.48} color={isRoundel ? color : PALETTE.white} style={{ marginTop: -size * 0.03 }}>
            {getInitials(owner.name)}
          </DisplayText>
        </View>
      )}
      {url !== null && (
        <CanvasImage
          key={url}
          source={resolveImageUrl(url, selectIconSize(size))}
          contentFit={owner.photoUrl ? 'cover' : 'contain'}
          onLoad={() => setLoadedUrl(url)}
          style={{ margin: owner.photoUrl ? 0 : size * 0.13 }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.full },
  base: { backgroundColor: PALETTE.white, overflow: 'hidden' },
});
