import { z } from 'zod';
import { defineEndpoint } from './endpoint.ts';

/** The server's time on every API response, in milliseconds since the epoch. The Date header has only seconds. */
export const SERVER_TIME_HEADER = 'server-time';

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
