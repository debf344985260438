import { DataTypes, type ModelAttributeColumnOptions } from 'sequelize';

/** Sequelize mutates column definitions, so each model needs its own. Constraints are in the migrations. */
export function createIdColumn(): ModelAttributeColumnOptions {
  return {
    type: DataTypes.UUID,
    primaryKey: true,
    defaultValue: DataTypes.UUIDV4,
  };
}
