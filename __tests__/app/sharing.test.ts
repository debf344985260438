import { downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { sharing } from '../../src/platform/native/sharing';

test('an interrupted download that iOS could resume, and therefore never settles, rejects', async () => {
  downloadFile.mockImplementationOnce(({ resumable }) => ({
    jobId: 1,
    promise: new Promise(() => resumable?.({ jobId: 1 })),
  }));
  await expect(
    sharing.exportFile({
      url: 'https://example.com/media/1',
      fileName: 'video.mp4',
      mimeType: 'video/mp4',
    }),
  ).rejects.toThrow('interrupted');
  expect(Share.open).not.toHaveBeenCalled();
}, 5000);
