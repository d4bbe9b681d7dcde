import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { exportsApi } from '@homestand/domain/api/exports';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { SelectField } from '@/components/forms/SelectField';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useColors } from '@/contexts/theme';
import { useShareDownload } from '@/hooks/useShareDownload';

const EXPORTS = [
  { endpoint: exportsApi.exportGames, icon: 'calendar-outline', title: 'Games', subtitle: 'Dates, venues and results' },
  {
    endpoint: exportsApi.exportStandings,
    icon: 'podium-outline',
    title: 'Standings',
    subtitle: "Every division's table",
  },
  {
    endpoint: exportsApi.exportRosters,
    icon: 'people-outline',
    title: 'Rosters',
    subtitle: 'Names and numbers as they are today',
  },
] as const;

export function ExportList({ league }: { league: LeagueDetail }): ReactNode {
  const colors = useColors();
  const [seasonId, setSeasonId] = useState(league.currentSeasonId);
  const download = useShareDownload<(typeof EXPORTS)[number]['endpoint']>();
  const pendingEndpoint = download.isPending ? download.variables.endpoint : null;
  const seasonName = league.seasons.find((season) => season.id === seasonId)?.name ?? '';
  const input = { params: { leagueId: league.id }, query: { seasonId } };

  return (
    <ScreenScrollView>
      {league.seasons.length > 1 && (
        <SelectField
          label="Season"
          options={league.seasons.map(({ id, name }) => ({ value: id, label: name }))}
          value={seasonId}
          onChange={setSeasonId}
        />
      )}
      <Section title="Save or share" detail="Excel (.xlsx)">
        <SeparatedRows>
          {EXPORTS.map(({ endpoint, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              trailing={
                pendingEndpoint === endpoint ? (
                  <ActivityIndicator color={colors.primary} />
                ) : (
                  <Icon name="share-outline" color="blue" />
                )
              }
              onPress={() => {
                if (!pendingEndpoint)
                  download.mutate({ endpoint, input, fileName: `${league.name} ${seasonName} ${row.title}.xlsx` });
              }}
            />
          ))}
        </SeparatedRows>
      </Section>
      <Notice message="To change many games or players at once, edit the exported file and import it again." />
    </ScreenScrollView>
  );
}
