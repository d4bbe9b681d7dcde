import { expect, test } from 'vitest';
import { pagesApi } from '@homestand/domain/api/pages';
import { parseSettings } from '../src/settings.ts';
import { startTestBackend } from './support/backend.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const backend = await startTestBackend({
  APPLICATION_ID: 'org.example.league',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  APP_STORE_URL: 'https://store.example/ios',
  PLAY_STORE_URL: 'https://store.example/android',
});

async function fetchWellKnownFile(fileName) {
  const response = await fetch(`${backend.url}/.well-known/${fileName}`, { redirect: 'error' });
  expect(response.headers.get('content-type')).toContain('application/json');
  return response.json();
}

test('the universal-link file names the app and covers every shared page', async () => {
  const [{ appIDs, components }] = (await fetchWellKnownFile('apple-app-site-association')).applinks.details;
  expect(appIDs).toEqual(['ABCDE12345.org.example.league']);
  for (const { path } of Object.values(pagesApi))
    expect(components).toContainEqual({ '/': path.replace(/(:.*)?$/, '*') });
});

test('the App Links file names the package and its certificate', async () => {
  expect(await fetchWellKnownFile('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: 'org.example.league', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});

test('pages link to both stores', async () => {
  expect(await (await fetch(`${backend.url}/game/1`)).text()).toMatch(/store\.example\/ios.*store\.example\/android/s);
});

test.each(['APPLE_TEAM_ID', 'ANDROID_CERT_FINGERPRINTS', 'APP_STORE_URL'])(
  'an invalid %s is refused by name',
  (name) => {
    expect(() => parseSettings({ [name]: 'invalid' })).toThrow(name);
  },
);
