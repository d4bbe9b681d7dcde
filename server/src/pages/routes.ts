import type { Route } from '../http/route.ts';
import { assetRoutes } from './assetRoutes.ts';
import { boardPageRoutes } from './boardPage.ts';
import { bracketPageRoutes } from './bracketPage.ts';
import { gamePageRoutes } from './gamePage.ts';
import { homePageRoute } from './homePage.ts';
import { invitationPageRoutes } from './invitationPage.ts';
import { joinPageRoutes } from './joinPage.ts';
import { leadersPageRoutes } from './leadersPage.ts';
import { leaguePageRoutes } from './leaguePage.ts';
import { legalPageRoutes } from './legalPages.ts';
import { playerPageRoutes } from './playerPage.ts';
import { reportsPageRoutes } from './reportsPage.ts';
import { standingsPageRoutes } from './standingsPage.ts';
import { teamPageRoutes } from './teamPage.ts';

export const pageRoutes: Route[] = [
  homePageRoute,
  ...gamePageRoutes,
  ...boardPageRoutes,
  ...teamPageRoutes,
  ...playerPageRoutes,
  ...leaguePageRoutes,
  ...standingsPageRoutes,
  ...leadersPageRoutes,
  ...bracketPageRoutes,
  ...invitationPageRoutes,
  ...joinPageRoutes,
  ...reportsPageRoutes,
  ...legalPageRoutes,
  ...assetRoutes,
];
