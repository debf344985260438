import { formatCount, type User } from '@inkfield/core';
import { useDeleteAccountMutation } from '../api/account';
import ManageSubscriptionButton from '../billing/ManageSubscriptionButton';
import { STORES } from '../billing/stores';
import Banner from '../components/Banner';
import ConfirmDialog from '../components/ConfirmDialog';
import { useSnackbar } from '../components/Snackbar';
import { useAppServices } from '../platform/ServicesContext';
import { deleteAccountResponses } from '../queue/queueActions';
import { useUnsentCount } from '../queue/useUnsentCount';
import { useAppDispatch } from '../store/hooks';
import { endSession } from '../store/sessionSlice';

interface DeleteAccountDialogProps {
  user: User;
  onClose: () => void;
}

export default function DeleteAccountDialog({
  user: { id: userId, email, renewingStoreName },
  onClose,
}: DeleteAccountDialogProps) {
  const { storage } = useAppServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const unsentCount = useUnsentCount();
  const [deleteAccount, deletion] = useDeleteAccountMutation();

  const confirmDeletion = async (): Promise<void> => {
    if ((await deleteAccount()).error) {
      return;
    }
    try {
      await dispatch(deleteAccountResponses(userId));
    } finally {
      await dispatch(endSession({ isExpired: false }));
    }
    // Every storage key that belongs to an account contains its ID.
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.includes(userId)));
    showSnackbar({ message: 'Your account has been deleted.' });
  };

  return (
    <ConfirmDialog
      title="Delete your account?"
      message={`This removes ${email} with all its forms, surveys, responses, photos and videos, and cannot be undone. Responses that you gave to other people’s forms stay with them.`}
      confirmLabel="Delete account"
      isDestructive
      isLoading={deletion.isLoading || deletion.isSuccess}
      errorMessage={deletion.error?.message}
      onConfirm={() => void confirmDeletion()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="error"
          icon="upload"
          message={`This device has ${formatCount(unsentCount, 'unsent response')}. Your unsent work will be lost.`}
        />
      )}
      {renewingStoreName && (
        <>
          <Banner
            tone="error"
            icon="premium"
            message={`Your ${STORES[renewingStoreName].label} subscription does not end with your account. Cancel it first, or you will still be charged.`}
          />
          <ManageSubscriptionButton storeName={renewingStoreName} />
        </>
      )}
    </ConfirmDialog>
  );
}
