import { InvalidMediaError, LIMITS, MEGABYTE } from '@inkfield/core';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { openSettings } from 'react-native-permissions';
import {
  CaptureError,
  type Capture,
  type CaptureKind,
  type PickedFile,
} from '../capture';
import { deleteFile } from './fileSystem';
import { convertUriToPath } from './mediaPaths';
import { requirePermission } from './mediaPermissions';
import { storeDrawing, storePhoto } from './storeImage';
import { storeVideo } from './storeVideo';

/** iOS's library picker reports before its sheet has closed, and until then no modal can open. */
const IOS_SHEET_DISMISSAL_MS = 500;

/** The picker scales off the JavaScript thread. A quality below 1 makes iOS convert HEIC, which Skia cannot read. */
const PICKER_OPTIONS = {
  maxWidth: LIMITS.photoLongSidePx,
  maxHeight: LIMITS.photoLongSidePx,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
} satisfies Partial<OptionsCommon>;

/** A typical upper rate of a phone camera's 1080p recording. */
const HIGH_QUALITY_BYTES_PER_SEC = 2.5 * MEGABYTE;

/**
 * Two minutes in high quality would exceed the size limit and be refused after the fact.
 * iOS has a medium quality. Android's only other one is meant for MMS, so it stops earlier.
 */
function getRecordingOptions(): Partial<CameraOptions> {
  return Platform.OS === 'ios'
    ? { videoQuality: 'medium', durationLimit: LIMITS.videoDurationSec }
    : {
        videoQuality: 'high',
        durationLimit: Math.floor(
          LIMITS.videoBytes / HIGH_QUALITY_BYTES_PER_SEC,
        ),
      };
}

/** `uri` names the picker's copy in the cache directory, also for Android's content URIs. */
type FileAsset = Asset & { uri: string };

function listAssets({
  errorCode,
  assets = [],
}: ImagePickerResponse): FileAsset[] {
  if (errorCode) {
    throw new CaptureError(
      errorCode === 'camera_unavailable'
        ? 'This device has no camera. You can pick from your library instead.'
        : 'This file could not be opened. It may be damaged, or not downloaded to this device.',
    );
  }
  return assets.filter((asset): asset is FileAsset => !!asset.uri);
}

async function pickAssets(options: ImageLibraryOptions): Promise<FileAsset[]> {
  await requirePermission('library');
  const assets = listAssets(
    await launchImageLibrary({ ...PICKER_OPTIONS, ...options }),
  );
  if (Platform.OS === 'ios' && assets.length > 0) {
    await new Promise(resolve => setTimeout(resolve, IOS_SHEET_DISMISSAL_MS));
  }
  return assets;
}

function createPickedFile(kind: CaptureKind, asset: FileAsset): PickedFile {
  const path = convertUriToPath(asset.uri);
  return {
    async storeMedia() {
      try {
        return await (kind === 'photo'
          ? storePhoto(path)
          : storeVideo(path, asset));
      } catch (error) {
        if (error instanceof InvalidMediaError) {
          await deleteFile(path);
        }
        throw error;
      }
    },
  };
}

export const capture: Capture = {
  async openCamera(kind) {
    await requirePermission('camera');
    if (kind === 'video') {
      await requirePermission('microphone');
    }
    const response = await launchCamera({
      ...PICKER_OPTIONS,
      ...getRecordingOptions(),
      mediaType: kind,
      presentationStyle: 'fullScreen',
    });
    return listAssets(response).map(asset => createPickedFile(kind, asset));
  },

  async openLibrary(kind, maxCount) {
    const assets = await pickAssets({
      mediaType: kind,
      selectionLimit: maxCount,
    });
    return assets.map(asset => createPickedFile(kind, asset));
  },

  async pickImage() {
    const [asset] = await pickAssets({ mediaType: 'photo' });
    if (!asset) {
      return null;
    }
    const { uri, type = 'image/jpeg', fileSize = 0 } = asset;
    return { part: { uri, name: 'image', type }, bytes: fileSize };
  },

  storeDrawing,
  openSettings: () => openSettings(),
};
