import type { Media, UploadStatus } from './media';
import type { Question, TemplateKind } from './template';

export const RESPONSE_STATUSES = [
  'draft',
  'submitting',
  'submitted',
  'failed',
] as const;
export type ResponseStatus = (typeof RESPONSE_STATUSES)[number];

export interface AnswerValue {
  /** A text answer, the text of "Other", or a photo's caption. */
  textValue?: string;
  numberValue?: number;
  choiceValues?: string[];
  /** A calendar date, `YYYY-MM-DD`. */
  dateValue?: string;
  mediaId?: string;
}

/** An answer value while it is edited. */
export interface InputValue extends AnswerValue {
  /** The text as typed, for types that parse it. Text that did not parse fails validation. */
  inputText?: string;
}

/** A question has one answer, or one per photo. */
export interface Answer extends AnswerValue {
  questionId: string;
}

export type ValuesByQuestionId<Value = InputValue> = Readonly<
  Record<string, readonly Value[] | undefined>
>;

/** `templateId` is for the owner; everyone else sends `shareSlug`. */
export type ResponseTarget = { shareSlug: string } | { templateId: string };

export type CreateResponseBody = ResponseTarget & {
  id: string;
  templateVersion: number;
  startedAt: string;
};

export interface CreateResponseResult {
  id: string;
  status: ResponseStatus;
}

export interface RetryResponseResult extends CreateResponseResult {
  media: UploadStatus[];
}

export interface SubmitResponseBody {
  answers: Answer[];
  respondentName?: string;
  isAnonymous?: boolean;
  clientSubmittedAt?: string;
}

export interface SubmitResponseResult extends CreateResponseResult {
  submittedAt: string;
}

export interface ResponseSummary {
  id: string;
  templateId: string;
  respondentUserId: string | null;
  respondentName: string | null;
  status: ResponseStatus;
  startedAt: string;
  submittedAt: string;
}

/** `startDate` and `endDate` are inclusive calendar dates in `timeZone` (default UTC). */
export interface DateRangeFilter {
  startDate?: string;
  endDate?: string;
  timeZone?: string;
}

export interface ResponseFilter extends DateRangeFilter {
  search?: string;
}

export interface RecordAnswer extends Answer {
  media?: Media;
}

/** What the holder of a secure link may read: `GET /secure/:token`. */
export interface ResponseRecord {
  kind: TemplateKind;
  title: string;
  description: string | null;
  logoUrl: string | null;
  respondentName: string | null;
  startedAt: string;
  submittedAt: string;
  clientSubmittedAt: string | null;
  /** The questions of the template version that the response was filled in against. */
  questions: Question[];
  answers: RecordAnswer[];
}

/** What the owner reads: `GET /responses/:id`. */
export interface ResponseDetail extends ResponseSummary, ResponseRecord {
  templateVersion: number;
  secureToken: string | null;
  secureUrl: string | null;
  secureLinkRevoked: boolean;
}

export interface SecureLink {
  secureToken: string;
  url: string;
}
