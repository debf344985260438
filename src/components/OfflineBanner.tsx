import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../platform/useIsOnline';
import Banner from './Banner';

export default function OfflineBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  return useIsOnline() ? null : (
    <Banner
      icon="offline"
      message="You are offline. Answers are kept on this device and sent when you reconnect."
      style={style}
    />
  );
}
