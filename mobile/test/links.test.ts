import { createURL } from 'expo-linking';
import { createShareUrl, parseSharedLink } from '@/services/links';

jest.mock('@/services/apiClient', () => ({ resolveApiUrl: (path) => `https://league.example${path}` }));

test.each(['/game/1', '/league/1/leaders?divisionId=2&statistic=goals'])('%s is shared as an https link', (path) => {
  expect(createURL(path)).toMatch(/^homestand:/);
  expect(createShareUrl(path)).toBe(`https://league.example${path}`);
});

test.each([
  ['https://league.example/game/1', '/game/1'],
  ['homestand://game/1', '/game/1'],
  ['homestand://league/1/standings?divisionId=2', '/league/1/standings?divisionId=2'],
  ['homestand://alerts', 'homestand://alerts'],
  ['/game/1', '/game/1'],
  ['/', '/'],
])('%s opens %s', (url, expectedPath) => expect(parseSharedLink(url)).toBe(expectedPath));
