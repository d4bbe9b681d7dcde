import type { UseFormReturn } from 'react-hook-form';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import type { League } from '@homestand/domain/leagues/league';
import { createLeagueRulesSchema, type LeagueRules } from '@homestand/domain/leagues/leagueRules';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { useApiForm, type FormStatus } from './useApiForm';

/** A form that saves one part of the league's rules and then closes its screen. */
export function useLeagueRulesForm(
  { id, sport, settings, standingsRules }: League,
  part: keyof LeagueRules,
): UseFormReturn<LeagueRules, unknown, LeagueRules> & FormStatus {
  return useApiForm({
    schema: createLeagueRulesSchema(sport),
    defaultValues: { settings, standingsRules },
    isEditing: true,
    async onSubmit(rules) {
      await sendMutation(tableSettingsApi.updateRules, { params: { leagueId: id }, body: { [part]: rules[part] } });
      navigateBack();
    },
  });
}
