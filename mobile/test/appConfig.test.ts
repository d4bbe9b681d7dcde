import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import createConfig from '../app.config';
import manifest from '../package.json';

function createReleaseConfig(publicUrl) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', PUBLIC_URL: publicUrl });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'league.example', 'http://league.example', 'https://league.example/api'])(
  'a release build refuses PUBLIC_URL=%s',
  (publicUrl) => expect(() => createReleaseConfig(publicUrl)).toThrow('PUBLIC_URL'),
);

test('PUBLIC_URL sets the API and the link domain, and API paths do not open the app', () => {
  const { extra, ios, android } = createReleaseConfig('https://league.example/');
  const opensApp = (url) =>
    android.intentFilters[0].data.some(({ scheme, host, pathPrefix }) =>
      url.startsWith(`${scheme}://${host}${pathPrefix}`),
    );

  expect(extra.apiUrl).toBe('https://league.example');
  expect(ios.associatedDomains).toEqual(['applinks:league.example']);
  for (const segment of ['game', 'team', 'league', 'invite', 'join']) {
    expect(opensApp(`https://league.example/${segment}/1`)).toBe(true);
  }
  expect(opensApp('https://league.example/teams/1/calendar.ics')).toBe(false);
});

test('every image that the config names exists', () => {
  const imagePaths = JSON.stringify(createReleaseConfig('https://league.example')).match(/\.\/assets\/[^"]+/g);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

test("the privacy manifest has every reason that a dependency's own manifest gives", () => {
  const requiredReasons = Object.keys(manifest.dependencies)
    .flatMap((name) =>
      ['ios', 'React/Resources'].map((directory) =>
        path.join('../node_modules', name, directory, 'PrivacyInfo.xcprivacy'),
      ),
    )
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(/\b[0-9A-F]{4}\.\d\b/g) ?? []);
  const { NSPrivacyAccessedAPITypes } = createReleaseConfig('https://league.example').ios.privacyManifests;
  const declaredReasons = NSPrivacyAccessedAPITypes.flatMap((apiType) => apiType.NSPrivacyAccessedAPITypeReasons);

  expect(requiredReasons).toContain('CA92.1');
  expect(declaredReasons).toEqual(expect.arrayContaining(requiredReasons));
});
