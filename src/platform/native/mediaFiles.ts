import type { MediaFiles } from '../mediaFiles';

export const mediaFiles = {} as MediaFiles;
