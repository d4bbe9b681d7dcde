import { z } from 'zod';
import { createTextSchema, nameSchema } from '../common/schemas.ts';
import { SPONSOR_PLACEMENTS, sponsorPlacementSchema, sponsorSchema } from '../content/sponsor.ts';
import { defineEndpoint } from './endpoint.ts';
import { defineImageFieldApi } from './images.ts';

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
// Refuses "user@host", which can disguise the destination.
const HTTPS_URL_PATTERN = /^https:\/\/([^\s/\\?#@:.<>"]+\.)+[^\s/\\?#@:.<>"]{2,}(:\d+)?([/?#]\S*)?$/;

function normalizeScheme(url: string): string {
  const scheme = SCHEME_PATTERN.exec(url)?.[0];
  return scheme ? scheme.toLowerCase() + url.slice(scheme.length) : `https://${url}`;
}

const linkUrlSchema = createTextSchema(2000)
  .nullish()
  .transform((url) => (url ? normalizeScheme(url) : null))
  .refine((url) => url === null || HTTPS_URL_PATTERN.test(url), 'Enter an https address, such as https://example.com.')
  .describe('An https URL; a missing scheme is added');

export const sponsorInputSchema = z.object({
  name: nameSchema,
  linkUrl: linkUrlSchema,
  placements: z
    .array(sponsorPlacementSchema)
    .overwrite((placements) => SPONSOR_PLACEMENTS.filter((placement) => placements.includes(placement)))
    .default([...SPONSOR_PLACEMENTS]),
});

/** A league and a game's detail carry their sponsors, so there is no call that lists them. */
export const sponsorsApi = {
  createSponsor: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/sponsors',
    summary: 'Add a sponsor.',
    body: sponsorInputSchema,
    response: sponsorSchema,
    status: 201,
  }),
  updateSponsor: defineEndpoint({
    method: 'PUT',
    path: '/leagues/:leagueId/sponsors/:sponsorId',
    summary: "Replace a sponsor's name, link and placements.",
    body: sponsorInputSchema,
    response: sponsorSchema,
  }),
  deleteSponsor: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/sponsors/:sponsorId',
    summary: 'Delete a sponsor.',
  }),
};

export const sponsorImageApi = defineImageFieldApi(
  '/leagues/:leagueId/sponsors/:sponsorId/image',
  'banner',
  "a sponsor's banner",
);
