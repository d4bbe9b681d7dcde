import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { nameSchema } from '@homestand/domain/common/schemas';
import { formatCount } from '@homestand/domain/common/text';
import { getReportsPath } from '@homestand/domain/links/paths';
import { formatMoney } from '@homestand/domain/money/amounts';
import { listActivePlayers, type PickupGroup } from '@homestand/domain/pickup/group';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Separator } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { SelectPageContext } from '@/contexts/pageSelection';
import { useApiForm } from '@/hooks/useApiForm';
import { useIsOrganiser, useOwnBalanceMinor } from '@/hooks/usePickup';
import { useReportQueue } from '@/hooks/useReports';
import { saveProfile } from '@/services/profile';
import { useCurrentUser } from '@/store/session';
import { JoinCodeCard } from './JoinCodeCard';

function DisplayNamePrompt(): ReactNode {
  const form = useApiForm({
    schema: z.object({ displayName: nameSchema }),
    defaultValues: { displayName: '' },
    onSubmit: saveProfile,
  });
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="So the group knows who's coming."
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save name" />
      <Separator />
    </View>
  );
}

function ReportsNotice({ groupId }: { groupId: string }): ReactNode {
  const reportCount = useReportQueue(groupId).data?.items.length ?? 0;
  if (reportCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${formatCount(reportCount, 'report')} to look at.`}
      action={<Button variant="text" label="Review" onPress={() => router.push(getReportsPath(groupId))} />}
    />
  );
}

/** The Payments tab is past the screen's edge on a phone. */
function DebtNotice({ group }: { group: PickupGroup }): ReactNode {
  const selectPage = use(SelectPageContext);
  const owedMinor = useOwnBalanceMinor(group);
  if (owedMinor <= 0) return null;
  return (
    <Notice
      message={`You have ${formatMoney(owedMinor, group.currency)} to pay.`}
      action={<Button variant="text" label="See costs" onPress={() => selectPage('payments')} />}
    />
  );
}

/** What a member should deal with before the schedule. */
export function GroupNotices({ group }: { group: PickupGroup }): ReactNode {
  const user = useCurrentUser();
  const isOrganiser = useIsOrganiser(group);
  return (
    <>
      {group.isArchived && <Notice message="This group is archived, so nobody new can join." />}
      {isOrganiser ? <ReportsNotice groupId={group.id} /> : <DebtNotice group={group} />}
      {user?.displayName === '' && <DisplayNamePrompt />}
      {listActivePlayers(group).length === 1 && !group.isArchived && <JoinCodeCard group={group} />}
    </>
  );
}
