import type { Capture } from '../capture';

export const capture: Capture = {};
