import { queueServices } from '../src/platform/web/queueServices';
import { startQueue } from '../src/queue/startQueue';
import { observeStore } from '../src/utils/observeStore';
import { assertSecureContext } from './assertSecureContext';
import { fillStore } from './fillStore';
import { sendWithFetch } from './sendWithFetch';
import { registerServiceWorker } from './serviceWorker/register';

assertSecureContext();
// The worker's downloads start only once the form is usable.
observeStore(
  fillStore,
  state => Object.keys(state.editors).length > 0,
  registerServiceWorker,
);
startQueue(fillStore, queueServices, sendWithFetch);
