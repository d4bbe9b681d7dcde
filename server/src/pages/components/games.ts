import { html, type SafeHtml } from '@remix-run/html-template';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import type { Side } from '@homestand/domain/common/sides';
import { formatClockMinute } from '@homestand/domain/events/clockMinute';
import { hasScore, type Game } from '@homestand/domain/games/game';
import {
  formatSideScore,
  getResultNote,
  getStartLabels,
  getStatusLabel,
  hasLost,
} from '@homestand/domain/games/gameLabels';
import { getGamePath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { renderEntrantCrest, renderEntrantName } from './identity.ts';

const LIVE_REFRESH_SECONDS = 5;
const SCHEDULED_REFRESH_SECONDS = 30;

/** A submission can win a bout from behind, so its score does not show the winner. */
export function renderWinnerLabel(game: Game, side: Side): SafeHtml | null {
  return game.resultDetails.winner === side ? html`<small class="label winner">Winner</small>` : null;
}

/** Returns undefined when none of the games is in play or still to start. */
export function getRefreshSeconds(games: readonly Game[]): number | undefined {
  if (games.some(({ status }) => status === 'live')) return LIVE_REFRESH_SECONDS;
  return games.some(({ status }) => status === 'scheduled') ? SCHEDULED_REFRESH_SECONDS : undefined;
}

/** One small line per text that is present. */
export function renderDetails(texts: (string | null | undefined)[]): SafeHtml[] {
  return texts.filter(Boolean).map((text) => html`<small>${text}</small> `);
}

export function renderGameStatus(game: Game, nowMs: number): SafeHtml {
  const { status, liveStatus } = game;
  const start = getStartLabels(game, nowMs, null);
  const details = {
    scheduled: [start?.date ?? 'No date yet'],
    live: [
      liveStatus?.periodLabel,
      liveStatus?.clock && formatClockMinute(liveStatus.clock, nowMs),
      liveStatus?.detail,
    ],
    final: [...(getResultNote(game)?.split(' · ') ?? []), start?.date],
    postponed: [],
    cancelled: [start?.date],
  }[status];
  return html`<div class="status">
    <b class="${status}">${status === 'scheduled' ? start?.time : getStatusLabel(game)}</b> ${renderDetails(details)}
  </div>`;
}

export function renderScore(game: Game, side: Side): SafeHtml {
  return html`<b class="${hasLost(game, side) ? 'lost' : ''}">${formatSideScore(game, side)}</b>`;
}

function renderGameCard(game: Game, nowMs: number): SafeHtml {
  const teamRows = getSportRules(game.sport).sideOrder.map(
    (side) =>
      html`<p class="row">
        ${renderEntrantCrest(getSideEntrant(game, side), 28)}${renderEntrantName(getSideEntrant(game, side))}
        ${renderWinnerLabel(game, side)}
        ${hasScore(game) ? html`<span class="value">${renderScore(game, side)}</span>` : null}
      </p>`,
  );
  return html`<a class="card game" href="${getGamePath(game.id)}">
    <div class="row">
      <div class="fill">${teamRows}</div>
      ${renderGameStatus(game, nowMs)}
    </div>
    ${renderDetails([game.homePlayer && game.roundName, game.venue?.name, game.venue?.note])}
  </a>`;
}

/** Returns null without games. */
export function renderGameCards(games: readonly Game[], nowMs: number): SafeHtml | null {
  if (games.length === 0) return null;
  return html`<div class="columns games">${games.map((game) => renderGameCard(game, nowMs))}</div>`;
}
