import { InvalidMediaError } from '@inkfield/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { CaptureKind, PickedFile } from '../platform/capture';
import type { LocalMedia } from '../platform/mediaFiles';
import { useFillServices } from '../platform/ServicesContext';
import { trackPendingMedia } from './pendingMedia';

type MediaSource = 'camera' | 'library';

export interface MediaPickerOptions {
  kind: CaptureKind;
  maxCount: number;
  /** Called for each file as soon as it is in app storage. */
  onStored: (media: LocalMedia, pickedCount: number) => void;
}

interface PickFailure {
  error: unknown;
  /** Stores the same files again, so that a full disk does not cost a recording. */
  retryStoring?: () => void;
}

interface MediaPicker {
  busySource?: MediaSource;
  failure?: PickFailure;
  pickMedia: (source: MediaSource) => void;
}

export function useMediaPicker({
  kind,
  maxCount,
  onStored,
}: MediaPickerOptions): MediaPicker {
  const { capture } = useFillServices();
  const [busySource, setBusySource] = useState<MediaSource>();
  const [failure, setFailure] = useState<PickFailure>();

  /** One bad file does not stop the others. */
  async function storeFiles(
    source: MediaSource,
    files: PickedFile[],
  ): Promise<PickFailure | undefined> {
    const retryableFiles: PickedFile[] = [];
    let lastError: unknown =
      files.length > maxCount &&
      new InvalidMediaError(
        `There was room for only ${maxCount} of the ${files.length} photos you picked.`,
      );
    for (const file of files.slice(0, maxCount)) {
      try {
        onStored(await file.storeMedia(), files.length);
      } catch (error) {
        lastError = error;
        if (!(error instanceof InvalidMediaError)) {
          retryableFiles.push(file);
        }
      }
    }
    const retryStoring = () =>
      void addFiles(source, Promise.resolve(retryableFiles));
    return lastError
      ? {
          error: lastError,
          retryStoring: retryableFiles.length > 0 ? retryStoring : undefined,
        }
      : undefined;
  }

  async function addFiles(
    source: MediaSource,
    picking: Promise<PickedFile[]>,
  ): Promise<void> {
    setFailure(undefined);
    // A phone's picker closes before it has exported its files, so that wait counts as busy.
    // In a browser it must not: older ones never report that the picker was dismissed.
    if (Platform.OS === 'web') {
      await Promise.allSettled([picking]);
    }
    setBusySource(source);
    await trackPendingMedia(
      picking
        .then(
          files => storeFiles(source, files),
          (error: unknown) => ({ error }),
        )
        .then(result => {
          setFailure(result);
          setBusySource(undefined);
          return !result;
        }),
    );
  }

  return {
    busySource,
    failure,
    pickMedia: source =>
      void addFiles(
        source,
        source === 'camera'
          ? capture.openCamera(kind)
          : capture.openLibrary(kind, maxCount),
      ),
  };
}
