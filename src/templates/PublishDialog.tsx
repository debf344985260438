import type { TemplateKind } from '@inkfield/core';
import ConfirmDialog from '../components/ConfirmDialog';

interface PublishDialogProps {
  kind: TemplateKind;
  onConfirm: () => void;
  onClose: () => void;
}

/** Precedes the first publish on the free plan. */
export default function PublishDialog({
  kind,
  onConfirm,
  onClose,
}: PublishDialogProps) {
  return (
    <ConfirmDialog
      title={`Publish this ${kind}?`}
      message={`On the free plan, editing locks once a ${kind} is published. You can still duplicate it and change the copy.`}
      confirmLabel="Publish"
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    />
  );
}
