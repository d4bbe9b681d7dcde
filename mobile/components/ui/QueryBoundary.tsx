import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { NetworkError } from '@/services/apiClient';
import { getErrorMessage, hasErrorCode } from '@/services/errorMessages';
import { navigateToTab } from '@/services/navigation';
import { useDirtyFormCount } from '@/store/dirtyForms';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { SkeletonRows } from './Skeleton';

interface QueryErrorProps {
  query: Pick<UseQueryResult<unknown>, 'error' | 'refetch'>;
  /** Replaces parts of the default 404 state. */
  notFound?: Partial<EmptyStateProps>;
  /** Replaces parts of the default 403 state. */
  forbidden?: Partial<EmptyStateProps>;
}

export function QueryError({ query, notFound, forbidden }: QueryErrorProps): ReactNode {
  const { error } = query;
  if (hasErrorCode(error, 'not_found')) {
    const action = { label: 'Go to Games', onPress: () => navigateToTab('/games') };
    return (
      <EmptyState
        icon="search-outline"
        title="Not found"
        message="It may have been deleted, or the link is incomplete."
        action={action}
        {...notFound}
      />
    );
  }
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'forbidden'))
    return <EmptyState icon="lock-closed-outline" title="No access" message={message} {...forbidden} />;
  const action = { label: 'Try again', onPress: () => void query.refetch() };
  if (hasErrorCode(error, 'unauthenticated')) {
    return (
      <EmptyState
        icon="person-outline"
        title="Sign in needed"
        message={message}
        action={{ ...action, label: 'Sign in' }}
      />
    );
  }
  return error instanceof NetworkError ? (
    <EmptyState icon="cloud-offline-outline" title="No connection" message={message} action={action} />
  ) : (
    <EmptyState icon="alert-outline" title="That didn't load" message={message} action={action} />
  );
}

interface QueryBoundaryProps<Data> extends QueryErrorProps {
  query: UseQueryResult<Data>;
  /** The screen's own layout in placeholders. Default: padded rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function isRefused({ error }: Pick<UseQueryResult<unknown>, 'error'>): boolean {
  return ['not_found', 'forbidden', 'unauthenticated'].some((code) => hasErrorCode(error, code));
}

/** Shows data whenever there is some, unless the server says that it is gone or off limits. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
  ...errorStates
}: QueryBoundaryProps<Data>): ReactNode {
  // A form with unsaved input stays mounted, and reports the refusal when it saves.
  const hidesData = useDirtyFormCount((count) => count === 0 && isRefused(query));
  if (query.data !== undefined && !hidesData) return children(query.data);
  if (query.error) return <QueryError query={query} {...errorStates} />;
  return (
    skeleton ?? (
      <View style={styles.defaultSkeleton}>
        <SkeletonRows />
      </View>
    )
  );
}

const styles = StyleSheet.create({ defaultSkeleton: { padding: SPACING.gutter } });
