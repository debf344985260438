import { getEffectivePlan, PREMIUM_MESSAGES } from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { UserRow } from '../models/User';

export function hasBranding({ clock }: AppContext, owner: UserRow): boolean {
  return getEffectivePlan(owner, clock.now()) === 'premium';
}

export function assertHasBranding(context: AppContext, owner: UserRow): void {
  if (!hasBranding(context, owner)) {
    throw new ApiError('premium_required', PREMIUM_MESSAGES.logo);
  }
}
