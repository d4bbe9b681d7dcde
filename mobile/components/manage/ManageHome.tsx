import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { groupBy } from '@homestand/domain/common/collections';
import { joinDetails } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { QualifiersPrompt } from '@/components/brackets/QualifiersPrompt';
import { ShareButton } from '@/components/sharing/ShareButton';
import { OwnerCard } from '@/components/teams/OwnerCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useLeague } from '@/hooks/useLeague';
import { useRefresh } from '@/hooks/useRefresh';
import { AttentionSection } from './AttentionSection';
import { listManageAreas } from './manageAreas';
import { SetupChecklist } from './SetupChecklist';

export function ManageHome({ league }: { league: LeagueDetail }): ReactNode {
  const season = league.seasons.find(({ id }) => id === league.currentSeasonId);
  return (
    <ScreenScrollView refresh={useRefresh(useLeague(league.id))}>
      <OwnerCard
        owner={league}
        subtitle={joinDetails([getSportRules(league.sport).name, league.isFlash ? 'Flash tournament' : season?.name])}
        control={<ShareButton subject={{ type: 'league', league }} />}
      />
      {league.isArchived && (
        <Notice tone="warning" message="Archived, so it doesn't show in search. Restore it under League details." />
      )}
      <SetupChecklist league={league} />
      <QualifiersPrompt league={league} />
      <AttentionSection league={league} />
      {[...groupBy(listManageAreas(league), (area) => area.section)].map(([section, areas]) => (
        <Section key={section} title={section}>
          <SeparatedRows>
            {areas.map(({ icon, title, subtitle, path }) => (
              <ListRow
                key={path}
                icon={icon}
                title={title}
                subtitle={subtitle}
                onPress={() => router.push(`/league/${league.id}/${path}`)}
              />
            ))}
          </SeparatedRows>
        </Section>
      ))}
    </ScreenScrollView>
  );
}
