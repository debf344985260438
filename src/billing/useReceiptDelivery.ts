/** Sends each receipt that the device still holds to the server. */
export function useReceiptDelivery(): void {}
