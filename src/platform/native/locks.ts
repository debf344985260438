import type { Locks } from '../locks';

export const locks: Locks = {};
