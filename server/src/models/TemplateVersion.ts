import type { Question, TemplateKind } from '@inkfield/core';
import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface TemplateVersionRow extends Model<
  InferAttributes<TemplateVersionRow>,
  InferCreationAttributes<TemplateVersionRow>
> {
  templateId: string;
  version: number;
  kind: TemplateKind;
  title: string;
  description: string | null;
  questions: Question[];
  createdAt: Date;
}

export function defineTemplateVersion(
  sequelize: Sequelize,
): ModelStatic<TemplateVersionRow> {
  return sequelize.define<TemplateVersionRow>('template_versions', {
    templateId: { type: DataTypes.UUID, primaryKey: true },
    version: { type: DataTypes.INTEGER, primaryKey: true },
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    description: DataTypes.TEXT,
    questions: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
  });
}
