import type { RemoteFile } from '@inkfield/core';
import Button from '../components/Button';

/** A plain link, which works on the record page without script. */
export default function DownloadButton({ file }: { file: RemoteFile }) {
  return (
    <Button
      role="link"
      variant="text"
      icon="download"
      label="Download"
      href={file.url}
      hrefAttrs={{ download: file.fileName }}
    />
  );
}
