import type { ReactNode } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

export interface QueryResult<Data> {
  data?: Data;
  error?: { code?: string; message?: string };
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of `query`. Cached data outlasts a failed refresh. */
export default function QueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>) {
  const { data, error, isFetching, refetch } = query;
  if (error?.code === 'not_found') {
    return (
      <EmptyState icon="search" title="Not found" message={error.message} />
    );
  }
  if (data !== undefined && error?.code !== 'template_closed') {
    return children(data);
  }
  if (!error) {
    return <LoadingState />;
  }
  if (error.code === 'template_closed') {
    return <EmptyState icon="lock" title="Closed" message={error.message} />;
  }
  const isOffline = error.code === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'This needs a connection' : 'This could not be loaded'}
      message={error.message}
    >
      <Button
        variant="tonal"
        icon="retry"
        label="Retry"
        isLoading={isFetching}
        onPress={() => refetch()}
      />
    </EmptyState>
  );
}
