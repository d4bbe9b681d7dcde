import { html } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { capitalizeText, joinDetails } from '@homestand/domain/common/text';
import { getTeamPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getPlayerStatistics } from '../statistics/service.ts';
import { renderGameCards } from './components/games.ts';
import { renderCrest, renderFigures, renderHero } from './components/identity.ts';
import { renderEmptyState, renderLeagueLinks, renderSection } from './components/layout.ts';
import { defineLeaguePage } from './definePage.ts';

export const playerPageRoutes = defineLeaguePage(
  pagesApi.getPlayerPage,
  async ({ params, scope, nowMs }, { database }) => {
    const { player, team, league, totals, manualFigures, records, games } = await getPlayerStatistics(
      database,
      scope,
      params.playerId,
      {},
    );
    const recordFigures = records.map(({ divisionName, record, medal }) => ({
      label: joinDetails([divisionName, medal && capitalizeText(medal)]),
      text: record,
    }));
    const groups = [
      { label: 'Record', figures: recordFigures },
      ...totals,
      { label: 'From the league', figures: manualFigures },
    ].filter(({ figures }) => figures.length > 0);
    const { terms } = getSportRules(league.sport);
    const overline = joinDetails([player.number !== null && `#${player.number}`, team?.name]);
    const description = joinDetails([overline, league.name]);
    return {
      title: player.name,
      // Many players are children.
      isIndexed: false,
      preview: {
        title: player.name,
        description,
        card: {
          layout: 'profile',
          footer: league.name,
          owner: team ?? league,
          overline,
          title: player.name,
          figures: groups[0]?.figures ?? [],
        },
      },
      content: html`${renderHero({ ...player, logoUrl: null, color: team?.color }, description, player.photoUrl)}
      ${
        team &&
        html`<a class="card row" href="${getTeamPath(team.id)}"
          >${renderCrest(team, 40)}<b class="fill">${team.name}<small>Games, results and roster</small></b></a
        >`
      }
      ${groups.map(({ label, figures }) => renderSection(label, renderFigures(figures)))}
      ${renderSection(capitalizeText(terms.games), renderGameCards(games, nowMs))}
      ${groups.length === 0 ? renderEmptyState('No statistics yet', `They appear after the ${terms.player}'s first ${terms.game}.`) : null}
      ${renderLeagueLinks(league)}`,
    };
  },
);
