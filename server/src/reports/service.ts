import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { reportsApi } from '@homestand/domain/api/reports';
import { getReportsPath } from '@homestand/domain/links/paths';
import type { Report, ReportAction } from '@homestand/domain/safety/report';
import type { ServerContext } from '../context.ts';
import { createConflictError, createNotFoundError, createValidationError } from '../http/errors.ts';
import { publishUserChanges } from '../realtime/publish.ts';
import { suspendUser } from '../safety/suspensions.ts';
import { alertModerators } from './jobs.ts';
import { getModeratorIds, saveResolution, upsertReport, type Moderator } from './queries.ts';
import type { ReportSnapshot } from './ReportTarget.ts';
import { REPORT_TARGETS } from './targets.ts';

/** Refreshes the moderators' screens. Returns who is responsible: the league's staff or, without any, operators. */
async function publishQueueChange(
  { database, settings }: ServerContext,
  snapshot: Pick<ReportSnapshot, 'authorId' | 'leagueId'>,
): Promise<{ userIds: string[]; path: string }> {
  const { staffIds, operatorIds } = await getModeratorIds(database, snapshot, settings.operatorEmails);
  await publishUserChanges(database, staffIds, reportsApi.listLeagueReports);
  await publishUserChanges(database, operatorIds, reportsApi.listAllReports);
  return staffIds.length > 0
    ? { userIds: staffIds, path: getReportsPath(snapshot.leagueId) }
    : { userIds: operatorIds, path: getReportsPath(null) };
}

export async function createReport(
  context: ServerContext,
  reporterId: string,
  { reason, ...targetIds }: EndpointBody<typeof reportsApi.createReport>,
): Promise<Report> {
  const [match, ...otherMatches] = REPORT_TARGETS.flatMap((target) => {
    const targetId = targetIds[`${target.kind}Id`];
    return targetId ? { target, targetId } : [];
  });
  if (!match || otherMatches.length > 0) throw createValidationError({ messageId: 'Choose one thing to report.' });
  const { target, targetId } = match;
  const snapshot = await target.findSnapshot(context, targetId, reporterId);
  if (!snapshot) throw createNotFoundError(`${target.kind}Id`);
  if (snapshot.authorId === reporterId) throw createConflictError('own_content', "You can't report yourself.");

  return context.database.runTransaction(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const report = await upsertReport(
      transaction,
      { ...snapshot, kind: target.kind, targetId, reporterId, reason },
      context.clock.now(),
    );
    await alertModerators(transactionContext, {
      ...(await publishQueueChange(transactionContext, snapshot)),
      dedupeKey: `report:${report.id}`,
      title: `A ${target.kind} was reported`,
      body: 'Please review it within 24 hours.',
    });
    return report;
  });
}

export function resolveReport(
  context: ServerContext,
  moderator: Moderator,
  reportId: string,
  action: ReportAction,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const report = await saveResolution(transaction, moderator, reportId, action);
    if (!report) throw createNotFoundError('Report');
    const target = REPORT_TARGETS.find(({ kind }) => kind === report.kind);
    if (action === 'remove' && !target?.removeContent) {
      throw createValidationError({ action: 'This report has no content to remove.' });
    }
    if (action !== 'dismiss') await target?.removeContent?.(transactionContext, report.targetId);
    if (action === 'suspend') await suspendUser(transactionContext, report.authorId);
    await publishQueueChange(transactionContext, report);
  });
}
