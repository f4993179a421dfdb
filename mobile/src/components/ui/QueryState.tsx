import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, IsInColumn } from './Column';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query result that the kit reads. */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeletonCount?: number;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data or an error with Retry. Data already shown stays when a refresh fails. */
export function QueryState<Data>({
  query,
  skeletonCount,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Column style={!use(IsInColumn) && styles.alone}>
      {query.error ? (
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
        />
      ) : (
        <Skeleton count={skeletonCount} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  alone: { flexShrink: 1, paddingVertical: space.md, overflow: 'hidden' },
});
