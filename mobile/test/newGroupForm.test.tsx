import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { TextInput } from 'react-native';
import { NewGroupForm } from '@/components/pickup/GroupForms';
import { PlatformContext } from '@/contexts/platform';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{ timeZone: 'UTC' }] }));
// These need a navigator and a server.
jest.mock('@/hooks/useDiscardGuard', () => ({ useDiscardGuard: jest.fn() }));
jest.mock('@/hooks/useApiQuery', () => ({ useApiQuery: () => ({}) }));

beforeAll(() => Ionicons.loadFont());

test.each([
  ['ARS', 'Argentine peso (ARS)'],
  ['XXX', 'Euro (EUR)'],
  [null, 'Euro (EUR)'],
])("with the phone's currency %s, a new group starts with %s", (currencyCode, expectedLabel) => {
  getLocales.mockReturnValue([{ currencyCode }]);
  render(
    <PlatformContext value={{ SheetTextInput: TextInput }}>
      <NewGroupForm />
    </PlatformContext>,
  );
  expect(screen.getByRole('button', { name: `Currency: ${expectedLabel}` })).toBeOnTheScreen();
});
