import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIconSize } from '@homestand/domain/images/image';
import { getInitials } from '@homestand/domain/teams/identity';
import { Text } from './Text';
import { createTextStyle, FONTS, HAIRLINE, layout, RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { resolveImageUrl } from '@/services/images';
import { Icon } from './Icon';

interface AvatarProps {
  person: { name: string; photoUrl?: string | null };
  size: number;
}

/** A person's photo over their initials, or over a silhouette when `name` is blank. */
export function Avatar({ person: { name, photoUrl }, size }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={[layout.center, useStyles().disc, { width: size, height: size }]}>
      {name.trim() === '' ? (
        <Icon name="person" size={size / 2} color="tertiary" />
      ) : (
        <Text
          color="secondary"
          allowFontScaling={false}
          style={createTextStyle(Math.max(11, size * 0.36), FONTS.semiBold)}
        >
          {getInitials(name)}
        </Text>
      )}
      {photoUrl ? (
        <Image
          source={resolveImageUrl(photoUrl, selectIconSize(size))}
          alt=""
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    borderRadius: RADII.full,
    borderWidth: HAIRLINE,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
