import { lazy, Suspense, useState } from 'react';
import Button from '../components/Button';
import { importWithRetry } from '../utils/importWithRetry';
import { useQueueDispatch } from './hooks';
import type { LocalResponse } from './localResponse';
import { deleteResponse } from './queueActions';

const ConfirmDialog = lazy(() =>
  importWithRetry(() => import('../components/ConfirmDialog')),
);

export default function DeleteResponseButton({
  response,
}: {
  response: LocalResponse;
}) {
  const dispatch = useQueueDispatch();
  const [dialogState, setDialogState] = useState<
    'closed' | 'open' | 'deleting' | 'locked'
  >('closed');
  const noun = response.status === 'draft' ? 'draft' : 'response';

  const confirmDeletion = async (): Promise<void> => {
    setDialogState('deleting');
    const isDeleted = await dispatch(deleteResponse(response.id));
    setDialogState(isDeleted ? 'closed' : 'locked');
  };

  return (
    <>
      <Button
        variant="destructiveText"
        label="Delete"
        onPress={() => setDialogState('open')}
      />
      {dialogState !== 'closed' && (
        <Suspense>
          <ConfirmDialog
            title={`Delete this ${noun}?`}
            message="Its answers have not been sent, and cannot be recovered."
            confirmLabel="Delete"
            isDestructive
            isLoading={dialogState === 'deleting'}
            errorMessage={
              dialogState === 'locked'
                ? `This ${noun} is being sent, or is open in another tab.`
                : undefined
            }
            onConfirm={() => void confirmDeletion()}
            onClose={() => setDialogState('closed')}
          />
        </Suspense>
      )}
    </>
  );
}
