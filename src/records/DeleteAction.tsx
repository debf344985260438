import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeleteResponseMutation } from '../api/responses';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import { useSnackbar } from '../components/Snackbar';
import { SPACING } from '../theme';

interface DeleteActionProps {
  responseId: string;
  onDeleted: () => void;
}

export default function DeleteAction({
  responseId,
  onDeleted,
}: DeleteActionProps) {
  const showSnackbar = useSnackbar();
  const [deleteResponse, { isLoading, error }] = useDeleteResponseMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmDeletion = async (): Promise<void> => {
    if (!(await deleteResponse(responseId)).error) {
      showSnackbar({ message: 'The response has been deleted.' });
      onDeleted();
    }
  };

  return (
    <>
      <Button
        variant="destructiveText"
        icon="delete"
        label="Delete response"
        onPress={() => setIsDialogOpen(true)}
        style={styles.deleteButton}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this response?"
          message="Its answers, photos, videos and signatures are removed for good, and its secure link stops working."
          confirmLabel="Delete"
          isDestructive
          isLoading={isLoading}
          errorMessage={error?.message}
          onConfirm={() => void confirmDeletion()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'center', marginTop: SPACING.md },
});
