import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Row from '../components/Row';
import { PermissionDeniedError } from '../platform/capture';
import { useFillServices } from '../platform/ServicesContext';
import { describeCaptureError } from './captureMessages';
import { useMediaPicker, type MediaPickerOptions } from './useMediaPicker';

interface MediaPickerProps extends MediaPickerOptions {
  cameraLabel: string;
  hint?: string;
}

/** The camera and library buttons of a question, and the reason why the last attempt failed. */
export default function MediaPicker({
  cameraLabel,
  hint,
  ...options
}: MediaPickerProps) {
  const { openSettings } = useFillServices().capture;
  const { busySource, failure, pickMedia } = useMediaPicker(options);
  return (
    <>
      {failure && (
        <Banner tone="error" message={describeCaptureError(failure.error)}>
          {failure.error instanceof PermissionDeniedError && openSettings && (
            <Button
              variant="destructiveText"
              label="Open settings"
              onPress={() => void openSettings()}
            />
          )}
          {failure.retryStoring && (
            <Button
              variant="destructiveText"
              label="Retry"
              onPress={failure.retryStoring}
            />
          )}
        </Banner>
      )}
      {options.maxCount > 0 && (
        <Row>
          <Button
            variant="tonal"
            icon={options.kind === 'photo' ? 'camera' : 'video'}
            label={cameraLabel}
            isLoading={busySource === 'camera'}
            disabled={busySource === 'library'}
            onPress={() => pickMedia('camera')}
            style={styles.button}
          />
          <Button
            variant="outlined"
            icon="image"
            label="Pick from library"
            isLoading={busySource === 'library'}
            disabled={busySource === 'camera'}
            onPress={() => pickMedia('library')}
            style={styles.button}
          />
        </Row>
      )}
      {!!hint && (
        <AppText variant="hint" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 200 } });
