import { CHECKOUT_ACTIONS } from '../../src/billing/checkoutActions';

declare global {
  interface Window {
    /** Defined by react-native-webview. */
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

for (const action of CHECKOUT_ACTIONS) {
  document.getElementById(action)?.addEventListener('click', () => {
    if (window.ReactNativeWebView) {
      window.ReactNativeWebView.postMessage(action);
    } else {
      window.location.assign('/app/upgrade');
    }
  });
}
