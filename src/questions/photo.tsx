import { useLayoutEffect, useRef, useState } from 'react';
import { createLazyComponent } from '../media/createLazyComponent';
import ImageAnswer from '../media/ImageAnswer';
import MediaGroup from '../media/MediaGroup';
import MediaPicker from '../media/MediaPicker';
import { createMediaValue } from '../media/mediaValue';
import type { LocalMedia } from '../platform/mediaFiles';
import type { QuestionInputProps, QuestionView } from './types';

const PhotoAttachments = createLazyComponent(
  () => import('../media/PhotoAttachments'),
);

function PhotoInput({
  question,
  values,
  onChange,
  accessibility,
}: QuestionInputProps) {
  const [editedMediaId, setEditedMediaId] = useState<string>();
  // Photos arrive one by one, and a caption may be typed between two of them.
  const valuesRef = useRef(values);
  useLayoutEffect(() => {
    valuesRef.current = values;
  }, [values]);
  const { maxPhotoCount = 1 } = question;
  const isSingle = maxPhotoCount === 1;

  // The photo is an answer before the editor opens, so it outlives a kill of the app.
  function addPhoto(media: LocalMedia, pickedCount: number): void {
    const value = createMediaValue(media);
    const nextValues = isSingle
      ? [{ ...valuesRef.current[0], ...value }]
      : [...valuesRef.current, value];
    valuesRef.current = nextValues;
    onChange(nextValues);
    if (pickedCount === 1) {
      setEditedMediaId(media.id);
    }
  }

  return (
    <MediaGroup {...accessibility}>
      {values.length > 0 && (
        <PhotoAttachments
          values={values}
          onChange={onChange}
          editedMediaId={editedMediaId}
          onEdit={setEditedMediaId}
        />
      )}
      <MediaPicker
        kind="photo"
        cameraLabel={
          isSingle && values.length > 0 ? 'Retake photo' : 'Take photo'
        }
        hint={
          isSingle ? undefined : `${values.length} of ${maxPhotoCount} photos`
        }
        maxCount={isSingle ? 1 : maxPhotoCount - values.length}
        onStored={addPhoto}
      />
    </MediaGroup>
  );
}

export const photoView: QuestionView = {
  title: 'Photo',
  icon: 'camera',
  Input: PhotoInput,
  AnswerView: ImageAnswer,
};
