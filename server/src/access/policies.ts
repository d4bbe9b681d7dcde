import { STAFF_NAMES } from '@homestand/domain/leagues/leagueKind';
import { authenticateToken, type Session } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';
import { createForbiddenError, createUnauthenticatedError } from '../http/errors.ts';
import { getUser } from '../users/service.ts';
import { getLeagueScope, listRoles, type LeagueRole, type LeagueScope } from './queries.ts';

export interface AccessRequest {
  token: string | null;
  params: Record<string, string>;
}

/** Decides who may call a route. The grant that it returns is passed to the handler. */
export interface Policy<Grant> {
  /** Read by the API reference and by the test that calls every route as every role. */
  audience: readonly ('anyone' | 'viewer' | 'signedIn' | 'operator' | 'channelMember' | LeagueRole)[];
  authorize(request: AccessRequest, context: ServerContext): Promise<Grant>;
}

export interface LeagueGrant {
  session: Session;
  scope: LeagueScope;
  roles: LeagueRole[];
}

function describeRoles(roles: LeagueRole[], { kind, isPrivate }: LeagueScope): string {
  const labels: Record<LeagueRole, string | false> = {
    staff: STAFF_NAMES[kind],
    leagueMember: isPrivate && 'members',
    captain: kind !== 'pickup' && "the team's captain",
    teamMember: kind !== 'pickup' && "the team's members",
  };
  return roles.flatMap((role) => labels[role] || []).join(' or ');
}

async function findRequestSession({ token }: AccessRequest, context: ServerContext): Promise<Session | null> {
  return token === null ? null : authenticateToken(context, token);
}

async function requireSession(request: AccessRequest, context: ServerContext): Promise<Session> {
  const session = await findRequestSession(request, context);
  if (!session) throw createUnauthenticatedError();
  return session;
}

export const allowAnyone: Policy<object> = { audience: ['anyone'], authorize: () => Promise.resolve({}) };

/** Anyone for a public league, and only its members for a private one. */
export const allowViewers: Policy<{ scope: LeagueScope }> = {
  audience: ['viewer'],
  async authorize(request, context) {
    const scope = await getLeagueScope(context.database, request.params);
    if (scope.isPrivate) {
      const { userId } = await requireSession(request, context);
      const roles = await listRoles(context.database, userId, scope);
      if (roles.length === 0) throw createForbiddenError('Only members can see this.');
    }
    return { scope };
  },
};

export const allowSignedIn: Policy<{ session: Session }> = {
  audience: ['signedIn'],
  authorize: async (request, context) => ({ session: await requireSession(request, context) }),
};

/** Anyone. userId is null without a valid token, and the handler must filter private data itself. */
export const allowOptionalSession: Policy<{ userId: string | null }> = {
  audience: ['anyone'],
  authorize: async (request, context) => ({ userId: (await findRequestSession(request, context))?.userId ?? null }),
};

/** Adds the check of allowViewers to `policy`. */
function restrictToViewers<Grant>(
  policy: Policy<Grant>,
  audience: Policy<Grant>['audience'],
): Policy<Grant & { scope: LeagueScope }> {
  return {
    audience,
    authorize: async (request, context) => ({
      ...(await policy.authorize(request, context)),
      ...(await allowViewers.authorize(request, context)),
    }),
  };
}

export const allowViewersWithOptionalSession = restrictToViewers(allowOptionalSession, ['viewer']);
export const allowSignedInViewers = restrictToViewers(allowSignedIn, ['signedIn']);

export const allowOperators: Policy<{ session: Session }> = {
  audience: ['operator'],
  async authorize(request, context) {
    const session = await requireSession(request, context);
    const { isOperator } = await getUser(context, session.userId);
    if (!isOperator) throw createForbiddenError('Only the people who run Homestand can do this.');
    return { session };
  },
};

export function allowRoles(...allowedRoles: LeagueRole[]): Policy<LeagueGrant> {
  return {
    audience: allowedRoles,
    async authorize(request, context) {
      const session = await requireSession(request, context);
      const scope = await getLeagueScope(context.database, request.params);
      const roles = await listRoles(context.database, session.userId, scope);
      if (!roles.some((role) => allowedRoles.includes(role))) {
        throw createForbiddenError(`Only ${describeRoles(allowedRoles, scope)} can do this.`);
      }
      return { session, scope, roles };
    },
  };
}
