import { useRef, useState } from 'react';
import type { Billing, PurchaseResult } from '../platform/billing';
import { useAppServices } from '../platform/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import type { CheckoutAction } from './checkoutActions';
import { deliverReceipt, type DeliveryResult } from './receiptDelivery';

interface CheckoutNotice {
  tone: 'info' | 'error';
  message: string;
}

const NOTICES = {
  cancelled: {
    tone: 'info',
    message: 'The purchase was cancelled. You have not been charged.',
  },
  pending: {
    tone: 'info',
    message:
      'Your purchase is waiting for approval or payment. Premium starts once the store confirms it.',
  },
  failed: {
    tone: 'error',
    message:
      'The store could not complete this. Check your connection and payment method, then try again.',
  },
  notFound: {
    tone: 'info',
    message:
      'No subscription was found. Check that this phone is signed in to the store account that bought it.',
  },
  ended: {
    tone: 'info',
    message: 'This subscription has ended. Subscribe again to use Premium.',
  },
  undelivered: {
    tone: 'info',
    message:
      'Your purchase is saved on this device. Premium starts as soon as we can confirm it; you will not be charged again.',
  },
} satisfies Record<string, CheckoutNotice>;

const SUCCESS_MESSAGES: Record<CheckoutAction, string> = {
  purchase: 'Welcome to Premium.',
  restore: 'Premium has been restored.',
};

async function requestReceipt(
  billing: Billing,
  action: CheckoutAction,
  userId: string,
): Promise<PurchaseResult | { status: 'notFound' | 'failed' }> {
  try {
    if (action === 'purchase') {
      return await billing.purchase(userId);
    }
    const receipt = await billing.restore();
    return receipt ? { status: 'purchased', receipt } : { status: 'notFound' };
  } catch (error) {
    console.warn(`Store request failed: action=${action}`, error);
    return { status: 'failed' };
  }
}

/** Returns null if the receipt made the plan premium. */
function describeDelivery({
  data,
  error,
}: DeliveryResult): CheckoutNotice | null {
  if (data) {
    return data.plan === 'premium' ? null : NOTICES.ended;
  }
  return error?.code === 'invalid_receipt' || error?.code === 'receipt_in_use'
    ? {
        tone: 'error',
        message: `${error.message} If you need help, contact support from Settings.`,
      }
    : NOTICES.undelivered;
}

interface Checkout {
  runAction: (action: CheckoutAction) => Promise<void>;
  isBusy: boolean;
  /** Why the last action did not end in Premium. */
  notice: CheckoutNotice | null;
}

export function useCheckout(
  userId: string,
  onSuccess: (message: string) => void,
): Checkout {
  const { billing } = useAppServices();
  const dispatch = useAppDispatch();
  // A double tap can arrive before `isBusy` has rendered.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  const runAction = async (action: CheckoutAction): Promise<void> => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setNotice(null);
    const result = await requestReceipt(billing, action, userId);
    const nextNotice =
      result.status === 'purchased'
        ? describeDelivery(
            await dispatch(deliverReceipt(userId, result.receipt)),
          )
        : NOTICES[result.status];
    isRunningRef.current = false;
    setIsBusy(false);
    setNotice(nextNotice);
    if (!nextNotice) {
      onSuccess(SUCCESS_MESSAGES[action]);
    }
  };

  return { runAction, isBusy, notice };
}
