import { useState } from 'react';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';

interface RemoveButtonProps {
  /** Such as "photo 2". */
  mediaName: string;
  onRemove: () => void;
}

export default function RemoveButton({
  mediaName,
  onRemove,
}: RemoveButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        icon="delete"
        label="Remove"
        aria-label={`Remove ${mediaName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${mediaName}?`}
          message="This cannot be undone."
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
