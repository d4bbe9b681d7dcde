import { html, type SafeHtml } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { compareLiveFirst } from '@homestand/domain/games/gameLists';
import {
  describeMatchday,
  findCurrentMatchdayIndex,
  groupByMatchday,
  type Matchday,
} from '@homestand/domain/games/matchdays';
import { findPastSeasonId } from '@homestand/domain/leagues/league';
import { formatLeagueSeason } from '@homestand/domain/links/linkTexts';
import { getLeaguePath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { resolveSeasonId } from '../divisions/queries.ts';
import { listSeasonGames } from '../games/queries.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import { createProfilePreview } from '../previews/preview.ts';
import { getRefreshSeconds, renderDetails, renderGameCards } from './components/games.ts';
import { renderEmptyState, renderLeagueHeader } from './components/layout.ts';
import { renderSponsors } from './components/sponsors.ts';
import { defineLeaguePage } from './definePage.ts';

const DESCRIPTION = 'Scores, schedule, standings and leaders';

export const leaguePageRoutes = defineLeaguePage(
  pagesApi.getLeaguePage,
  async ({ query, scope, nowMs }, { database }) => {
    const { leagueId } = scope;
    const seasonId = await resolveSeasonId(database, scope, query);
    const league = await getLeagueDetail(database, leagueId, seasonId);
    const divisionId = league.divisions.find(({ id }) => id === query.divisionId)?.id;
    const matchdays = groupByMatchday(await listSeasonGames(database, { leagueId, seasonId, divisionId }));
    const requestedIndex = matchdays.findIndex(({ key }) => key === query.matchdayKey);
    const index = requestedIndex >= 0 ? requestedIndex : findCurrentMatchdayIndex(matchdays, nowMs);
    const matchday = matchdays[index];
    const filters = { seasonId: findPastSeasonId(league), divisionId };
    const title = formatLeagueSeason(league);

    function renderStep(label: string, target: Matchday | undefined): SafeHtml {
      if (!target) return html`<span class="step"></span>`;
      return html`<a class="row link step" href="${getLeaguePath(leagueId, { ...filters, matchdayKey: target.key })}"
        >${label}</a
      >`;
    }

    function renderMatchday(shownMatchday: Matchday): SafeHtml {
      const { title, detail } = describeMatchday(shownMatchday, nowMs);
      return html`<section id="games" data-region>
        <div class="row">
          ${renderStep('‹ Earlier', matchdays[index - 1])}
          <h2 class="fill center">${title} ${renderDetails([detail])}</h2>
          ${renderStep('Later ›', matchdays[index + 1])}
        </div>
        ${renderGameCards([...shownMatchday.games].sort(compareLiveFirst), nowMs)}
        <small class="center">Times are local to the venue.</small>
      </section>`;
    }

    return {
      title,
      preview: createProfilePreview(title, DESCRIPTION, { owner: league, overline: getSportRules(league.sport).name }),
      refreshSeconds: getRefreshSeconds(matchday?.games ?? []),
      content: html`${renderLeagueHeader(league, 'games', divisionId, (id) => getLeaguePath(leagueId, { ...filters, divisionId: id }))}
      ${matchday ? renderMatchday(matchday) : renderEmptyState('No games scheduled', 'They appear here as soon as the league adds them.')}
      ${renderSponsors(league.sponsors, 'games')}`,
    };
  },
);
