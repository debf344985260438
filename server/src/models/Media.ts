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
  ownerResponseId: string;
  questionId: string;
  kind: MediaKind;
  publicId: string;
  uploadState: UploadState;
  receivedBytes: number;
  bytes: number;
  mimeType: string;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  fileKey: string | null;
  thumbnailKey: string | null;
  updatedAt: Date;
}

export function defineMedia(sequelize: Sequelize): ModelStatic<MediaRow> {
  return sequelize.define<MediaRow>('media', {
    id: createIdColumn(),
    ownerResponseId: DataTypes.UUID,
    questionId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    publicId: DataTypes.TEXT,
    uploadState: DataTypes.TEXT,
    receivedBytes: DataTypes.INTEGER,
    bytes: DataTypes.INTEGER,
    mimeType: DataTypes.TEXT,
    width: DataTypes.INTEGER,
    height: DataTypes.INTEGER,
    durationSec: DataTypes.DOUBLE,
    fileKey: DataTypes.TEXT,
    thumbnailKey: DataTypes.TEXT,
    updatedAt: DataTypes.DATE,
  });
}
