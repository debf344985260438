import { formatCount, formatDateTime } from '@inkfield/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Chip from '../components/Chip';
import { SPACING } from '../theme';
import type { LocalResponse } from './localResponse';
import ResponseActions, { type ResponseActionsProps } from './ResponseActions';
import UploadProgress from './UploadProgress';
import { useResponseStatus } from './useResponseStatus';

function formatSubtitle({ updatedAt, submission }: LocalResponse): string {
  const { uploads = [] } = submission ?? {};
  const uploadedCount = uploads.filter(
    upload => upload.uploadState === 'uploaded',
  ).length;
  return uploads.length > 0
    ? `${formatDateTime(updatedAt)} · ${uploadedCount} of ${formatCount(uploads.length, 'file')} uploaded`
    : formatDateTime(updatedAt);
}

/** Shows no answer, because the next user of a shared device sees a guest's responses too. */
export default memo(function UnsentResponseCard({
  response,
  onOpen,
}: ResponseActionsProps) {
  const { label, tone, message, progress } = useResponseStatus(response);
  return (
    <Card role="group" aria-label={response.form.title} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.title}>
          {response.form.title}
        </AppText>
        <Chip label={label} tone={tone} />
      </View>
      <AppText variant="hint" color="onSurfaceVariant">
        {progress
          ? formatDateTime(response.updatedAt)
          : formatSubtitle(response)}
      </AppText>
      {!!message && (
        <AppText variant="hint" color={tone === 'error' ? tone : 'onSurface'}>
          {message}
        </AppText>
      )}
      {progress ? (
        <UploadProgress {...progress} />
      ) : (
        <ResponseActions
          response={response}
          onOpen={onOpen}
          style={styles.actions}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
});
