import { formatBytes } from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import ProgressBar from '../components/ProgressBar';
import { SPACING } from '../theme';
import type { SendProgress } from './queueSlice';

export default function UploadProgress({
  sentBytes,
  totalBytes,
}: SendProgress) {
  return (
    <View style={styles.container}>
      <ProgressBar label="Upload progress" ratio={sentBytes / totalBytes} />
      <AppText variant="caption" color="onSurfaceVariant">
        {`${formatBytes(sentBytes)} of ${formatBytes(totalBytes)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
