import type { Receipt } from '@inkfield/core';
import { useEffect, useEffectEvent } from 'react';
import { useGetAccountQuery } from '../api/account';
import { useSnackbar } from '../components/Snackbar';
import { useAppServices } from '../platform/ServicesContext';
import { useAppDispatch, useSession } from '../store/hooks';
import {
  deliverReceipt,
  listStoredReceipts,
  reportDeliveryError,
} from './receiptDelivery';

/** Stays below the server's limit of 60 receipts an hour. */
const RETRY_INTERVAL_MS = 120_000;

/** Sends each receipt that the device or its store still holds to the server. */
export function useReceiptDelivery(): void {
  const { billing, storage, connectivity } = useAppServices();
  const userId = useSession()?.userId;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { plan } = useGetAccountQuery(undefined, {
    skip: !userId,
    selectFromResult: ({ data }) => ({ plan: data?.plan }),
  });
  const getPlan = useEffectEvent(() => plan);

  useEffect(() => {
    if (!userId) {
      return;
    }
    // A refusal can come from a wrong server setting, so the receipt is tried again at the next launch.
    const refusedTokens = new Set<string>();

    const sendReceipt = async (receipt: Receipt): Promise<void> => {
      if (refusedTokens.has(receipt.purchaseToken)) {
        return;
      }
      const previousPlan = getPlan();
      const { data, error } = await dispatch(deliverReceipt(userId, receipt));
      if (error?.code === 'invalid_receipt') {
        refusedTokens.add(receipt.purchaseToken);
      } else if (previousPlan === 'free' && data?.plan === 'premium') {
        showSnackbar({ message: 'Your purchase is complete. Premium is on.' });
      }
    };
    const sendStoredReceipts = (): void => {
      listStoredReceipts(storage, userId)
        .then(receipts => Promise.all(receipts.map(sendReceipt)))
        .catch(reportDeliveryError);
    };

    sendStoredReceipts();
    const timer = setInterval(sendStoredReceipts, RETRY_INTERVAL_MS);
    const unsubscribeConnectivity = connectivity.subscribe(
      () => connectivity.isOnline() && sendStoredReceipts(),
    );
    const unsubscribeStore = billing.watchPurchases?.(
      receipt => void sendReceipt(receipt),
    );
    return () => {
      clearInterval(timer);
      unsubscribeConnectivity();
      unsubscribeStore?.();
    };
  }, [billing, connectivity, dispatch, showSnackbar, storage, userId]);
}
