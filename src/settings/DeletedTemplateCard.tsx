import {
  formatCount,
  formatDateTime,
  type TemplateSummary,
} from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import ErrorBanner from '../components/ErrorBanner';
import Row from '../components/Row';
import { useSnackbar } from '../components/Snackbar';
import { KIND_LABELS } from '../templates/kindLabels';
import { useTemplateAction } from '../templates/useTemplateAction';

export default function DeletedTemplateCard({
  template: { id, kind, title, responseCount, deletedAt },
}: {
  template: TemplateSummary;
}) {
  const showSnackbar = useSnackbar();
  const { runAction, isLoading, error } = useTemplateAction(id, 'restore');

  const restoreTemplate = async (): Promise<void> => {
    if (await runAction()) {
      showSnackbar({ message: `The ${kind} has been restored.` });
    }
  };

  return (
    <Card>
      <Row>
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="hint" color="onSurfaceVariant">
            {KIND_LABELS[kind]} · {formatCount(responseCount, 'response')}
          </AppText>
          {!!deletedAt && (
            <AppText variant="hint" color="onSurfaceVariant">
              Deleted {formatDateTime(deletedAt)}
            </AppText>
          )}
        </View>
        <Button
          variant="tonal"
          label="Restore"
          aria-label={`Restore ${title}`}
          isLoading={isLoading}
          onPress={() => void restoreTemplate()}
        />
      </Row>
      <ErrorBanner error={error} onRetry={restoreTemplate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
