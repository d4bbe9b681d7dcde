import { html, type SafeHtml } from '@remix-run/html-template';
import { getVideoLabels, getVideoTitle, type Video } from '@homestand/domain/videos/video';
import {
  buildEmbedUrl,
  buildThumbnailUrl,
  buildWatchUrl,
  EMBED_FRAME_ATTRIBUTES,
} from '@homestand/domain/videos/youtubeUrls';

function renderTitleBar(video: Video): SafeHtml {
  return html`<div class="row">
    <p class="fill">${getVideoTitle(video)}</p>
    <a class="row link" href="${buildWatchUrl(video)}">Open in YouTube</a>
  </div>`;
}

/** A tap copies the template into #player (browser/page.ts), so no player loads before it. */
function renderPlayLink(video: Video, origin: string, caption: SafeHtml | null): SafeHtml {
  const { allow, referrerPolicy } = EMBED_FRAME_ATTRIBUTES;
  return html`<a
    data-video
    class="${caption && 'row'}"
    href="${buildWatchUrl(video)}"
    aria-label="Play ${getVideoTitle(video)}"
  >
    <span class="poster" style="background-image:url(${buildThumbnailUrl(video.videoId)}),var(--backdrop)"></span
    >${caption}
    <template>
      <iframe
        title="YouTube video player"
        src="${buildEmbedUrl(video, origin)}"
        allow="${allow}"
        referrerpolicy="${referrerPolicy}"
      ></iframe>
      ${renderTitleBar(video)}
    </template>
  </a>`;
}

export function renderVideoPoster(video: Video, origin: string): SafeHtml {
  return html`${renderPlayLink(video, origin, null)}${renderTitleBar(video)}`;
}

export function renderVideoRow(video: Video, origin: string): SafeHtml {
  const { title, overline } = getVideoLabels(video);
  return renderPlayLink(video, origin, html`<b class="fill"><small class="label">${overline}</small>${title}</b>`);
}
