import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getEntrantsTerm, hasEnoughTeams, openSetupStep, type SetupStep } from '@/components/leagueSetup/setupSteps';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useLeagueGames } from '@/hooks/useLeague';
import { useLeagueMembers } from '@/hooks/useMembers';
import { openManagePage } from '@/services/management';

/** Shown until every step is done or the season has a result. A flash tournament is created complete. */
export function SetupChecklist({ league }: { league: LeagueDetail }): ReactNode {
  const games = useLeagueGames(league.id).data?.games;
  const memberList = useLeagueMembers(league.id).data;
  if (league.isFlash || !games || !memberList || games.some(({ status }) => status === 'final')) return null;

  const createOpener = (step: SetupStep) => (): void => openSetupStep(league.id, step);
  const items: { title: string; isDone: boolean; onPress: () => void }[] = [
    { title: 'Name the divisions', isDone: league.divisions.length > 0, onPress: createOpener('divisions') },
    {
      title: `Add the ${getEntrantsTerm(getSportRules(league.sport))}`,
      isDone: hasEnoughTeams(league),
      onPress: createOpener('teams'),
    },
    {
      title: 'Add the venues',
      isDone: league.venues.length > 0,
      onPress: games.length > 0 ? () => openManagePage(league.id, 'venues') : createOpener('venues'),
    },
    { title: 'Publish the schedule', isDone: games.length > 0, onPress: createOpener('schedule') },
    {
      title: 'Invite the captains',
      isDone: [...memberList.members, ...memberList.invitations].some(({ role }) => role === 'captain'),
      onPress: () => router.push(`/league/${league.id}/members`),
    },
  ];
  const doneCount = items.filter(({ isDone }) => isDone).length;
  if (doneCount === items.length) return null;

  return (
    <Section title="Set-up" detail={`${doneCount} of ${items.length} done`}>
      <SeparatedRows>
        {items.map(({ title, isDone, onPress }) =>
          isDone ? (
            <ListRow
              key={title}
              role="checkbox"
              aria-checked
              title={title}
              color="tertiary"
              leading={<Icon name="checkmark-circle" color="green" />}
            />
          ) : (
            <ListRow key={title} title={title} icon="ellipse-outline" onPress={onPress} />
          ),
        )}
      </SeparatedRows>
    </Section>
  );
}
