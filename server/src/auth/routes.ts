import { authApi } from '@homestand/domain/api/auth';
import { allowAnyone, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { CODE_LIFETIME_MINUTES, revokeSession, sendCode, verifySignInCode } from './service.ts';

export const authRoutes: Route[] = [
  defineRoute(authApi.requestCode, allowAnyone, async ({ body, ipAddress }, context) => {
    await sendCode(context, { purpose: 'signIn', email: body.email, ipAddress });
    return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
  }),
  defineRoute(authApi.verifyCode, allowAnyone, ({ body, ipAddress }, context) =>
    verifySignInCode(context, body, ipAddress),
  ),
  defineRoute(authApi.signOut, allowSignedIn, ({ session }, context) => revokeSession(context, session)),
];
