import type { ModelStatic, Sequelize } from 'sequelize';
import { defineAnswer, type AnswerRow } from './Answer';
import { defineAuthToken, type AuthTokenRow } from './AuthToken';
import { defineLoginCode, type LoginCodeRow } from './LoginCode';
import { defineMedia, type MediaRow } from './Media';
import { defineQuestion, type QuestionRow } from './Question';
import { defineResponse, type ResponseRow } from './Response';
import { defineSecret, type SecretRow } from './Secret';
import { defineSubscription, type SubscriptionRow } from './Subscription';
import { defineSupportTicket, type SupportTicketRow } from './SupportTicket';
import { defineTemplate, type TemplateRow } from './Template';
import {
  defineTemplateVersion,
  type TemplateVersionRow,
} from './TemplateVersion';
import { defineUser, type UserRow } from './User';

export interface Models {
  User: ModelStatic<UserRow>;
  AuthToken: ModelStatic<AuthTokenRow>;
  LoginCode: ModelStatic<LoginCodeRow>;
  Secret: ModelStatic<SecretRow>;
  Template: ModelStatic<TemplateRow>;
  TemplateVersion: ModelStatic<TemplateVersionRow>;
  Question: ModelStatic<QuestionRow>;
  Response: ModelStatic<ResponseRow>;
  Media: ModelStatic<MediaRow>;
  Answer: ModelStatic<AnswerRow>;
  Subscription: ModelStatic<SubscriptionRow>;
  SupportTicket: ModelStatic<SupportTicketRow>;
}

export function defineModels(sequelize: Sequelize): Models {
  return {
    User: defineUser(sequelize),
    AuthToken: defineAuthToken(sequelize),
    LoginCode: defineLoginCode(sequelize),
    Secret: defineSecret(sequelize),
    Template: defineTemplate(sequelize),
    TemplateVersion: defineTemplateVersion(sequelize),
    Question: defineQuestion(sequelize),
    Response: defineResponse(sequelize),
    Media: defineMedia(sequelize),
    Answer: defineAnswer(sequelize),
    Subscription: defineSubscription(sequelize),
    SupportTicket: defineSupportTicket(sequelize),
  };
}
