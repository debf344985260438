import { toDataURL } from 'qrcode';
import { Platform, StyleSheet } from 'react-native';
import { useGetTemplateQuery } from '../api/templates';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import LinkActions from '../components/LinkActions';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { useAppServices } from '../platform/ServicesContext';
import LinkStatusCard from '../templates/LinkStatusCard';
import QrCode from '../templates/QrCode';

export default function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { sharing } = useAppServices();
  const query = useGetTemplateQuery(route.params.templateId);

  const downloadQrCode = async (
    shareUrl: string,
    title: string,
  ): Promise<void> =>
    sharing.exportFile({
      url: await toDataURL(shareUrl, { scale: 40 }),
      fileName: `${title} QR code.png`,
      mimeType: 'image/png',
    });

  return (
    <Screen title="Share">
      <QueryBoundary query={query}>
        {template => {
          const { title, shareUrl, status } = template;
          return (
            <>
              <AppText variant="section" headingLevel={2}>
                {title}
              </AppText>
              {status === 'published' && shareUrl && (
                <>
                  <Card>
                    <LinkActions url={shareUrl} title={title} />
                  </Card>
                  <Card style={styles.qrCard}>
                    <QrCode url={shareUrl} size={208} />
                    <AppText variant="hint" color="onSurfaceVariant" isCentered>
                      Scan with a phone’s camera. No app or account is needed.
                    </AppText>
                    {Platform.OS === 'web' && (
                      <Button
                        variant="text"
                        icon="download"
                        label="Download QR code"
                        onPress={() => void downloadQrCode(shareUrl, title)}
                      />
                    )}
                  </Card>
                </>
              )}
              <LinkStatusCard template={template} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ qrCard: { alignItems: 'center', gap: 8 } });
