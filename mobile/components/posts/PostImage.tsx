import type { ReactNode } from 'react';
import { FittedImage } from '@/components/ui/FittedImage';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

export function PostImage({ url, maxHeight }: { url: string; maxHeight: number }): ReactNode {
  return <FittedImage url={url} expectedAspectRatio={16 / 9} maxHeight={maxHeight} style={useStyles().image} />;
}

const useStyles = createStyleHook((colors) => ({
  image: { alignSelf: 'center', borderRadius: RADII.card, backgroundColor: colors.card },
}));
