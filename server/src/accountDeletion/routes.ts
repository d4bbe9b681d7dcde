import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { authApi } from '@homestand/domain/api/auth';
import { ApiError } from '@homestand/domain/api/errors';
import { allowAnyone, allowSignedIn } from '../access/policies.ts';
import { redeemCode, sendCode } from '../auth/service.ts';
import { parseInput } from '../http/readInput.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { renderPage } from '../pages/shell.ts';
import { createArchivePage, createCodePage, createEmailPage, DELETED_PAGE } from './pages.ts';
import { findUserId, listDependentLeagues } from './queries.ts';
import { deleteAccount, LAST_STAFF_MEMBER } from './service.ts';

/** Returns what a form shows for an ApiError, and rethrows any other error. */
function describeFormError(error: unknown): Pick<ApiError, 'status' | 'code' | 'message'> {
  if (!(error instanceof ApiError)) throw error;
  const { status, code, message, fieldErrors = {} } = error;
  return { status, code, message: Object.values(fieldErrors)[0] ?? message };
}

export const accountDeletionRoutes: Route[] = [
  defineRoute(accountDeletionApi.listDependentLeagues, allowSignedIn, async ({ session }, { database }) => ({
    leagues: await listDependentLeagues(database, session.userId),
  })),
  defineRoute(accountDeletionApi.deleteAccount, allowSignedIn, ({ session }, context) =>
    deleteAccount(context, session.userId, { archivesLeagues: false }),
  ),
  defineRoute(accountDeletionApi.getDeletionPage, allowAnyone, (_input, context) =>
    Promise.resolve(renderPage(createEmailPage(), context)),
  ),
  defineRoute(accountDeletionApi.submitEmailForm, allowAnyone, async ({ body, ipAddress }, context) => {
    try {
      const { email } = parseInput(authApi.requestCode.body, body);
      await sendCode(context, { purpose: 'deletion', email, ipAddress });
      return renderPage(createCodePage(email), context);
    } catch (error) {
      const { status, message } = describeFormError(error);
      return renderPage(createEmailPage(body.email, message), context, status);
    }
  }),
  defineRoute(accountDeletionApi.submitCodeForm, allowAnyone, async ({ body, ipAddress }, context) => {
    try {
      const { email, code } = parseInput(authApi.verifyCode.body, body);
      await redeemCode(context, { purpose: 'deletion', email, code, ipAddress }, async (transactionContext) => {
        const userId = await findUserId(transactionContext.database, email);
        if (userId) await deleteAccount(transactionContext, userId, body);
      });
      return renderPage(DELETED_PAGE, context);
    } catch (error) {
      const { status, code, message } = describeFormError(error);
      const page = code === LAST_STAFF_MEMBER ? createArchivePage(body, message) : createCodePage(body.email, message);
      return renderPage(page, context, status);
    }
  }),
];
