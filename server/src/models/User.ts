import type { Plan, StoreName } from '@inkfield/core';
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
  /** Null on the free plan, and for Premium that an operator granted. */
  planRenewsAt: Date | null;
  renewingStoreName: StoreName | null;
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
    renewingStoreName: DataTypes.TEXT,
    logoId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  });
}
