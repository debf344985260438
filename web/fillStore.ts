import { createFillStore } from '../src/fill/fillStore';
import { queueServices } from '../src/platform/web/queueServices';

/** The server only reads this store, so its requests can share it. */
export const fillStore = createFillStore(queueServices);

export const serverState = fillStore.getState();
