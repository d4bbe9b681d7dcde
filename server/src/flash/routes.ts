import { flashApi } from '@homestand/domain/api/flash';
import { allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { createFlashTournament } from './service.ts';

export const flashRoutes: Route[] = [
  defineRoute(flashApi.createTournament, allowSignedIn, ({ session, body }, context) =>
    createFlashTournament(context, session.userId, body),
  ),
];
