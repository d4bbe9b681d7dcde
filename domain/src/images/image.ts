import { z } from 'zod';

export const imageSizeSchema = z.enum(['small', 'large']);
export type ImageSize = z.infer<typeof imageSizeSchema>;

export interface ImageProfile {
  /** Longest edge of each stored size, in pixels. */
  maxEdges: Record<ImageSize, number>;
  isCroppedSquare: boolean;
  keepsTransparency: boolean;
  /** Ink on paper, which has no edges between saturated colours. */
  isDocument?: boolean;
}

/** Covers a crest or avatar of 64 points at three pixels a point. */
const SMALL_ICON_EDGE = 192;

const PHOTO_PROFILE = { maxEdges: { small: 400, large: 1920 }, isCroppedSquare: false, keepsTransparency: false };

export const IMAGE_PROFILES = {
  logo: { maxEdges: { small: SMALL_ICON_EDGE, large: 512 }, isCroppedSquare: false, keepsTransparency: true },
  portrait: { maxEdges: { small: SMALL_ICON_EDGE, large: 512 }, isCroppedSquare: true, keepsTransparency: false },
  banner: { maxEdges: { small: 400, large: 1200 }, isCroppedSquare: false, keepsTransparency: true },
  photo: PHOTO_PROFILE,
  document: { ...PHOTO_PROFILE, isDocument: true },
} satisfies Record<string, ImageProfile>;
export type ImageKind = keyof typeof IMAGE_PROFILES;

/** The stored size for a logo or portrait drawn `displayPoints` wide. */
export function selectIconSize(displayPoints: number): ImageSize {
  return displayPoints * 3 <= SMALL_ICON_EDGE ? 'small' : 'large';
}

/** The longest edge worth keeping before the stored sizes are made. A square crop uses only the shorter edge. */
export function getSourceEdge(kind: ImageKind): number {
  const { maxEdges, isCroppedSquare } = IMAGE_PROFILES[kind];
  return isCroppedSquare ? maxEdges.large * 2 : maxEdges.large;
}
