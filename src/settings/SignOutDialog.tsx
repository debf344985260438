import { formatCount } from '@inkfield/core';
import { sendRequest } from '../api/client';
import ConfirmDialog from '../components/ConfirmDialog';
import { useAppServices } from '../platform/ServicesContext';
import { useUnsentCount } from '../queue/useUnsentCount';
import { useAppDispatch, useSession } from '../store/hooks';
import { endSession } from '../store/sessionSlice';

export default function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { serverUrl } = useAppServices();
  const dispatch = useAppDispatch();
  const token = useSession()?.token;
  const unsentCount = useUnsentCount();

  const signOut = (): void => {
    // Not awaited, so that signing out works offline. The token then expires on the server, unused.
    void sendRequest(
      { serverUrl, token },
      { url: '/auth/logout', method: 'POST' },
    );
    void dispatch(endSession({ isExpired: false }));
  };

  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        unsentCount > 0
          ? `This device has ${formatCount(unsentCount, 'unsent response')}. Your unsent work stays here until you sign in again.`
          : 'Your forms and responses stay in your account. You will need a connection to sign in again.'
      }
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
