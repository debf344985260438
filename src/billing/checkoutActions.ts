/** Each is the element ID of a checkout button, and the message that it posts from the WebView. */
export const CHECKOUT_ACTIONS = ['purchase', 'restore'] as const;
export type CheckoutAction = (typeof CHECKOUT_ACTIONS)[number];
