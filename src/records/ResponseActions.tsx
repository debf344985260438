import type { ResponseDetail } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getResponseUrl, useDeleteResponseMutation } from '../api/responses';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import ErrorBanner from '../components/ErrorBanner';
import Row from '../components/Row';
import { useSnackbar } from '../components/Snackbar';
import { SPACING } from '../theme';
import SecureLinkSheet from './SecureLinkSheet';
import { useFileExport } from './useFileExport';

export function SharingActions({ response }: { response: ResponseDetail }) {
  const { exportFile, isExporting, error } = useFileExport();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const exportPdf = (): void =>
    void exportFile(`${getResponseUrl(response.id)}/pdf-link`);

  return (
    <View style={styles.actions}>
      <Row>
        <Button
          icon="pdf"
          label="Export PDF"
          isLoading={isExporting}
          onPress={exportPdf}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="link"
          label="Secure Link"
          onPress={() => setIsLinkSheetOpen(true)}
          style={styles.button}
        />
      </Row>
      <ErrorBanner error={error} onRetry={exportPdf} />
      {isLinkSheetOpen && (
        <SecureLinkSheet
          response={response}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </View>
  );
}

interface DeleteActionProps {
  responseId: string;
  onDeleted: () => void;
}

export function DeleteAction({ responseId, onDeleted }: DeleteActionProps) {
  const showSnackbar = useSnackbar();
  const [deleteResponse, { isLoading, error }] = useDeleteResponseMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmDeletion = async (): Promise<void> => {
    if (!(await deleteResponse(responseId)).error) {
      showSnackbar({ message: 'The response has been deleted.' });
      onDeleted();
    }
  };

  return (
    <>
      <Button
        variant="destructiveText"
        icon="delete"
        label="Delete response"
        onPress={() => setIsDialogOpen(true)}
        style={styles.deleteButton}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this response?"
          message="Its answers, photos, videos and signatures are removed for good, and its secure link stops working."
          confirmLabel="Delete"
          isDestructive
          isLoading={isLoading}
          errorMessage={error?.message}
          onConfirm={() => void confirmDeletion()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingBottom: SPACING.md },
  button: { flexGrow: 1 },
  deleteButton: { alignSelf: 'center', marginTop: SPACING.md },
});
