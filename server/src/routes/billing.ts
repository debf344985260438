import { PREMIUM_FEATURES, STORE_NAMES } from '@inkfield/core';
import { receiptSchema, stringField } from '@inkfield/core/schemas';
import type { Router } from 'express';
import { object } from 'yup';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import { sendPage } from '../middleware/pages';
import { parseInput } from '../middleware/validation';
import { serializeUser } from '../serializers/user';
import { redeemReceipt } from '../services/subscriptions';

const checkoutQuerySchema = object({
  feature: stringField.oneOf(PREMIUM_FEATURES),
  priceText: stringField.max(40),
});

export function addBillingRoutes(router: Router, context: AppContext): void {
  router.get('/billing/checkout', (request, response) =>
    sendPage(context, response, {
      name: 'checkout',
      props: parseInput(checkoutQuerySchema, request.query),
    }),
  );

  router.get('/billing/stores', (_request, response) => {
    response.json({
      storeNames: STORE_NAMES.filter(name => context.receiptVerifier[name]),
    });
  });

  router.post('/billing/receipts', async (request, response) => {
    const user = await requireUser(context, request);
    const receipt = parseInput(receiptSchema, request.body);
    response.json(
      serializeUser(context, await redeemReceipt(context, user, receipt)),
    );
  });
}
