import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface SecretRow extends Model<
  InferAttributes<SecretRow>,
  InferCreationAttributes<SecretRow>
> {
  name: string;
  value: string;
}

export function defineSecret(sequelize: Sequelize): ModelStatic<SecretRow> {
  return sequelize.define<SecretRow>('secrets', {
    name: { type: DataTypes.TEXT, primaryKey: true },
    value: DataTypes.TEXT,
  });
}
