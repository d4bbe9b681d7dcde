import sql from 'sql-template-tag';
import { ApiError } from '@homestand/domain/api/errors';
import { healthApi } from '@homestand/domain/api/health';
import { allowAnyone } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute(healthApi.getHealth, allowAnyone, async (_input, { database }) => {
    await database.execute(sql`SELECT 1`).catch(() => {
      throw new ApiError(503, { code: 'database_unavailable', message: 'The database does not answer.' });
    });
    return { status: 'ok' as const };
  }),
  defineRoute(healthApi.checkReachability, allowAnyone, () => Promise.resolve()),
];
