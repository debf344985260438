import type { Receipt } from '@inkfield/core';
import type { AxiosResponse } from 'axios';
import { verifySubscriptionsJob } from '../../server/src/jobs/billingJobs';
import { type TestOwner } from '../apiClient';
import { startFakeServer, type FakeServer } from '../fakeServer';
import { startMockStores, type MockStores } from './mockStores';

interface BillingServer extends FakeServer {
  stores: MockStores;
  /** Returns the server's time plus `offsetMs`. */
  getTime(offsetMs: number): Date;
  /** Moves the clock to `time` plus `offsetMs`, and runs the verification job. */
  verifyAt(time: Date, offsetMs?: number): Promise<void>;
}

/** Starts a server with the production receipt verifier, and the mock stores that it calls. */
export async function startBillingServer(): Promise<BillingServer> {
  const stores = await startMockStores();
  const server = await startFakeServer({
    settings: { RATE_LIMIT_MULTIPLIER: '10' },
    dependencies: { receiptVerifier: stores.createVerifier() },
  });
  const getTime = (offsetMs: number): Date =>
    new Date(server.context.clock.now().getTime() + offsetMs);
  // A scheduled run could otherwise read a store between two steps of a test.
  await server.context.jobQueue.stop();
  return {
    ...server,
    stores,
    getTime,
    verifyAt(time, offsetMs = 0) {
      server.advanceClock(time.getTime() + offsetMs - getTime(0).getTime());
      return verifySubscriptionsJob.run(server.context, {});
    },
    async stop() {
      await server.stop();
      await stores.stop();
    },
  };
}

export function postReceipt(
  { client }: TestOwner,
  receipt: Receipt,
): Promise<AxiosResponse> {
  return client.post('/billing/receipts', receipt);
}
