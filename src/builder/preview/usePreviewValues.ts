import type { ValuesByQuestionId } from '@inkfield/core';
import { useCallback, useEffect, useState } from 'react';
import { useAppServices } from '../../platform/ServicesContext';
import type { DraftValue } from '../../questions/types';
import { deletePreviewMedia, registerPreviewMedia } from './previewMedia';

export type SetValues = (questionId: string, values: DraftValue[]) => void;

/** Holds the answers tried in a preview. Their files are deleted when it closes. */
export function usePreviewValues(): [
  ValuesByQuestionId<DraftValue>,
  SetValues,
] {
  const services = useAppServices();
  const [valuesById, setValuesById] = useState<ValuesByQuestionId<DraftValue>>(
    {},
  );
  useEffect(() => () => deletePreviewMedia(services), [services]);
  const setValues = useCallback<SetValues>(
    (questionId, values) => {
      registerPreviewMedia(services, values);
      setValuesById(previous => ({ ...previous, [questionId]: values }));
    },
    [services],
  );
  return [valuesById, setValues];
}
