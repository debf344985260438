import { useState } from 'react';
import { useCreateDownloadLinkMutation } from '../api/responses';
import { useAppServices } from '../platform/ServicesContext';

const OFFLINE_ERROR = {
  message: 'Exporting needs a connection. Reconnect and try again.',
};
const DOWNLOAD_ERROR = {
  message: 'The file could not be downloaded. Try again in a moment.',
};

interface FileExport {
  /** Posts `options` to `linkUrl`, and exports the file that it links to. Resolves to whether that succeeded. */
  exportFile: (linkUrl: string, options?: object) => Promise<boolean>;
  isExporting: boolean;
  error?: { message?: string };
}

export function useFileExport(): FileExport {
  const { sharing } = useAppServices();
  const [createDownloadLink] = useCreateDownloadLinkMutation();
  const [state, setState] = useState<Omit<FileExport, 'exportFile'>>({
    isExporting: false,
  });

  const attemptExport = async (
    url: string,
    options?: object,
  ): Promise<FileExport['error']> => {
    const { data: file, error } = await createDownloadLink({ url, options });
    if (error) {
      return error.code === 'network_error' ? OFFLINE_ERROR : error;
    }
    return sharing.exportFile(file).then(
      () => undefined,
      () => DOWNLOAD_ERROR,
    );
  };

  return {
    ...state,
    async exportFile(linkUrl, options) {
      setState({ isExporting: true });
      const error = await attemptExport(linkUrl, options);
      setState({ isExporting: false, error });
      return !error;
    },
  };
}
