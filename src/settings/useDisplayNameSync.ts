import type { User } from '@inkfield/core';
import { useEffect, useEffectEvent } from 'react';
import { useGetAccountQuery } from '../api/account';
import { useAppDispatch, useSession } from '../store/hooks';
import { startSession } from '../store/sessionSlice';

/** Copies a changed name, from this device or another, to the stored session that fill pages read. */
export function useDisplayNameSync(): void {
  const dispatch = useAppDispatch();
  const session = useSession();
  const { user } = useGetAccountQuery(undefined, {
    skip: !session,
    selectFromResult: ({ data }) => ({ user: data }),
  });
  const storeName = useEffectEvent((account: User) => {
    if (
      account.id === session?.userId &&
      account.displayName !== session.displayName
    ) {
      void dispatch(startSession({ token: session.token, user: account }));
    }
  });
  useEffect(() => user && storeName(user), [user]);
}
