import type { ReactNode } from 'react';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import Dialog from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
    </Dialog>
  );
}
