import type { QuestionType } from '../questions/registry';

export const TEMPLATE_KINDS = ['form', 'survey'] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export type TemplateStatus = 'draft' | 'published' | 'closed';

export const CONDITION_OPERATORS = [
  'equals',
  'notEquals',
  'includes',
  'greaterThan',
  'lessThan',
  'isAnswered',
] as const;
export type ConditionOperator = (typeof CONDITION_OPERATORS)[number];

export type ConditionValue = string | number;

export interface VisibilityCondition {
  questionId: string;
  operator: ConditionOperator;
  value?: ConditionValue;
}

/** Type-specific fields; `QuestionRules.settingNames` lists those a type uses. */
export interface QuestionSettings {
  options?: string[];
  allowOther?: boolean;
  ratingMax?: number;
  minValue?: number;
  maxValue?: number;
  maxPhotoCount?: number;
}

export interface Question extends QuestionSettings {
  id: string;
  type: QuestionType;
  label: string;
  required: boolean;
  helpText?: string;
  visibilityCondition?: VisibilityCondition;
}

export type QuestionInput = Omit<Question, 'id'> & { id?: string };

export interface TemplateInput {
  kind: TemplateKind;
  title: string;
  description?: string;
  questions: QuestionInput[];
}

export interface TemplateCreation extends TemplateInput {
  /** A UUID. Repeating it saves to the draft that it created, unless that was edited, shared or deleted since. */
  idempotencyKey?: string;
}

export interface TemplateSummary {
  id: string;
  ownerId: string;
  kind: TemplateKind;
  title: string;
  description: string | null;
  status: TemplateStatus;
  shareSlug: string | null;
  /** Absolute URL of the public fill page. */
  shareUrl: string | null;
  sharedAt: string | null;
  /** Excludes sections and removed questions. */
  questionCount: number;
  responseCount: number;
  version: number;
  /** Whether new responses are mailed to the owner. */
  notifyOnResponse: boolean;
  updatedAt: string;
  deletedAt: string | null;
}

export interface Template extends TemplateSummary {
  questions: (Question & { templateId: string; order: number })[];
}

/** One template version, reduced to what a responder needs. */
export interface FormDefinition {
  kind: TemplateKind;
  title: string;
  description: string | null;
  version: number;
  /** Null unless the owner has a logo and the effective plan is premium. */
  logoUrl: string | null;
  questions: Question[];
}
