import type { StoreName } from '@inkfield/core';
import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface SubscriptionRow extends Model<
  InferAttributes<SubscriptionRow>,
  InferCreationAttributes<SubscriptionRow>
> {
  storeName: StoreName;
  /** Stays the same across renewals. */
  subscriptionId: string;
  userId: string;
  /** The store's expiry time, or later while the result of a renewal is unknown. */
  entitledUntil: Date;
  isRenewing: boolean;
  /** True once a newer purchase names this one as its predecessor; it then never grants Premium again. */
  isReplaced: boolean;
  /** When the request that the store last answered was sent. */
  verifiedAt: Date;
  /** Null once the subscription can no longer resume. */
  nextVerificationAt: Date | null;
}

export function defineSubscription(
  sequelize: Sequelize,
): ModelStatic<SubscriptionRow> {
  return sequelize.define<SubscriptionRow>('subscriptions', {
    storeName: { type: DataTypes.TEXT, primaryKey: true },
    subscriptionId: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    entitledUntil: DataTypes.DATE,
    isRenewing: DataTypes.BOOLEAN,
    isReplaced: DataTypes.BOOLEAN,
    verifiedAt: DataTypes.DATE,
    nextVerificationAt: DataTypes.DATE,
  });
}
