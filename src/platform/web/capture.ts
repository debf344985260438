import { LOAD_FAILURE_MESSAGE } from '../../media/captureMessages';
import {
  CaptureError,
  type Capture,
  type CaptureKind,
  type PickedFile,
} from '../capture';

// Windows and Linux do not count these extensions as images or videos.
const ACCEPTED_TYPES = { photo: 'image/*,.heic,.heif', video: 'video/*,.mov' };

function throwLoadFailure(): never {
  throw new CaptureError(LOAD_FAILURE_MESSAGE);
}

// These load on demand to keep the fill page small.
const loadImageTools = () => import('./storeImage').catch(throwLoadFailure);
const loadVideoTools = () => import('./storeVideo').catch(throwLoadFailure);
const loadCamera = () =>
  import('./camera/openCameraDialog').catch(throwLoadFailure);

/** Must run during the user's press. */
function pickFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  // Safari on iOS fires no event at a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

function createPickedFile(kind: CaptureKind, file: Blob): PickedFile {
  return {
    storeMedia: async () =>
      kind === 'photo'
        ? (await loadImageTools()).storePhoto(file)
        : (await loadVideoTools()).storeVideo(file),
  };
}

export const capture: Capture = {
  async openCamera(kind) {
    // The camera opens only once its result can be stored.
    const [{ openCameraDialog }] = await Promise.all([
      loadCamera(),
      kind === 'photo' ? loadImageTools() : loadVideoTools(),
    ]);
    const file = await openCameraDialog(kind);
    return file ? [createPickedFile(kind, file)] : [];
  },

  async openLibrary(kind, maxCount) {
    const files = await pickFiles(ACCEPTED_TYPES[kind], maxCount > 1);
    return files.map(file => createPickedFile(kind, file));
  },

  async pickImage() {
    const [file] = await pickFiles('image/png,image/jpeg,image/webp', false);
    return file ? { part: file, bytes: file.size } : null;
  },

  storeDrawing: async drawing => (await loadImageTools()).storeDrawing(drawing),
};
