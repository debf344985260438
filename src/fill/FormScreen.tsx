import type { FormDefinition, ResponseTarget } from '@inkfield/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import QueryBoundary, {
  isUnavailable,
  type QueryResult,
} from '../components/QueryBoundary';
import Screen from '../components/Screen';
import { hasTarget } from '../queue/localResponse';
import { selectResponse } from '../queue/selectors';
import { useAppSelector } from '../store/hooks';
import { SPACING } from '../theme';
import FillForm from './FillForm';
import ScreenFormLayout from './ScreenFormLayout';

interface FormScreenProps {
  target: ResponseTarget;
  query: QueryResult<FormDefinition>;
  /** A route parameter, so that a browser tab restores its own draft on reload. */
  responseId: string | undefined;
  onResponseChange: (responseId: string | undefined) => void;
  /** Shown at the end of the header. */
  actions?: ReactNode;
}

/** What the Fill and SharedFill screens have in common. */
export default function FormScreen({
  target,
  query,
  responseId,
  onResponseChange,
  actions,
}: FormScreenProps) {
  const isFocused = useIsFocused();
  const storedForm = useAppSelector(state => {
    const response = selectResponse(state, responseId);
    return response && hasTarget(response, target) ? response.form : undefined;
  });
  const message = query.error?.message;
  return (
    <Screen
      title="Fill in"
      subject={query.data?.title}
      actions={actions}
      isScrollable={false}
    >
      {storedForm && isUnavailable(query) && !!message && (
        <Banner icon="lock" message={message} style={styles.banner} />
      )}
      <QueryBoundary
        // A started response has its own copy of the form, and stays open whatever the server says.
        query={
          storedForm
            ? { ...query, data: query.data ?? storedForm, error: undefined }
            : query
        }
      >
        {form => (
          <FillForm
            target={target}
            form={form}
            Layout={ScreenFormLayout}
            isFocused={isFocused}
            getResponseId={() => responseId}
            onResponseChange={id => id !== responseId && onResponseChange(id)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
