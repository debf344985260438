import { toDataURL } from 'qrcode';
import { Platform, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import { useAppServices } from '../platform/ServicesContext';
import { SPACING } from '../theme';
import QrCode from './QrCode';

const DISPLAY_SIZE = 208;
const PRINT_PIXELS_PER_MODULE = 40;

interface QrCodeCardProps {
  url: string;
  /** Names the downloaded file. */
  title: string;
}

export default function QrCodeCard({ url, title }: QrCodeCardProps) {
  const { sharing } = useAppServices();
  const downloadQrCode = async (): Promise<void> =>
    sharing.exportFile({
      url: await toDataURL(url, { scale: PRINT_PIXELS_PER_MODULE }),
      fileName: `${title} QR code.png`,
      mimeType: 'image/png',
    });
  return (
    <Card style={styles.card}>
      <QrCode url={url} size={DISPLAY_SIZE} />
      <AppText variant="hint" color="onSurfaceVariant" isCentered>
        Scan with a phone’s camera. No app or account is needed.
      </AppText>
      {/* `toDataURL` draws on a browser's canvas. */}
      {Platform.OS === 'web' && (
        <Button
          variant="text"
          icon="download"
          label="Download QR code"
          onPress={() => void downloadQrCode()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
});
