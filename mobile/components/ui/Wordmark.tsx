import type { ReactNode } from 'react';
import { Image, type ImageRequireSource } from 'react-native';
import { useColors } from '@/contexts/theme';

const WORDMARK_IMAGE = require('../../assets/brand/wordmark.png') as ImageRequireSource;
const ASPECT_RATIO = 4;

export function Wordmark({ height }: { height: number }): ReactNode {
  return (
    <Image
      source={WORDMARK_IMAGE}
      accessible
      aria-label="Homestand"
      tintColor={useColors().primary}
      style={{ height, width: height * ASPECT_RATIO }}
    />
  );
}
