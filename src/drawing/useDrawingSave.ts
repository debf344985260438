import { useLayoutEffect, useRef, useState } from 'react';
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
  // The question's values can change while the drawing is stored.
  const onSavedRef = useRef(onSaved);
  useLayoutEffect(() => {
    onSavedRef.current = onSaved;
  }, [onSaved]);
  return {
    ...state,
    saveDrawing(drawing) {
      setState({ isSaving: true });
      capture.storeDrawing(drawing).then(
        media => onSavedRef.current(media),
        error =>
          setState({
            isSaving: false,
            errorMessage: describeCaptureError(error),
          }),
      );
    },
  };
}
