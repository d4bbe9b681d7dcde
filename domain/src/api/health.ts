import { z } from 'zod';
import { defineEndpoint } from './endpoint.ts';

export const healthApi = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the database answers.',
    response: z.object({ status: z.literal('ok') }),
  }),
  checkReachability: defineEndpoint({
    method: 'GET',
    path: '/reachability',
    summary: "Answer 204 without using the database, for the app's connectivity probe.",
  }),
};
