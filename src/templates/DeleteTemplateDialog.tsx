import { LIMITS, type Template } from '@inkfield/core';
import { useDeleteTemplateMutation } from '../api/templates';
import ConfirmDialog from '../components/ConfirmDialog';
import { useSnackbar } from '../components/Snackbar';
import { useGoBack } from '../navigation/useGoBack';

interface DeleteTemplateDialogProps {
  template: Template;
  onClose: () => void;
}

/** Confirms the deletion of `template`, then leaves its screen. */
export default function DeleteTemplateDialog({
  template: { id, kind },
  onClose,
}: DeleteTemplateDialogProps) {
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const [deleteTemplate, { isLoading, error }] = useDeleteTemplateMutation();
  const confirmDeletion = async (): Promise<void> => {
    if (!(await deleteTemplate(id)).error) {
      showSnackbar({ message: `The ${kind} has been deleted.` });
      goBack();
    }
  };
  return (
    <ConfirmDialog
      title={`Delete this ${kind}?`}
      message={`Its links stop working now. You can restore it from Settings for ${LIMITS.deletedTemplateRetentionDays} days; after that it is removed with its responses.`}
      confirmLabel="Delete"
      isDestructive
      isLoading={isLoading}
      errorMessage={error?.message}
      onConfirm={() => void confirmDeletion()}
      onClose={onClose}
    />
  );
}
