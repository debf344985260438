import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface AnswerRow extends Model<
  InferAttributes<AnswerRow>,
  InferCreationAttributes<AnswerRow>
> {
  id: string;
  responseId: string;
  order: number;
  questionId: string;
  textValue: string | null;
  numberValue: number | null;
  choiceValues: string[] | null;
  dateValue: string | null;
  mediaId: string | null;
  /** `choiceValues` and "Other" as bits; see analytics/choiceMasks.ts. */
  choiceMask: number | null;
  // Copies of the response's columns, so that analytics needs no join.
  submittedAt: Date;
  templateVersion: number;
}

export function defineAnswer(sequelize: Sequelize): ModelStatic<AnswerRow> {
  return sequelize.define<AnswerRow>('answers', {
    id: DataTypes.UUID,
    responseId: { type: DataTypes.UUID, primaryKey: true },
    order: { type: DataTypes.INTEGER, primaryKey: true },
    questionId: DataTypes.UUID,
    textValue: DataTypes.TEXT,
    numberValue: DataTypes.DOUBLE,
    choiceValues: DataTypes.ARRAY(DataTypes.TEXT),
    dateValue: DataTypes.DATEONLY,
    mediaId: DataTypes.UUID,
    choiceMask: DataTypes.INTEGER,
    submittedAt: DataTypes.DATE,
    templateVersion: DataTypes.INTEGER,
  });
}
