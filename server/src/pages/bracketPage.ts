import { html } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { getEntrantName } from '@homestand/domain/brackets/bracket';
import { computeSeries, listStoredGames } from '@homestand/domain/brackets/computeSeries';
import { findChampion } from '@homestand/domain/brackets/placings';
import { groupBy } from '@homestand/domain/common/collections';
import { joinDetails } from '@homestand/domain/common/text';
import { getBracketPath } from '@homestand/domain/links/paths';
import { getBracket } from '../brackets/queries.ts';
import { getBracketDetail } from '../brackets/service.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import { createProfilePreview } from '../previews/preview.ts';
import { getRefreshSeconds, renderGameCards } from './components/games.ts';
import { renderEmptyState, renderFilter, renderLeagueHeader, renderSection } from './components/layout.ts';
import { defineLeaguePage } from './definePage.ts';

export const bracketPageRoutes = defineLeaguePage(
  pagesApi.getBracketPage,
  async ({ query, scope, nowMs }, { database }) => {
    const seasonId = query.bracketId
      ? (await getBracket(database, scope.leagueId, query.bracketId)).seasonId
      : scope.currentSeasonId;
    const league = await getLeagueDetail(database, scope.leagueId, seasonId);
    const bracketId = query.bracketId ?? league.brackets[0]?.id;
    const bracket = bracketId ? await getBracketDetail(database, league, bracketId) : undefined;
    const seriesBySlot = bracket && computeSeries(bracket, bracket.games);
    const champion = seriesBySlot && findChampion(seriesBySlot);
    const name = bracket?.name ?? 'Bracket';
    const title = joinDetails([name, league.name]);
    const description = champion ? `Champion: ${getEntrantName(champion)}` : 'Results round by round';
    const latestFirst = [...(seriesBySlot?.values() ?? [])].sort(
      (first, second) => second.roundIndex - first.roundIndex,
    );
    const sections = [...groupBy(latestFirst, ({ roundName }) => roundName)].flatMap(([roundName, roundSeries]) => {
      // The heading names the round, so the cards do not.
      const games = roundSeries.flatMap(listStoredGames).map((game) => ({ ...game, roundName: null }));
      return renderSection(roundName, renderGameCards(games, nowMs)) ?? [];
    });
    return {
      title,
      preview: createProfilePreview(title, description, {
        owner: champion?.team ?? league,
        overline: league.name,
        title: name,
      }),
      refreshSeconds: getRefreshSeconds(bracket?.games ?? []),
      content: html`${renderLeagueHeader(league, 'bracket')}
        ${renderFilter('Bracket', league.brackets, bracketId, (id) => getBracketPath(league.id, { bracketId: id })) ?? html`<p class="label center">${name}</p>`}
        <section id="bracket" data-region>
          ${champion ? html`<h2 class="center">${description}</h2>` : null}
          ${sections.length > 0 ? sections : renderEmptyState('No bracket yet', 'It appears here as soon as the league draws it.')}
        </section>`,
    };
  },
);
