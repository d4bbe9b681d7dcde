import sql from 'sql-template-tag';
import { healthApi } from '@homestand/domain/api/health';
import { allowAnyone } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute(healthApi.getHealth, allowAnyone, async (_input, { database }) => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' as const };
  }),
  defineRoute(healthApi.checkReachability, allowAnyone, () => Promise.resolve()),
];
