import { summarizeGameAlerts, type GameAlert } from '@homestand/domain/alerts/gameAlerts';
import { groupBy } from '@homestand/domain/common/collections';
import { getTeamSide } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { compareBySchedule } from '@homestand/domain/games/gameLists';
import { getLeaguePath } from '@homestand/domain/links/paths';
import type { NewAlert } from '../alerts/outboxQueries.ts';
import type { Follower } from './followQueries.ts';
import type { AnnouncedLeague } from './gameChangeQueries.ts';

/** A summary names this many of its urgent changes. Its email lists them all. */
const MAX_SUMMARY_LINE_COUNT = 3;

type UnaddressedAlert = Omit<NewAlert, 'userIds'>;

function formatAlertLine({ title, body }: GameAlert): string {
  return `${title}: ${body}`;
}

function buildSingleAlert(alert: GameAlert, league: AnnouncedLeague): UnaddressedAlert {
  const { title, body, path, dedupeKey, priority, game } = alert;
  const text = [league.name, formatAlertLine(alert)].join('\n\n');
  const email = priority === 'urgent' ? { subject: `${title}: ${formatMatchup(game)}`, text } : undefined;
  return { title, body, path, dedupeKey, email };
}

function buildSummary(alerts: GameAlert[], league: AnnouncedLeague): UnaddressedAlert {
  const urgentLines = alerts
    .filter(({ priority }) => priority === 'urgent')
    .sort((left, right) => compareBySchedule(left.game, right.game))
    .map(formatAlertLine);
  const email = { subject: `Schedule changes in ${league.name}`, text: urgentLines.join('\n') };
  return {
    title: league.name,
    body: [summarizeGameAlerts(alerts), ...urgentLines.slice(0, MAX_SUMMARY_LINE_COUNT)].join('\n'),
    path: getLeaguePath(league.id),
    dedupeKey: `summary:${league.id}:${league.updatedAt}`,
    email: urgentLines.length > 0 ? email : undefined,
  };
}

function selectAlerts(alerts: GameAlert[], follows: Follower[], league: AnnouncedLeague): UnaddressedAlert[] {
  const enabledAlerts = alerts.filter(({ game, replacedGame = game, kind }) =>
    follows.some(
      ({ teamId, mutedKinds }) =>
        (getTeamSide(game, teamId) ?? getTeamSide(replacedGame, teamId)) !== null && !mutedKinds.includes(kind),
    ),
  );
  const gameCount = new Set(enabledAlerts.map(({ game }) => game.id)).size;
  if (gameCount > 1) return [buildSummary(enabledAlerts, league)];
  return enabledAlerts
    .filter(({ priority }) => priority !== 'summaryOnly')
    .map((alert) => buildSingleAlert(alert, league));
}

/**
 * Gives each follower the alerts that they have switched on, or one summary when those concern several games. A
 * change's author gets no alert about it.
 */
export function addressGameAlerts(
  alerts: GameAlert[],
  followers: Follower[],
  league: AnnouncedLeague,
  authorIdsByGameId: Map<string, string>,
): NewAlert[] {
  const authorIds = new Set(authorIdsByGameId.values());
  // Users with the same teams and switches get the same alerts, which are therefore selected once.
  const audiences = groupBy(
    groupBy(followers, ({ userId }) => userId),
    ([userId, follows]) =>
      authorIds.has(userId)
        ? userId
        : follows.map(({ teamId, mutedKinds }) => `${teamId}:${mutedKinds.join()}`).join(' '),
  );
  return [...audiences].flatMap(([audienceKey, users]) => {
    const userIds = users.map(([userId]) => userId);
    const audienceAlerts = alerts.filter(({ game }) => authorIdsByGameId.get(game.id) !== audienceKey);
    return selectAlerts(audienceAlerts, users[0]?.[1] ?? [], league).map((alert) => ({ ...alert, userIds }));
  });
}
