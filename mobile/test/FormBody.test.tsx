import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { z } from 'zod';
import { ApiError } from '@homestand/domain/api/errors';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { PlatformContext } from '@/contexts/platform';
import { useApiForm } from '@/hooks/useApiForm';
import { cancelAnnouncements } from '@/services/announcements';

// It needs a navigator.
jest.mock('@/hooks/useDiscardGuard', () => ({ useDiscardGuard: jest.fn() }));

const SUMMARY = 'Check the fields marked in red.';
const schema = z.object({ venues: z.array(z.object({ name: z.string().min(1, 'Enter a name.') })) });

function VenueForm({ name = '', hasField = false, onSubmit = async () => undefined }) {
  const form = useApiForm({ schema, defaultValues: { venues: [{ name }] }, onSubmit });
  return (
    <FormBody form={form} submitLabel="Save">
      {hasField && <TextField control={form.control} name="venues.0.name" label="Name" />}
    </FormBody>
  );
}

async function submitForm(props) {
  render(
    <PlatformContext value={{ SheetTextInput: TextInput }}>
      <VenueForm {...props} />
    </PlatformContext>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeAll(() => Ionicons.loadFont());
afterEach(cancelAnnouncements);

test('the footer points to an invalid field until it is corrected', async () => {
  await submitForm({ hasField: true });
  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  expect(screen.getAllByText('Enter a name.')).toHaveLength(1);

  await userEvent.type(screen.getByLabelText('Name'), 'A');
  expect(screen.queryByText(SUMMARY)).toBeNull();
  expect(screen.queryByText('Enter a name.')).toBeNull();
});

test('the footer shows the validation error of a field that is not rendered', async () => {
  await submitForm({});
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test("the footer shows the server's error for a field that is not rendered", async () => {
  const fieldErrors = { 'venues.0.name': 'That name is taken.' };
  const error = new ApiError(409, { code: 'CONFLICT', message: 'Not saved.', fieldErrors });
  await submitForm({ name: 'Mill Park', onSubmit: () => Promise.reject(error) });
  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
});
