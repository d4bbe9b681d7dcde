import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { groupBy, sumBy } from '@homestand/domain/common/collections';
import { isUpcomingGame } from '@homestand/domain/following/agenda';
import type { Game } from '@homestand/domain/games/game';
import { createAmountSchema, formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { formatGameDate, type Attendance } from '@homestand/domain/pickup/attendance';
import { computeShares, type Charge } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { ChipsField } from '@/components/forms/ChipsField';
import { EditedItemBoundary } from '@/components/forms/EditedItemBoundary';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useGame } from '@/hooks/useGame';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { useAttendance, useCharges } from '@/hooks/usePickup';
import { callApi } from '@/services/apiClient';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showErrorToast, showToast } from '@/services/toasts';

const KIND_OPTIONS = [
  { value: false, label: 'Amount each' },
  { value: true, label: 'Split a cost' },
];
const MAX_GAME_OPTIONS = 20;

type ChargeValues = EndpointBody<typeof pickupChargesApi.createCharge>;

/** Those in the line-ups or, without line-ups, those who were in. */
function getGameValues(game: Game, { lineups, rsvps }: Attendance): Omit<ChargeValues, 'amount'> {
  const lineupIds = [...lineups.home, ...lineups.away];
  const playerIds =
    lineupIds.length > 0 ? lineupIds : rsvps.filter(({ status }) => status === 'in').map(({ playerId }) => playerId);
  return { isSplit: true, gameId: game.id, period: formatGameDate(game), playerIds };
}

function getChargeValues({ period, amount, isSplit, gameId, payments }: Charge): ChargeValues {
  return { period, amount, isSplit, gameId, playerIds: payments.map(({ playerId }) => playerId) };
}

function describeShares(
  { amount, isSplit, playerIds }: Pick<ChargeValues, 'amount' | 'isSplit' | 'playerIds'>,
  currency: Currency,
): string | null {
  const amountMinor = createAmountSchema(currency).safeParse(amount).data;
  if (amountMinor === undefined || playerIds.length === 0) return null;
  const shares = computeShares({ amountMinor, isSplit }, playerIds.length);
  const terms = [...groupBy(shares, Number)].map(
    ([share, { length }]) => `${length} × ${formatMoney(share, currency)}`,
  );
  return `${terms.join(' + ')} = ${formatMoney(sumBy(shares, Number), currency)}`;
}

interface ChargeFormProps {
  group: PickupGroup;
  chargeId?: string;
  initialValues?: Partial<ChargeValues>;
}

function ChargeForm({ group, chargeId, initialValues }: ChargeFormProps): ReactNode {
  const nowMs = useNowMs();
  const params = { leagueId: group.id, chargeId: chargeId ?? '' };
  const form = useApiForm({
    schema: pickupChargesApi.createCharge.body,
    defaultValues: {
      period: dayjs(nowMs).format('MMMM YYYY'),
      amount: '',
      isSplit: false,
      gameId: null,
      playerIds: group.players.filter(({ userId }) => userId).map(({ id }) => id),
      ...initialValues,
    },
    isEditing: initialValues !== undefined,
    async onSubmit(body) {
      await sendMutation(chargeId ? pickupChargesApi.updateCharge : pickupChargesApi.createCharge, { params, body });
      showToast(chargeId ? 'Saved' : 'Added to Payments');
      navigateBack();
    },
  });
  const { control } = form;
  const { value: isSplit = false, onChange: setIsSplit } = useField(control, 'isSplit');
  const payers = useField(control, 'playerIds');
  const [amount, gameId] = useWatch({ control, name: ['amount', 'gameId'] });
  const playedGames = (useLeagueGames(group.id).data?.games ?? [])
    .filter((game) => !isUpcomingGame(game, nowMs))
    .slice(-MAX_GAME_OPTIONS)
    .reverse();
  const payerOptions = group.players
    .filter(({ id, role }) => role !== 'former' || payers.value.includes(id) || initialValues?.playerIds?.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  async function selectGame(selectedId: string): Promise<void> {
    const game = playedGames.find(({ id }) => id === selectedId);
    if (!game) return;
    const attendance = await callApi(pickupGamesApi.getAttendance, { params: { gameId: game.id } });
    form.reset({ ...form.getValues(), ...getGameValues(game, attendance) }, { keepDefaultValues: true });
  }

  const removal = {
    label: 'Delete cost',
    confirmation: {
      title: 'Delete this cost?',
      message: 'Nobody owes it any more. What people have paid for it stays as their credit.',
      confirmLabel: 'Delete',
    },
    sendRequest: () => sendMutation(pickupChargesApi.deleteCharge, { params }),
  };
  return (
    <RemovableFormBody form={form} submitLabel="Save cost" removal={chargeId ? removal : undefined}>
      <PillSwitch label="Kind of cost" options={KIND_OPTIONS} value={isSplit} onChange={setIsSplit} />
      {isSplit && playedGames.length > 0 && (
        <SelectField
          label="Among those who played on"
          options={playedGames.map((game) => ({ value: game.id, label: formatGameDate(game) }))}
          value={gameId ?? ''}
          onChange={(id) => void selectGame(id).catch(showErrorToast)}
        />
      )}
      <TextField
        control={control}
        name="amount"
        label={`${isSplit ? 'Total' : 'Amount each'} (${group.currency})`}
        hint={
          describeShares({ amount, isSplit, playerIds: payers.value }, group.currency) ?? 'No money moves in the app.'
        }
        inputMode="decimal"
      />
      <TextField control={control} name="period" label="What it's for" />
      <ChipsField label="Who pays" options={payerOptions} {...payers} />
    </RemovableFormBody>
  );
}

function GameChargeForm({ gameId, initialValues, ...props }: ChargeFormProps & { gameId: string }): ReactNode {
  const attendanceQuery = useAttendance(gameId);
  return (
    <QueryBoundary query={useGame(gameId)}>
      {(game) => (
        <QueryBoundary query={attendanceQuery}>
          {(attendance) => <ChargeForm {...props} initialValues={initialValues ?? getGameValues(game, attendance)} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}

interface ChargeEditorProps {
  group: PickupGroup;
  chargeId?: string;
  /** Splits that game's cost, or edits the split that it already has. */
  gameId?: string;
}

function LoadedChargeEditor({
  group,
  chargeId,
  gameId,
  charges,
}: ChargeEditorProps & { charges: Charge[] }): ReactNode {
  const [editedId, setEditedId] = useState(chargeId);
  // Another organiser's split can arrive while the form is open, and saving must not add a second one.
  const gameCharge = charges.find((charge) => charge.gameId === gameId);
  if (!editedId && gameCharge) setEditedId(gameCharge.id);
  return (
    <EditedItemBoundary items={charges} itemId={editedId}>
      {(charge) => {
        const props = { group, chargeId: charge?.id, initialValues: charge && getChargeValues(charge) };
        return gameId ? <GameChargeForm {...props} gameId={gameId} /> : <ChargeForm {...props} />;
      }}
    </EditedItemBoundary>
  );
}

export function ChargeEditor(props: ChargeEditorProps): ReactNode {
  return (
    <QueryBoundary query={useCharges(props.group.id)}>
      {({ charges }) => <LoadedChargeEditor {...props} charges={charges} />}
    </QueryBoundary>
  );
}
