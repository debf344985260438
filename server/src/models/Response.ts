import type { ResponseStatus } from '@inkfield/core';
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

export interface ResponseRow extends Model<
  InferAttributes<ResponseRow>,
  InferCreationAttributes<ResponseRow>
> {
  id: CreationOptional<string>;
  templateId: string;
  templateVersion: number;
  tokenHash: string;
  /** False for a response that the owner created with `templateId`. */
  isViaLink: boolean;
  respondentUserId: string | null;
  respondentName: string | null;
  status: ResponseStatus;
  startedAt: Date;
  submittedAt: Date | null;
  clientSubmittedAt: Date | null;
  /** Distinguishes a repeated submit from a conflicting one. */
  answersHash: string | null;
  /** The respondent's name and text answers, folded by `foldSearchText`. */
  searchText: string | null;
  /** Indexes, in the response's version, of the questions that a condition hid. */
  hiddenQuestionIndexes: number[] | null;
  secureToken: string | null;
  secureLinkRevoked: boolean;
  /** The zone in which the record page shows times; it runs no script to find the viewer's. */
  secureLinkTimeZone: string | null;
  /** Set at submit if the template has `notifyOnResponse`. */
  isNotificationPending: boolean;
}

export function defineResponse(sequelize: Sequelize): ModelStatic<ResponseRow> {
  return sequelize.define<ResponseRow>('responses', {
    id: createIdColumn(),
    templateId: DataTypes.UUID,
    templateVersion: DataTypes.INTEGER,
    tokenHash: DataTypes.TEXT,
    isViaLink: DataTypes.BOOLEAN,
    respondentUserId: DataTypes.UUID,
    respondentName: DataTypes.TEXT,
    status: DataTypes.TEXT,
    startedAt: DataTypes.DATE,
    submittedAt: DataTypes.DATE,
    clientSubmittedAt: DataTypes.DATE,
    answersHash: DataTypes.TEXT,
    searchText: DataTypes.TEXT,
    hiddenQuestionIndexes: DataTypes.ARRAY(DataTypes.INTEGER),
    secureToken: DataTypes.TEXT,
    secureLinkRevoked: DataTypes.BOOLEAN,
    secureLinkTimeZone: DataTypes.TEXT,
    isNotificationPending: DataTypes.BOOLEAN,
  });
}
