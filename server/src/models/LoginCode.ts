import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface LoginCodeRow extends Model<
  InferAttributes<LoginCodeRow>,
  InferCreationAttributes<LoginCodeRow>
> {
  email: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export function defineLoginCode(
  sequelize: Sequelize,
): ModelStatic<LoginCodeRow> {
  return sequelize.define<LoginCodeRow>('login_codes', {
    email: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}
