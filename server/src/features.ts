import { accountDeletionRoutes } from './accountDeletion/routes.ts';
import { deleteOldAlertsJob, deliverAlertsJob } from './alerts/jobs.ts';
import { alertRoutes } from './alerts/routes.ts';
import { appLinkRoutes } from './appLinks/routes.ts';
import { deleteExpiredCredentialsJob } from './auth/jobs.ts';
import { authRoutes } from './auth/routes.ts';
import { bracketRoutes } from './brackets/routes.ts';
import { announceMessageJob } from './chat/jobs.ts';
import { chatRoutes } from './chat/routes.ts';
import { channelTopic } from './chat/topic.ts';
import { competitorRoutes } from './competitors/routes.ts';
import { disciplineRoutes } from './discipline/routes.ts';
import { eventRoutes } from './events/routes.ts';
import { flashRoutes } from './flash/routes.ts';
import { exportRoutes } from './exports/routes.ts';
import { announceGameChangesJob } from './following/jobs.ts';
import { followingRoutes } from './following/routes.ts';
import { gameRoutes } from './games/routes.ts';
import { healthRoutes } from './health/routes.ts';
import type { Route } from './http/route.ts';
import { deleteIdempotentRequestsJob } from './idempotency/jobs.ts';
import { deleteExpiredImagesJob } from './images/jobs.ts';
import { imageRoutes } from './images/routes.ts';
import { importRoutes } from './imports/routes.ts';
import { invitationRoutes } from './invitations/routes.ts';
import type { Job } from './jobs/job.ts';
import { leagueRoutes } from './leagues/routes.ts';
import { leagueTopic } from './leagues/topic.ts';
import { leagueSetupRoutes } from './leagueSetup/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { pageRoutes } from './pages/routes.ts';
import { announcePaymentsJob } from './paymentDue/jobs.ts';
import { paymentDueRoutes } from './paymentDue/routes.ts';
import { pickupChargeRoutes } from './pickup/chargeRoutes.ts';
import { pickupGameRoutes } from './pickup/gameRoutes.ts';
import { pickupGroupRoutes } from './pickup/groupRoutes.ts';
import { requestAttendanceJob } from './pickup/jobs.ts';
import { platformPostRoutes, postRoutes } from './posts/routes.ts';
import type { Topic } from './realtime/topic.ts';
import { escalateReportsJob } from './reports/jobs.ts';
import { reportRoutes } from './reports/routes.ts';
import { resultRoutes } from './results/routes.ts';
import { safetyRoutes } from './safety/routes.ts';
import { scheduleRoutes } from './schedule/routes.ts';
import { scheduleGeneratorRoutes } from './scheduleGenerator/routes.ts';
import { seasonRoutes } from './seasons/routes.ts';
import { rosterRoutes } from './rosters/routes.ts';
import { applySheetJob } from './sheets/applySheetJob.ts';
import { readSheetJob } from './sheets/readSheetJob.ts';
import { sheetRoutes } from './sheets/routes.ts';
import { sponsorRoutes } from './sponsors/routes.ts';
import { standaloneTeamRoutes } from './standaloneTeams/routes.ts';
import { statisticsRoutes } from './statistics/routes.ts';
import { standingsRoutes } from './standings/routes.ts';
import { deleteExpiredStoriesJob } from './stories/jobs.ts';
import { storyRoutes } from './stories/routes.ts';
import { teamRoutes } from './teams/routes.ts';
import { userRoutes } from './users/routes.ts';
import { userTopic } from './users/topic.ts';
import { videoRoutes } from './videos/routes.ts';

/** Keys are the section titles of the API reference. */
export const ROUTES_BY_SECTION: Record<string, Route[]> = {
  Health: healthRoutes,
  'Sign-in': authRoutes,
  Account: userRoutes,
  'Account deletion': accountDeletionRoutes,
  Leagues: leagueRoutes,
  'League set-up': leagueSetupRoutes,
  Seasons: seasonRoutes,
  Teams: teamRoutes,
  Rosters: rosterRoutes,
  Competitors: competitorRoutes,
  Members: memberRoutes,
  Invitations: invitationRoutes,
  Images: imageRoutes,
  Games: gameRoutes,
  Schedule: scheduleRoutes,
  'Schedule generator': scheduleGeneratorRoutes,
  Results: resultRoutes,
  'Score sheets': sheetRoutes,
  'Import and export': [...importRoutes, ...exportRoutes],
  'Live scoring': eventRoutes,
  Discipline: disciplineRoutes,
  Videos: videoRoutes,
  Statistics: statisticsRoutes,
  Standings: standingsRoutes,
  Brackets: bracketRoutes,
  'Flash tournaments': flashRoutes,
  'Pickup groups': pickupGroupRoutes,
  'Pickup dates': pickupGameRoutes,
  'Pickup payments': pickupChargeRoutes,
  'My team': standaloneTeamRoutes,
  Following: followingRoutes,
  Alerts: alertRoutes,
  Posts: postRoutes,
  'Platform-wide posts': platformPostRoutes,
  Sponsors: sponsorRoutes,
  'Payment due': paymentDueRoutes,
  Stories: storyRoutes,
  Chat: chatRoutes,
  Reports: reportRoutes,
  'Other users': safetyRoutes,
  'Public pages': pageRoutes,
  'App links': appLinkRoutes,
};

export const ROUTES: Route[] = Object.values(ROUTES_BY_SECTION).flat();

export const TOPICS: Topic[] = [leagueTopic, userTopic, channelTopic];

export const JOBS: Job[] = [
  deleteExpiredCredentialsJob,
  deleteExpiredImagesJob,
  deleteIdempotentRequestsJob,
  deleteExpiredStoriesJob,
  announceGameChangesJob,
  announcePaymentsJob,
  announceMessageJob,
  escalateReportsJob,
  requestAttendanceJob,
  deliverAlertsJob,
  deleteOldAlertsJob,
  readSheetJob,
  applySheetJob,
];
