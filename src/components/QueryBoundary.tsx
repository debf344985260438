import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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

/** True if the server has said that the resource is deleted or closed. */
export function isUnavailable({ error }: QueryResult<unknown>): boolean {
  return error?.code === 'not_found' || error?.code === 'template_closed';
}

function ErrorState({ error, isFetching, refetch }: QueryResult<unknown>) {
  const { code, message } = error ?? {};
  if (code === 'not_found') {
    return <EmptyState icon="search" title="Not found" message={message} />;
  }
  if (code === 'template_closed') {
    return <EmptyState icon="lock" title="Closed" message={message} />;
  }
  const isOffline = code === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'This needs a connection' : 'This could not be loaded'}
      message={message}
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

/** Renders the loading, offline and error states of `query`. Cached data outlasts a failed refresh. */
export default function QueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>) {
  const { data, error } = query;
  if (data !== undefined && !isUnavailable(query)) {
    return children(data);
  }
  return error ? (
    <ScrollView contentContainerStyle={styles.error}>
      <ErrorState {...query} />
    </ScrollView>
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({ error: { flexGrow: 1 } });
