import type { SupportTicket } from '@inkfield/core';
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

export interface SupportTicketRow extends Model<
  InferAttributes<SupportTicketRow>,
  InferCreationAttributes<SupportTicketRow>
> {
  id: CreationOptional<string>;
  userId: string;
  message: string;
  status: SupportTicket['status'];
  reply: string | null;
  createdAt: Date;
  remindedAt: Date | null;
}

export function defineSupportTicket(
  sequelize: Sequelize,
): ModelStatic<SupportTicketRow> {
  return sequelize.define<SupportTicketRow>('support_tickets', {
    id: createIdColumn(),
    userId: DataTypes.UUID,
    message: DataTypes.TEXT,
    status: DataTypes.TEXT,
    reply: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    remindedAt: DataTypes.DATE,
  });
}
