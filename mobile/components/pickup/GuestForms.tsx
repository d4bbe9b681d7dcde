import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import type { GroupPlayer } from '@homestand/domain/pickup/group';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';

interface GuestNameFormProps {
  name: string;
  submitLabel: string;
  onSubmit: (body: { name: string }) => Promise<unknown>;
}

export function GuestNameForm({ name, submitLabel, onSubmit }: GuestNameFormProps): ReactNode {
  const form = useApiForm({
    schema: pickupGroupsApi.addGuest.body,
    defaultValues: { name },
    isEditing: name !== '',
    onSubmit,
  });
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="name"
        label="Guest's name"
        autoFocus={name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
    </View>
  );
}

interface NewGuestSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  groupId: string;
  onAdded?: (guest: GroupPlayer) => void;
}

export function NewGuestSheet({ groupId, onAdded, ...sheet }: NewGuestSheetProps): ReactNode {
  async function addGuest(body: { name: string }): Promise<void> {
    const guest = await sendMutation(pickupGroupsApi.addGuest, { params: { leagueId: groupId }, body });
    onAdded?.(guest);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title="Add a guest" subtitle="A guest needs no account. You answer for them.">
      <GuestNameForm name="" submitLabel="Add guest" onSubmit={addGuest} />
    </Sheet>
  );
}
