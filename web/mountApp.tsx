import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Billing } from '../src/platform/billing';
import { fillServices } from '../src/platform/web/fillServices';
import { sharing } from '../src/platform/web/sharing';
import { assertSecureContext } from './assertSecureContext';
import { getRootElement } from './pageElements';
import { registerServiceWorker } from './serviceWorker/register';

export function mountApp(billing: Billing): void {
  assertSecureContext();
  createRoot(getRootElement()).render(
    <App services={{ ...fillServices, sharing, billing }} />,
  );
  addEventListener('load', registerServiceWorker);
}
