import type { QuestionType, VisibilityCondition } from '@inkfield/core';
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

export interface QuestionRow extends Model<
  InferAttributes<QuestionRow>,
  InferCreationAttributes<QuestionRow>
> {
  id: CreationOptional<string>;
  templateId: string;
  order: number;
  type: QuestionType;
  label: string;
  required: boolean;
  options: string[] | null;
  ratingMax: number | null;
  helpText: string | null;
  allowOther: boolean | null;
  minValue: number | null;
  maxValue: number | null;
  maxPhotoCount: number | null;
  visibilityCondition: VisibilityCondition | null;
  /** Set when the question is not in the current version. */
  hiddenAt: Date | null;
}

export function defineQuestion(sequelize: Sequelize): ModelStatic<QuestionRow> {
  return sequelize.define<QuestionRow>('questions', {
    id: createIdColumn(),
    templateId: DataTypes.UUID,
    order: DataTypes.INTEGER,
    type: DataTypes.TEXT,
    label: DataTypes.TEXT,
    required: DataTypes.BOOLEAN,
    options: DataTypes.ARRAY(DataTypes.TEXT),
    ratingMax: DataTypes.INTEGER,
    helpText: DataTypes.TEXT,
    allowOther: DataTypes.BOOLEAN,
    minValue: DataTypes.DOUBLE,
    maxValue: DataTypes.DOUBLE,
    maxPhotoCount: DataTypes.INTEGER,
    visibilityCondition: DataTypes.JSONB,
    hiddenAt: DataTypes.DATE,
  });
}
