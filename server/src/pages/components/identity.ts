import { html, type SafeHtml } from '@remix-run/html-template';
import { getEntrantCrest, type EntrantIdentity } from '@homestand/domain/brackets/bracket';
import { selectIconSize } from '@homestand/domain/images/image';
import { getPlayerPath, getTeamPath } from '@homestand/domain/links/paths';
import { getCrestColor, getInitials, type CrestOwner } from '@homestand/domain/teams/identity';

/** The logo on a white disc, or initials on the owner's colour. A player's photoUrl takes the place of both. */
export function renderCrest(owner: CrestOwner, size: number, photoUrl: string | null = null): SafeHtml {
  const imageUrl = photoUrl ?? owner.logoUrl;
  if (imageUrl === null) {
    return html`<b class="crest" aria-hidden="true" style="--size:${size}px;background:${getCrestColor(owner)}"
      >${getInitials(owner.name)}</b
    >`;
  }
  return html`<img
    class="crest ${photoUrl ? '' : 'logo'}"
    alt=""
    style="--size:${size}px"
    src="${imageUrl}?size=${selectIconSize(size)}"
  />`;
}

/** A team's crest, or a competitor's photo or initials. */
export function renderEntrantCrest(entrant: EntrantIdentity, size: number): SafeHtml {
  return renderCrest(getEntrantCrest(entrant), size, entrant.player?.photoUrl);
}

/** A competitor's name has the academy's under it. */
export function renderEntrantName({ team, player }: EntrantIdentity, suffix = ''): SafeHtml {
  return html`<span class="fill"
    >${player ? html`${player.name} <small>${team.name}</small>` : team.name}${suffix}</span
  >`;
}

export function getEntrantPath({ team, player }: EntrantIdentity): string {
  return player ? getPlayerPath(player.id) : getTeamPath(team.id);
}

export function renderHero(owner: CrestOwner, subtitle: SafeHtml | string, photoUrl: string | null = null): SafeHtml {
  return html`<div class="row hero" style="--color:${getCrestColor(owner)}">
    ${renderCrest(owner, 64, photoUrl)}
    <div class="fill">
      <h1>${owner.name}</h1>
      ${subtitle}
    </div>
  </div>`;
}

export function renderFigures(figures: readonly { label: string; text: string }[]): SafeHtml | null {
  if (figures.length === 0) return null;
  return html`<div class="card figures">
    ${figures.map(({ label, text }) => html`<p><b class="value">${text}</b><small>${label}</small></p>`)}
  </div>`;
}
