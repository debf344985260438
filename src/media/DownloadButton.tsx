import type { RemoteFile } from '@inkfield/core';
import { useState } from 'react';
import Button from '../components/Button';
import FieldError from '../components/FieldError';
import { useAppServices } from '../platform/ServicesContext';

export default function DownloadButton({ file }: { file: RemoteFile }) {
  const { sharing } = useAppServices();
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  function downloadFile(): void {
    setStatus('loading');
    sharing.exportFile(file).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <Button
        variant="text"
        icon="download"
        label="Download"
        isLoading={status === 'loading'}
        onPress={downloadFile}
      />
      <FieldError
        message={
          status === 'failed'
            ? 'The download failed. Check your connection and try again.'
            : null
        }
      />
    </>
  );
}
