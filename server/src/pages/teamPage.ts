import { html } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { formatTeamSummary } from '@homestand/domain/links/linkTexts';
import { getPlayerPath } from '@homestand/domain/links/paths';
import { listStandingFigures } from '@homestand/domain/standings/labels';
import { formatTeamCompetition } from '@homestand/domain/teams/teamDetail';
import { splitTeamSchedule } from '@homestand/domain/teams/teamSchedule';
import { listRosterPlayers } from '../players/queries.ts';
import { listSponsors } from '../sponsors/queries.ts';
import { listTeamGames } from '../teams/games.ts';
import { getTeamDetail } from '../teams/service.ts';
import { getRefreshSeconds, renderGameCards } from './components/games.ts';
import { renderFigures, renderHero } from './components/identity.ts';
import { renderEmptyState, renderLeagueLinks, renderPanel, renderSection } from './components/layout.ts';
import { renderSponsors } from './components/sponsors.ts';
import { defineLeaguePage } from './definePage.ts';

const MAX_GAMES_PER_SECTION = 3;

export const teamPageRoutes = defineLeaguePage(
  pagesApi.getTeamPage,
  async ({ params: { teamId }, scope, nowMs }, { database }) => {
    const [team, games, players] = await Promise.all([
      getTeamDetail(database, scope, teamId),
      listTeamGames(database, teamId, scope.currentSeasonId),
      listRosterPlayers(database, [teamId]),
    ]);
    const { featuredGame, upcomingGames, pastGames } = splitTeamSchedule(games, teamId, nowMs);
    const nextGames = featuredGame ? [featuredGame, ...upcomingGames] : upcomingGames;
    const figures = listStandingFigures(team.standing);
    const playerRows = players.map(
      ({ id, number, name }) =>
        html`<a class="row" href="${getPlayerPath(id)}"><b class="rank">${number}</b>${name}</a>`,
    );
    return {
      title: team.name,
      preview: {
        title: team.name,
        description: formatTeamSummary(team),
        card: {
          layout: 'profile',
          footer: team.league.name,
          owner: team,
          overline: team.division?.name ?? '',
          title: team.name,
          figures,
        },
      },
      refreshSeconds: getRefreshSeconds(nextGames),
      content: html`${renderHero(team, formatTeamCompetition(team))}
        <div id="games" data-region class="stack">
          ${renderFigures(figures)}
          <div class="columns">
            ${renderSection('Up next', renderGameCards(nextGames.slice(0, MAX_GAMES_PER_SECTION), nowMs))}
            ${renderSection('Latest results', renderGameCards(pastGames.slice(0, MAX_GAMES_PER_SECTION), nowMs))}
            ${games.length === 0 ? renderEmptyState('No games scheduled', 'They appear here as soon as the league adds them.') : null}
          </div>
        </div>
        ${renderSection('Roster', renderPanel(playerRows))} ${renderLeagueLinks(team.league, team.division?.id)}
        ${renderSponsors(await listSponsors(database, scope.leagueId), 'teams')}`,
    };
  },
);
