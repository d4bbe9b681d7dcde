import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '@homestand/domain/common/limits';
import { platformPostsApi, postsApi } from '@homestand/domain/api/posts';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { sponsorsApi } from '@homestand/domain/api/sponsors';
import { ROUTES } from '../src/features.ts';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { startTestBackend } from './support/backend.ts';
import { enablePosting } from './support/chat.ts';
import { createTestLeague } from './support/leagues.ts';
import { createRouteParams } from './support/routeParams.ts';
import { createSolidImage } from './support/stories.ts';

const GPS_MARKER = 'GpsDatumMarker';
const backend = await startTestBackend();
const testLeague = await createTestLeague(backend);
const staff = await enablePosting(testLeague.staff);
const operator = await backend.signIn(TEST_LOGINS.operator);

const photo = await createSolidImage('#888888', 600, 800)
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: GPS_MARKER } })
  .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${GPS_MARKER}</x:xmpmeta>`)
  .jpeg()
  .toBuffer();

/** Returns the responses that hold every stored or returned copy of `photo`. */
async function uploadPhoto({ endpoint, policy }) {
  const [client, api] = policy.audience.includes('operator') ? [operator, platformPostsApi] : [staff, postsApi];
  const input = { params: testLeague.params, body: { title: 'Title', body: 'Text', name: endpoint.path } };
  const params = {
    ...(await createRouteParams(testLeague, endpoint)),
    postId: (await client.call(api.createPost, input)).id,
    sponsorId: (await staff.call(sponsorsApi.createSponsor, input)).id,
  };
  const response = await client.sendRequest(endpoint, { params, file: new Blob([photo]) });
  if (endpoint.download) return [response];
  if (endpoint === sheetsApi.uploadSheet) return [await client.sendRequest(sheetsApi.getSheetPhoto, { params })];
  const { url, imageUrl } = await response.json();
  return Promise.all(['small', 'large'].map((size) => fetch(`${backend.url}${url ?? imageUrl}?size=${size}`)));
}

const imageRoutes = ROUTES.filter(({ endpoint }) => endpoint.upload?.maxBytes === LIMITS.imageBytes);

test('the test photo has GPS data', async () => {
  expect((await sharp(photo).metadata()).exif.includes(GPS_MARKER)).toBe(true);
});

test.each(imageRoutes.map((route) => [route.endpoint.path, route]))('%s keeps no GPS data', async (_path, route) => {
  for (const response of await uploadPhoto(route)) {
    expect(response.status).toBe(200);
    const image = Buffer.from(await response.arrayBuffer());
    const { exif, xmp } = await sharp(image).metadata();
    expect({ exif, xmp, hasMarker: image.includes(GPS_MARKER) }).toEqual({ hasMarker: false });
  }
});
