import type { Plan } from '@inkfield/core';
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

export interface UserRow extends Model<
  InferAttributes<UserRow>,
  InferCreationAttributes<UserRow>
> {
  id: CreationOptional<string>;
  email: string;
  displayName: string;
  passwordHash: string | null;
  emailVerifiedAt: Date | null;
  plan: CreationOptional<Plan>;
  planRenewsAt: Date | null;
  /** Changes with each upload, so the logo's URL is immutable. */
  logoId: string | null;
  createdAt: Date;
}

export function defineUser(sequelize: Sequelize): ModelStatic<UserRow> {
  return sequelize.define<UserRow>('users', {
    id: createIdColumn(),
    email: DataTypes.TEXT,
    displayName: DataTypes.TEXT,
    passwordHash: DataTypes.TEXT,
    emailVerifiedAt: DataTypes.DATE,
    plan: { type: DataTypes.TEXT, defaultValue: 'free' },
    planRenewsAt: DataTypes.DATE,
    logoId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  });
}
