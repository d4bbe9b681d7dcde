import { useWatch, type Control } from 'react-hook-form';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import { buildGameChanges, MATCHDAY_ACTIONS, selectAffectedGames } from '@homestand/domain/scheduling/matchdayChanges';
import {
  matchdayEditSchema,
  planMatchdayEdit,
  type MatchdayContext,
  type MatchdayEdit,
  type MatchdayPlan,
} from '@homestand/domain/scheduling/matchdayPlan';
import { getSportRules } from '@homestand/domain/sports/registry';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useApiForm, type FormStatus } from './useApiForm';

interface MatchdayFormState {
  form: FormStatus & { control: Control<MatchdayEdit, unknown, MatchdayEdit> };
  plan: MatchdayPlan;
  submitLabel: string;
}

export function useMatchdayForm(context: MatchdayContext): MatchdayFormState {
  const { league, matchday } = context;
  const { terms } = getSportRules(league.sport);
  const form = useApiForm({
    schema: matchdayEditSchema,
    defaultValues: {
      action: MATCHDAY_ACTIONS.find((value) => selectAffectedGames(matchday.games, value).length > 0),
      divisionId: null,
      localStartAt: null,
      movesLaterGames: false,
    },
    onSubmit: saveChanges,
  });
  const [action, divisionId, localStartAt, movesLaterGames] = useWatch({
    control: form.control,
    name: ['action', 'divisionId', 'localStartAt', 'movesLaterGames'],
  });
  const plan = planMatchdayEdit(context, { action, divisionId, localStartAt, movesLaterGames });
  const submitLabel = `${capitalizeText(action)} ${formatCount(plan.affectedGames.length, terms.game, terms.games)}`;

  async function saveChanges(): Promise<void> {
    const confirmation = {
      title: `${submitLabel}?`,
      message: `Followers of these ${terms.teams} are told.`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep',
      isDestructive: true,
    };
    if (action === 'cancel' && !(await requestConfirmation(confirmation))) return;
    const body = {
      changes: buildGameChanges(action === 'move' ? plan.movedGames : plan.games, action),
      divisionId,
      movesLaterRounds: action === 'move' && movesLaterGames,
      skippedDates: plan.skippedDates,
    };
    await sendMutation(scheduleApi.updateGames, { params: { leagueId: league.id }, body });
    showToast('Schedule updated');
    navigateBack();
  }

  return { form, plan, submitLabel };
}
