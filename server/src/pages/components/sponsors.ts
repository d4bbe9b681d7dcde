import { html, type SafeHtml } from '@remix-run/html-template';
import { filterSponsors, type Sponsor, type SponsorPlacement } from '@homestand/domain/content/sponsor';

function renderSponsor({ name, imageUrl, linkUrl }: Sponsor): SafeHtml {
  const artwork = imageUrl
    ? html`<img src="${imageUrl}" alt="${name}" loading="lazy" />`
    : html`<b class="card">${name}</b>`;
  return linkUrl ? html`<a class="row" href="${linkUrl}" rel="sponsored">${artwork}</a>` : artwork;
}

/** Shows all of the placement's sponsors, since every visitor gets the same cached page. */
export function renderSponsors(sponsors: readonly Sponsor[], placement: SponsorPlacement): SafeHtml | null {
  const banners = filterSponsors(sponsors, placement).map(renderSponsor);
  if (banners.length === 0) return null;
  return html`<aside class="row sponsors"><small class="label center">Sponsored by</small>${banners}</aside>`;
}
