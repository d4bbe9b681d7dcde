import type { ReactNode } from 'react';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { MatchdayPlan } from '@homestand/domain/scheduling/matchdayPlan';
import { getSportRules } from '@homestand/domain/sports/registry';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { openBracketForm } from '@/services/brackets';

interface LaterGamesFieldProps {
  league: LeagueDetail;
  plan: MatchdayPlan;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Renders nothing when no game or round can move along with the matchday. */
export function LaterGamesField({ league, plan, value, onChange }: LaterGamesFieldProps): ReactNode {
  const { laterGames, pendingBracketId, skippedDates } = plan;
  const { terms } = getSportRules(league.sport);
  const itemLabels = [
    laterGames.length > 0 && formatCount(laterGames.length, `later ${terms.game}`, `later ${terms.games}`),
    pendingBracketId && "the rounds that aren't drawn yet",
  ].filter(Boolean);
  if (itemLabels.length === 0) return null;

  const amountLabel = skippedDates.length > 0 ? 'keeping your skipped dates free' : 'by the same amount';
  return (
    <>
      <SwitchRow
        title="Move the rest of the schedule too"
        subtitle={`${capitalizeText(itemLabels.join(' and '))}, ${amountLabel}`}
        value={value}
        onChange={onChange}
      />
      {pendingBracketId !== undefined && !value && (
        <Notice
          message="Rounds that aren't drawn yet keep their times."
          action={
            <Button variant="text" label="Edit rounds" onPress={() => openBracketForm(league.id, pendingBracketId)} />
          }
        />
      )}
    </>
  );
}
