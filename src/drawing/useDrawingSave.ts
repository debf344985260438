import { useState } from 'react';
import { describeCaptureError } from '../media/captureMessages';
import type { LocalMedia } from '../platform/mediaFiles';
import { useFillServices } from '../platform/ServicesContext';
import type { Drawing } from './strokes';

interface DrawingSave {
  isSaving: boolean;
  errorMessage?: string;
  saveDrawing: (drawing: Drawing) => void;
}

/** After a failure the editor stays open with its strokes, so that the user can save again. */
export function useDrawingSave(
  onSaved: (media: LocalMedia) => void,
): DrawingSave {
  const { capture } = useFillServices();
  const [state, setState] = useState<Omit<DrawingSave, 'saveDrawing'>>({
    isSaving: false,
  });
  return {
    ...state,
    saveDrawing(drawing) {
      setState({ isSaving: true });
      capture.storeDrawing(drawing).then(onSaved, error =>
        setState({
          isSaving: false,
          errorMessage: describeCaptureError(error),
        }),
      );
    },
  };
}
