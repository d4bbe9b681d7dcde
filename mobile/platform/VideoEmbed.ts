import type { VideoSource } from '@homestand/domain/videos/video';

/** YouTube's player. It fills its parent, starts by itself and stops when unmounted. */
export interface VideoEmbedProps extends VideoSource {
  onLoad: () => void;
  /** The player's page did not load. A page that loads and refuses to play cannot be detected. */
  onError: () => void;
}
