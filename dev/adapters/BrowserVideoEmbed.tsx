import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { buildEmbedUrl, EMBED_FRAME_ATTRIBUTES } from '@homestand/domain/videos/youtubeUrls';
import type { VideoEmbedProps } from '@/platform/VideoEmbed';

export function BrowserVideoEmbed({ onLoad, onError, ...source }: VideoEmbedProps): ReactNode {
  const embedUrl = buildEmbedUrl(source, location.origin);
  const reportError = useEffectEvent(onError);
  // An iframe fires "load" for an error page too, so a HEAD request finds out whether YouTube is reachable.
  useEffect(() => void fetch(embedUrl, { method: 'HEAD', mode: 'no-cors' }).catch(() => reportError()), [embedUrl]);
  return (
    <iframe
      {...EMBED_FRAME_ATTRIBUTES}
      title="YouTube video player"
      src={embedUrl}
      onLoad={onLoad}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
