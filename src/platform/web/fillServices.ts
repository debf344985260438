import type { FillServices } from '../types';
import { capture } from './capture';
import { queueServices } from './queueServices';

/** Importing this module touches no browser API, so the server renders with it too. */
export const fillServices: FillServices = { ...queueServices, capture };
