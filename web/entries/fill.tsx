import type { FillPageProps } from '@inkfield/core';
import { hydrateRoot } from 'react-dom/client';
import { fillServices } from '../../src/platform/web/fillServices';
import { startQueue } from '../../src/queue/startQueue';
import { observeStore } from '../../src/utils/observeStore';
import { assertSecureContext } from '../assertSecureContext';
import { getRootElement, readPageProps } from '../pageElements';
import FillPage, { fillStore } from '../pages/FillPage';
import { sendWithFetch } from '../sendWithFetch';
import { registerServiceWorker } from '../serviceWorker/register';

assertSecureContext();
// The worker's downloads start only once the form is usable.
observeStore(
  fillStore,
  state => Object.keys(state.editors).length > 0,
  registerServiceWorker,
);
startQueue(fillStore, fillServices, sendWithFetch);
hydrateRoot(getRootElement(), <FillPage {...readPageProps<FillPageProps>()} />);
