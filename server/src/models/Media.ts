import type { MediaKind, UploadState } from '@inkfield/core';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import { createIdColumn } from './columns';

export interface MediaRow extends Model<
  InferAttributes<MediaRow>,
  InferCreationAttributes<MediaRow>
> {
  id: CreationOptional<string>;
  /** The account whose quota the item counts against. */
  ownerId: string;
  ownerResponseId: string;
  questionId: string;
  kind: MediaKind;
  publicId: string;
  uploadState: UploadState;
  /** The size of the file as the client sends it. */
  totalBytes: number;
  receivedBytes: number;
  /** The stored chunks in file order; empty once the item is uploaded. */
  chunkKeys: string[];
  /** The stored size: of the processed file, or of the chunks until then. */
  bytes: number;
  mimeType: string;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  fileKey: string | null;
  thumbnailKey: string | null;
  thumbnailBytes: number | null;
  updatedAt: Date;
}

export function defineMedia(sequelize: Sequelize): ModelStatic<MediaRow> {
  return sequelize.define<MediaRow>('media', {
    id: createIdColumn(),
    ownerId: DataTypes.UUID,
    ownerResponseId: DataTypes.UUID,
    questionId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    publicId: DataTypes.TEXT,
    uploadState: DataTypes.TEXT,
    totalBytes: DataTypes.INTEGER,
    receivedBytes: DataTypes.INTEGER,
    chunkKeys: DataTypes.ARRAY(DataTypes.TEXT),
    bytes: DataTypes.INTEGER,
    mimeType: DataTypes.TEXT,
    width: DataTypes.INTEGER,
    height: DataTypes.INTEGER,
    durationSec: DataTypes.DOUBLE,
    fileKey: DataTypes.TEXT,
    thumbnailKey: DataTypes.TEXT,
    thumbnailBytes: DataTypes.INTEGER,
    updatedAt: DataTypes.DATE,
  });
}
