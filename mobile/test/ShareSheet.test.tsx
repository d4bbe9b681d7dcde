import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { PlatformContext } from '@/contexts/platform';
import { createGame } from '../../domain/test/createGame';

beforeAll(() => Ionicons.loadFont());

test.each([
  ["a standalone team's game has a link", { league: { kind: 'standalone' } }, 1],
  ['a pickup game has no link, also before its league has loaded', { pickupGroupId: '1' }, 0],
])('%s', (_name, fields, expectedLinkCount) => {
  render(
    <PlatformContext value={{}}>
      <ShareSheet isOpen title="Share" subject={{ type: 'game', game: { ...createGame(), ...fields } }} />
    </PlatformContext>,
  );
  expect(screen.queryAllByRole('button', { name: 'Share link' })).toHaveLength(expectedLinkCount);
});
