import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Profile } from '@homestand/domain/users/profile';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { ProfileAvatar } from './ProfileAvatar';

interface ProfileListProps {
  query: UseQueryResult<{ users: Profile[] }>;
  emptyState: EmptyStateProps;
  getRowProps: (profile: Profile) => Pick<ListRowProps, 'onPress' | 'control'>;
}

export function ProfileList({ query, emptyState, getRowProps }: ProfileListProps): ReactNode {
  return (
    <ScreenList
      data={query.data?.users}
      keyExtractor={(profile) => profile.id}
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => (
        <ListRow
          leading={<ProfileAvatar profile={item} size={40} />}
          title={`@${item.username}`}
          {...getRowProps(item)}
        />
      )}
      ListEmptyComponent={<QueryBoundary query={query}>{() => <EmptyState {...emptyState} />}</QueryBoundary>}
    />
  );
}
