import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './canvas';
import { StoryCanvas, type StoryCanvasProps } from './StoryCanvas';

/** Scales the canvas's parent, so that the canvas itself is captured at its full size. */
export function StoryPreview({ height, ...canvasProps }: StoryCanvasProps & { height: number }): ReactNode {
  const { image, design, sponsor } = canvasProps;
  const scale = height / CANVAS_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={`Story image: ${image.title}, ${design} design${sponsor ? `, presented by ${sponsor.name}` : ''}`}
      style={[layout.center, useStyles().preview, { width: CANVAS_WIDTH * scale, height }]}
    >
      <View aria-hidden style={{ transform: [{ scale }] }}>
        <StoryCanvas {...canvasProps} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  preview: {
    alignSelf: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.separator,
    overflow: 'hidden',
  },
}));
