import type { CheckoutPageProps } from '@inkfield/core';
import axios from 'axios';
import { useState } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import { useAppServices } from '../platform/ServicesContext';
import { defineStyles } from '../theme';
import { CHECKOUT_ACTIONS, type CheckoutAction } from './checkoutActions';

export interface CheckoutViewProps extends CheckoutPageProps {
  onAction: (action: CheckoutAction) => void;
}

/** Shows the server's checkout page, and reports the presses of its buttons. */
export default function CheckoutView({
  onAction,
  ...params
}: CheckoutViewProps) {
  const styles = useStyles();
  const { serverUrl } = useAppServices();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = (): void => setHasFailed(true);

  // Android reports a message's origin, and iOS its page's URL. `originWhitelist` matches only prefixes.
  const isOwnUrl = (url: string): boolean =>
    `${url}/`.startsWith(`${serverUrl}/`);

  const receiveMessage = ({ nativeEvent }: WebViewMessageEvent): void => {
    const action = CHECKOUT_ACTIONS.find(name => name === nativeEvent.data);
    if (action && isOwnUrl(nativeEvent.url)) {
      onAction(action);
    }
  };

  if (hasFailed) {
    return (
      <EmptyState
        icon="error"
        title="Checkout could not be loaded"
        message="Check your connection."
      >
        <Button
          variant="tonal"
          icon="retry"
          label="Retry"
          onPress={() => setHasFailed(false)}
        />
      </EmptyState>
    );
  }
  return (
    <WebView
      accessibilityLabel="Checkout"
      source={{
        uri: axios.getUri({ url: `${serverUrl}/billing/checkout`, params }),
      }}
      onShouldStartLoadWithRequest={({ url }) => isOwnUrl(url)}
      onMessage={receiveMessage}
      onError={reportFailure}
      onHttpError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      startInLoadingState
      renderLoading={() => (
        <View style={[styles.page, styles.overlay]}>
          <LoadingState />
        </View>
      )}
      style={styles.page}
    />
  );
}

const useStyles = defineStyles(palette => ({
  page: { backgroundColor: palette.background },
  overlay: { position: 'absolute', inset: 0 },
}));
