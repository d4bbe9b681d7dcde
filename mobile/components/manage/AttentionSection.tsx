import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAttentionItems } from '@/hooks/useAttentionItems';

export function AttentionSection({ league }: { league: LeagueDetail }): ReactNode {
  const items = useAttentionItems(league);
  const openItems = items.filter(({ count }) => count > 0);

  function renderStatus(): ReactNode {
    if (items.some(({ query }) => query.isLoadingError))
      return <Notice tone="warning" message="Not everything could be checked. Pull down to try again." />;
    if (openItems.length > 0) return null;
    if (items.some(({ query }) => query.isPending)) return <SkeletonRows count={1} />;
    return <ListRow icon="checkmark-circle-outline" color="green" title="You're up to date" />;
  }

  return (
    <Section title="Needs attention">
      {openItems.length > 0 && (
        <SeparatedRows>
          {openItems.map(({ icon, title, count, path }) => (
            <ListRow
              key={path}
              icon={icon}
              title={title}
              trailing={<Badge label={String(count)} color="orange" />}
              onPress={() => router.push(path)}
            />
          ))}
        </SeparatedRows>
      )}
      {renderStatus()}
    </Section>
  );
}
