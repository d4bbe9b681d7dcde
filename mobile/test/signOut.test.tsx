import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryObserver } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SignOutButton } from '@/components/account/SignOutButton';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { queryClient } from '@/services/queryClient';
import { clearCachedData } from '@/services/session';
import { useConfirmation } from '@/store/confirmation';
import { addPaymentMarks } from '@/store/paymentMarks';
import { addUnsentRsvp } from '@/store/rsvpOutbox';
import { updateSessionUser, useSession } from '@/store/session';

beforeAll(() => Ionicons.loadFont());

test('clearing the caches also drops what a query copied as its initial data', async () => {
  const queryKey = ['game'];
  new QueryObserver(queryClient, { queryKey, initialData: { pickupGroupId: 'private' } });
  expect(queryClient.getQueryData(queryKey)).toEqual({ pickupGroupId: 'private' });
  await clearCachedData();
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('a restricted screen stays open when the token expires, and closes at sign-out', () => {
  useSession.setState({ user: { id: 'ana' }, cacheOwnerId: 'ana' });
  render(
    <AccessBoundary isAllowed={Boolean} message="Staff only">
      <Text>Form</Text>
    </AccessBoundary>,
  );
  act(() => void useSession.setState({ user: null }));
  expect(screen.getByText('Form')).toBeTruthy();
  act(() => void useSession.setState({ cacheOwnerId: null }));
  expect(screen.queryByText('Form')).toBeNull();
});

test('a profile that arrives after sign-out is ignored', () => {
  useSession.setState({ user: null, cacheOwnerId: null });
  updateSessionUser({ id: 'ana' });
  expect(useSession.getState().user).toBeNull();
});

test('signing out asks before it deletes an unsent pickup answer or an unsaved payment', () => {
  addUnsentRsvp({ gameId: '1', playerId: '2', answer: 'yes' });
  addPaymentMarks([{ chargeId: '3', playerId: '2', paid: true }]);
  render(<SignOutButton />);
  fireEvent.press(screen.getByRole('button'));
  expect(useConfirmation.getState().pending.message).toBe(
    '1 unsent pickup answer and 1 unsaved payment will be deleted from this phone.',
  );
});
