import { html, type SafeHtml } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { getEntrantCrest, getSideEntrant } from '@homestand/domain/brackets/bracket';
import type { Side } from '@homestand/domain/common/sides';
import type { TimelineEntry, TimelineKind } from '@homestand/domain/events/timelineEntry';
import { hasScore } from '@homestand/domain/games/game';
import { formatCompetition, formatStanding, type GameDetail } from '@homestand/domain/games/gameDetail';
import { formatSideScore, getSideName, getStartLabels } from '@homestand/domain/games/gameLabels';
import { buildTimelineSections } from '@homestand/domain/games/timelineSections';
import { formatGameHeadline } from '@homestand/domain/links/linkTexts';
import { getBoardPath, getLeaguePath, getTeamPath } from '@homestand/domain/links/paths';
import { buildLineScore } from '@homestand/domain/results/lineScore';
import { formatScorePair } from '@homestand/domain/results/resultLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getGameDetail } from '../games/detail.ts';
import { createGamePreview } from '../previews/gamePreview.ts';
import {
  getRefreshSeconds,
  renderDetails,
  renderGameStatus,
  renderScore,
  renderWinnerLabel,
} from './components/games.ts';
import { getEntrantPath, renderCrest, renderEntrantCrest } from './components/identity.ts';
import { renderPanel, renderSection } from './components/layout.ts';
import { renderSponsors } from './components/sponsors.ts';
import { renderTeamTable } from './components/teamTable.ts';
import { renderVideoPoster, renderVideoRow } from './components/videos.ts';
import { defineLeaguePage } from './definePage.ts';

const CARD_KINDS: TimelineKind[] = ['yellowCard', 'secondYellowCard', 'redCard'];

function renderScoreboard(game: GameDetail, nowMs: number): SafeHtml {
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  const renderTeam = (side: Side): SafeHtml =>
    html`<a class="fill" href="${getEntrantPath(getSideEntrant(game, side))}">
      ${renderEntrantCrest(getSideEntrant(game, side), 64)}<b>${getSideName(game, side)}</b>${renderDetails([formatStanding(game, side)])}
      ${renderWinnerLabel(game, side)}
    </a>`;
  return html`<div id="score" data-region class="hero scoreboard">
    <a class="row label" href="${game.teamId ? getTeamPath(game.teamId) : getLeaguePath(game.leagueId)}"
      >${formatCompetition(game)}</a
    >
    <div class="row matchup">
      ${renderTeam(leftSide)}
      <div class="result">
        ${formatSideScore(game, leftSide) ? html`<p class="score">${renderScore(game, leftSide)} – ${renderScore(game, rightSide)}</p>` : null}
        ${renderGameStatus(game, nowMs)}
      </div>
      ${renderTeam(rightSide)}
    </div>
  </div>`;
}

function renderLineScore(game: GameDetail): SafeHtml | null {
  const { columns } = buildLineScore(game, game.league.settings);
  if (!hasScore(game) || columns.length === 0) return null;
  return renderTeamTable(
    'Line score',
    columns.map(({ label, name, isTotal }) => ({ heading: label, name, isEmphasized: isTotal })),
    getSportRules(game.sport).sideOrder.map((side) => ({
      ...getSideEntrant(game, side),
      values: columns.map(({ values }) => values[side]),
    })),
  );
}

function renderEvent(game: GameDetail, { timeLabel, side, kind, title, detail, score }: TimelineEntry): SafeHtml {
  const team = side && getEntrantCrest(getSideEntrant(game, side));
  return html`<div class="row">
    ${timeLabel && html`<b class="time">${timeLabel}</b>`}
    ${team && html`${renderCrest(team, 24)}<span class="hidden-label">${team.name}</span>`}
    <p class="fill">
      ${CARD_KINDS.includes(kind) ? html`<i class="booking ${kind}"></i>` : null}${score ? html`<b>${title}</b>` : title}${renderDetails([detail])}
    </p>
    ${score && html`<b>${formatScorePair(score, game.sport)}</b>`}
  </div>`;
}

function renderKeyEvents(game: GameDetail): SafeHtml | null {
  const rows = buildTimelineSections(game.timeline, game.status === 'live')
    .filter(({ summaryEntries }) => summaryEntries.length > 0)
    .map(
      ({ label, summaryEntries }) =>
        html`${label && html`<h3 class="label period">${label}</h3>`}${summaryEntries.map((entry) => renderEvent(game, entry))}`,
    );
  return renderSection('Key events', renderPanel(rows));
}

function renderInformation(game: GameDetail, nowMs: number): SafeHtml | null {
  const start = game.status === 'postponed' ? null : getStartLabels(game, nowMs, null);
  const rows = [
    ...(start ? [[`${start.date}, ${start.time}`, `Time at the venue (${start.zone})`]] : []),
    ...(start || hasScore(game) ? [] : [['No date yet']]),
    ...(game.venue ? [[game.venue.name, game.venue.note]] : []),
  ].map(([title, detail]) => html`<div class="row"><p>${title}${renderDetails([detail])}</p></div>`);
  return renderSection('When and where', renderPanel(rows));
}

export const gamePageRoutes = defineLeaguePage(
  pagesApi.getGamePage,
  async ({ params, nowMs }, { database, settings }) => {
    const game = await getGameDetail(database, params.gameId);
    const { origin } = new URL(settings.publicUrl);
    const title = formatGameHeadline(game);
    const [leftColor, rightColor] = getSportRules(game.sport).sideOrder.map((side) => game[`${side}Team`].color);
    const colors = `--left:${leftColor};--right:${rightColor}`;
    const poster = game.videos[0] && renderVideoPoster(game.videos[0], origin);
    const videoRows = game.videos.length > 1 ? game.videos.map((video) => renderVideoRow(video, origin)) : [];
    return {
      title,
      preview: createGamePreview(game),
      refreshSeconds: getRefreshSeconds([game]),
      content: html`<h1 id="headline" data-region class="hidden-label" aria-live="polite">${title}</h1>
        <div class="stage" style="${colors}">
          ${renderScoreboard(game, nowMs)}
          <div id="player" data-region>${poster}</div>
        </div>
        <div id="details" data-region class="stack" style="${colors}">
          ${renderLineScore(game)}
          <div class="columns">
            ${renderKeyEvents(game)}
            <div class="stack">
              ${renderSection('Videos', renderPanel(videoRows))}${renderInformation(game, nowMs)}
              <p><a class="button" href="${getBoardPath(game.id)}">Board mode</a></p>
            </div>
          </div>
        </div>
        ${renderSponsors(game.sponsors, 'gameDetail')}`,
    };
  },
);
