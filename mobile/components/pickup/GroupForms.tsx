import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { teamsApi } from '@homestand/domain/api/teams';
import { nameSchema } from '@homestand/domain/common/schemas';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getReportsPath } from '@homestand/domain/links/paths';
import { CURRENCY_NAMES, currencySchema, type Currency } from '@homestand/domain/money/currencies';
import { PICKUP_SPORTS, type PickupGroup } from '@homestand/domain/pickup/group';
import { FormBody } from '@/components/forms/FormBody';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { getDeviceTimeZone, TimeZoneField } from '@/components/forms/TimeZoneField';
import { ArchiveLeagueButton } from '@/components/leagueSetup/ArchiveLeagueButton';
import { SPORT_OPTIONS } from '@/components/sports/sportOptions';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { openManagePage } from '@/services/management';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { requireSignIn } from '@/store/accountSheet';
import { enterGroup } from './enterGroup';

const PICKUP_SPORT_OPTIONS = SPORT_OPTIONS.filter(({ value }) => PICKUP_SPORTS.includes(value));
const CURRENCY_OPTIONS = currencySchema.options.map((value) => ({
  value,
  label: `${CURRENCY_NAMES[value]} (${value})`,
}));

/** `children` go after the name. */
function GroupFields({ children }: { children?: ReactNode }): ReactNode {
  const { control } = useFormContext<{ name: string; timeZone: string; currency: Currency }>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Group name"
        placeholder="Thursday five-a-side"
        autoCapitalize="words"
      />
      {children}
      <SelectField
        label="Currency"
        hint="For splitting costs. No money moves in the app."
        options={CURRENCY_OPTIONS}
        {...useField(control, 'currency')}
      />
      <TimeZoneField {...useField(control, 'timeZone')} />
    </>
  );
}

export function NewGroupForm(): ReactNode {
  const form = useApiForm({
    schema: pickupGroupsApi.createGroup.body,
    defaultValues: {
      name: '',
      sport: PICKUP_SPORTS[0],
      timeZone: getDeviceTimeZone(),
      currency: currencySchema.catch('EUR').parse(getLocales()[0].currencyCode),
    },
    async onSubmit(body) {
      if (await requireSignIn()) await enterGroup(await sendMutation(pickupGroupsApi.createGroup, { body }));
    },
  });
  return (
    <FormBody form={form} submitLabel="Create group">
      <FormProvider {...form}>
        <GroupFields>
          <SelectField
            label="Sport"
            hint="It can't change later."
            options={PICKUP_SPORT_OPTIONS}
            {...useField(form.control, 'sport')}
          />
        </GroupFields>
      </FormProvider>
    </FormBody>
  );
}

export function GroupSettingsForm({ group, league }: { group: PickupGroup; league: LeagueDetail }): ReactNode {
  const params = { leagueId: group.id };
  const form = useApiForm({
    schema: pickupGroupsApi.updateGroup.body.extend({ teams: z.array(z.object({ id: z.string(), name: nameSchema })) }),
    defaultValues: {
      name: group.name,
      currency: group.currency,
      timeZone: league.timeZone,
      teams: league.teams.map(({ id, name }) => ({ id, name })),
    },
    isEditing: true,
    async onSubmit({ teams, ...body }) {
      await sendMutation(pickupGroupsApi.updateGroup, { params, body });
      for (const { id, name } of teams) {
        const isRenamed = league.teams.some((team) => team.id === id && team.name !== name);
        if (isRenamed) await sendMutation(teamsApi.updateTeam, { params: { teamId: id }, body: { name } });
      }
      showToast('Saved');
      navigateBack();
    },
  });
  const removal = {
    label: 'Delete group',
    confirmation: {
      title: `Delete ${group.name}?`,
      message: "Its dates, results, chat, stories and payments are removed for everyone. This can't be undone.",
      confirmLabel: 'Delete',
    },
    sendRequest: () => sendMutation(leagueSetupApi.deleteLeague, { params }),
    onRemoved: () => router.dismissTo('/pickup'),
  };
  return (
    <RemovableFormBody form={form} submitLabel="Save changes" removal={removal}>
      <FormProvider {...form}>
        <GroupFields>
          <AdaptiveColumns>
            {(['One side', 'The other side'] as const).map((label, index) => (
              <TextField
                key={label}
                control={form.control}
                name={`teams.${index}.name`}
                label={label}
                autoCapitalize="words"
              />
            ))}
          </AdaptiveColumns>
        </GroupFields>
      </FormProvider>
      <SeparatedRows>
        <ListRow
          icon="timer-outline"
          title="Game format"
          subtitle="How long you play"
          onPress={() => router.push(`/league/${group.id}/table-settings/format`)}
        />
        <ListRow
          icon="archive-outline"
          title="Seasons"
          subtitle="Start the standings again from zero"
          onPress={() => openManagePage(group.id, 'seasons')}
        />
        <ListRow
          icon="flag-outline"
          title="Reports"
          subtitle="Messages and stories that members reported"
          onPress={() => router.push(getReportsPath(group.id))}
        />
      </SeparatedRows>
      <ArchiveLeagueButton league={group} />
    </RemovableFormBody>
  );
}
