import { html, type SafeHtml } from '@remix-run/html-template';
import { healthApi, SERVER_TIME_HEADER } from '@homestand/domain/api/health';
import { pagesApi } from '@homestand/domain/api/pages';
import { getLeagueTopic, SOCKET_PATH } from '@homestand/domain/api/socketMessages';
import { buildBoard, type Board, type BoardSide, type BoardStatus } from '@homestand/domain/games/board';
import { getStartLabels } from '@homestand/domain/games/gameLabels';
import { formatGameHeadline } from '@homestand/domain/links/linkTexts';
import { splitNameSuffix } from '@homestand/domain/teams/identity';
import { COLORS_BY_THEME } from '@homestand/domain/theme/colors';
import { getGameDetail } from '../games/detail.ts';
import { createGamePreview } from '../previews/gamePreview.ts';
import { renderCrest } from './components/identity.ts';
import { defineLeaguePage } from './definePage.ts';

const REFRESH_SECONDS = 10;
const DARK_COLORS = Object.entries(COLORS_BY_THEME.dark).map(([role, color]) => `--${role}:${color};`);

/** A longer name may be truncated at two lines, so its suffix gets an element of its own. */
const MAX_UNSPLIT_NAME_LENGTH = 26;

function renderTeam({ team, name }: BoardSide): SafeHtml {
  const { baseName, suffix } =
    name.length > MAX_UNSPLIT_NAME_LENGTH ? splitNameSuffix(name) : { baseName: name, suffix: null };
  return html`<div class="fill">
    ${renderCrest(team, 160)}
    <h2>${baseName}</h2>
    ${suffix && html`<strong>${suffix}</strong>`}
  </div>`;
}

function renderSide({ score, scorers }: BoardSide, hasLongScore: boolean): SafeHtml {
  return html`<div class="fill">
    <p class="digits board-score ${hasLongScore ? 'long' : ''}">${score}</p>
    ${scorers.map(({ name, detail }) => html`<p class="board-line"><span>${name}</span> <small>${detail}</small></p>`)}
  </div>`;
}

function renderStatus({ label, clock, detail, isDetailMinor }: BoardStatus): SafeHtml {
  return html`<div class="board-status">
    <p>${label}</p>
    ${clock && html`<p class="digits" role="timer" data-clock="${JSON.stringify(clock)}"></p>`}
    ${detail && html`<p class="digits ${isDetailMinor ? 'minor' : ''}">${detail}</p>`}
  </div>`;
}

function renderBoard({ sides, hasLongScore, status, periods, competition }: Board): SafeHtml {
  const [leftSide, rightSide] = sides;
  return html`<div class="board-teams" style="--left:${leftSide.team.color};--right:${rightSide.team.color}">
      ${sides.map(renderTeam)}
    </div>
    <div class="board-scores">
      ${renderSide(leftSide, hasLongScore)}${renderStatus(status)}${renderSide(rightSide, hasLongScore)}
    </div>
    <div class="board-footer">
      ${periods.map(({ label, score }) => html`<p class="board-line"><small>${label}</small> ${score}</p>`)}
      ${periods.length === 0 ? html`<small>${competition}</small>` : null}
    </div>`;
}

export const boardPageRoutes = defineLeaguePage(pagesApi.getBoardPage, async ({ params, nowMs }, { database }) => {
  const game = await getGameDetail(database, params.gameId);
  return {
    title: formatGameHeadline(game),
    preview: createGamePreview(game),
    isIndexed: false,
    refreshSeconds: REFRESH_SECONDS,
    extraBundle: 'board',
    content: html`<div class="board" style="${DARK_COLORS}">
      <div
        id="board"
        data-region
        data-game-id="${game.id}"
        data-topic="${getLeagueTopic(game.leagueId)}"
        data-socket-path="${SOCKET_PATH}"
        data-time-path="${healthApi.checkReachability.path}"
        data-time-header="${SERVER_TIME_HEADER}"
      >
        ${renderBoard(buildBoard(game, getStartLabels(game, nowMs, null)))}
      </div>
      <button id="fullscreen" class="button">Full screen</button>
    </div>`,
  };
});
