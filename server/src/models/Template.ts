import type { TemplateKind, TemplateStatus } from '@inkfield/core';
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

export interface TemplateRow extends Model<
  InferAttributes<TemplateRow>,
  InferCreationAttributes<TemplateRow>
> {
  id: CreationOptional<string>;
  ownerId: string;
  kind: TemplateKind;
  title: string;
  description: string | null;
  status: CreationOptional<TemplateStatus>;
  shareSlug: string | null;
  sharedAt: Date | null;
  questionCount: number;
  version: number;
  notifyOnResponse: CreationOptional<boolean>;
  /** That of the request that created the template; null once it is edited. */
  idempotencyKey: string | null;
  updatedAt: Date;
  deletedAt: Date | null;
}

export function defineTemplate(sequelize: Sequelize): ModelStatic<TemplateRow> {
  return sequelize.define<TemplateRow>('templates', {
    id: createIdColumn(),
    ownerId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    description: DataTypes.TEXT,
    status: { type: DataTypes.TEXT, defaultValue: 'draft' },
    shareSlug: DataTypes.TEXT,
    sharedAt: DataTypes.DATE,
    questionCount: DataTypes.INTEGER,
    version: DataTypes.INTEGER,
    notifyOnResponse: { type: DataTypes.BOOLEAN, defaultValue: false },
    idempotencyKey: DataTypes.UUID,
    updatedAt: DataTypes.DATE,
    deletedAt: DataTypes.DATE,
  });
}
