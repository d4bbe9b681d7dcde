import { z } from 'zod';
import { leagueSummarySchema } from '../leagues/league.ts';
import { defineEndpoint } from './endpoint.ts';

const dependentLeagueSchema = leagueSummarySchema.pick({ id: true, name: true, logoUrl: true, kind: true });
/** An unarchived league whose only staff member is the user. */
export type DependentLeague = z.infer<typeof dependentLeagueSchema>;

/** Validated by the handler, which shows a mistake beside its field. */
const formFieldSchema = z.string().default('');

export const accountDeletionApi = {
  listDependentLeagues: defineEndpoint({
    method: 'GET',
    path: '/me/dependent-leagues',
    summary: 'List the leagues and groups that the caller must hand over or archive before deleting the account.',
    response: z.object({ leagues: z.array(dependentLeagueSchema) }),
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: "Delete the caller's account and personal data. Game results stay.",
  }),
  getDeletionPage: defineEndpoint({
    method: 'GET',
    path: '/delete-account',
    summary: 'The HTML page that starts the deletion of an account.',
  }),
  submitEmailForm: defineEndpoint({
    method: 'POST',
    path: '/delete-account',
    summary: 'HTML form: email a deletion code. The page is the same for known and unknown addresses.',
    isHtmlForm: true,
    body: z.object({ email: formFieldSchema }),
  }),
  submitCodeForm: defineEndpoint({
    method: 'POST',
    path: '/delete-account/confirm',
    summary: 'HTML form: check the code and delete the account.',
    isHtmlForm: true,
    body: z.object({
      email: formFieldSchema,
      code: formFieldSchema,
      archivesLeagues: z.stringbool().default(false).describe('Archive the dependent leagues first'),
    }),
  }),
};
