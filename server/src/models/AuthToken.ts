import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface AuthTokenRow extends Model<
  InferAttributes<AuthTokenRow>,
  InferCreationAttributes<AuthTokenRow>
> {
  tokenHash: string;
  userId: string;
  /** Set if the token was issued for a one-time code. */
  codeVerifiedAt: Date | null;
  lastUsedAt: Date;
}

export function defineAuthToken(
  sequelize: Sequelize,
): ModelStatic<AuthTokenRow> {
  return sequelize.define<AuthTokenRow>('auth_tokens', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    codeVerifiedAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });
}
