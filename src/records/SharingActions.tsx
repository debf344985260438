import type { ResponseDetail } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getResponseUrl } from '../api/responses';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import Row from '../components/Row';
import { SPACING } from '../theme';
import SecureLinkSheet from './SecureLinkSheet';
import { useFileExport } from './useFileExport';

export default function SharingActions({
  response,
}: {
  response: ResponseDetail;
}) {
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

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingBottom: SPACING.md },
  button: { flexGrow: 1 },
});
