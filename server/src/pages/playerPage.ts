import { html } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { joinDetails } from '@homestand/domain/common/text';
import { getTeamPath } from '@homestand/domain/links/paths';
import { getPlayerStatistics } from '../statistics/service.ts';
import { renderCrest, renderFigures, renderHero } from './components/identity.ts';
import { renderEmptyState, renderLeagueLinks, renderSection } from './components/layout.ts';
import { defineLeaguePage } from './definePage.ts';

export const playerPageRoutes = defineLeaguePage(pagesApi.getPlayerPage, async ({ params, scope }, { database }) => {
  const { player, team, league, totals, manualFigures } = await getPlayerStatistics(
    database,
    scope,
    params.playerId,
    {},
  );
  const groups = [...totals, { label: 'From the league', figures: manualFigures }].filter(
    ({ figures }) => figures.length > 0,
  );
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
    ${groups.length === 0 ? renderEmptyState('No statistics yet', "They appear after the player's first game.") : null}
    ${renderLeagueLinks(league)}`,
  };
});
