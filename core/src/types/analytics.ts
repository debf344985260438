import type { QuestionType } from '../questions/registry';
import type { DateRangeFilter, RecordAnswer } from './response';

export interface AnalyticsFilter extends DateRangeFilter {
  /** With `filterValue`, keeps the responses that chose that option or rating. */
  filterQuestionId?: string;
  /** Omitted to keep the responses that chose "Other". */
  filterValue?: string;
}

export interface ChoiceCount {
  value: string;
  responseCount: number;
  /** Set if the option or rating is not in the current version. */
  isRemoved?: true;
}

export interface QuestionAnalytics {
  questionId: string;
  type: QuestionType;
  label: string;
  isRemoved: boolean;
  /** Responses that answered the question. */
  answerCount: number;
  /** Responses whose version had the question and that did not answer it. */
  skippedCount: number;
  choices?: ChoiceCount[];
  otherCount?: number;
  mean?: number;
  min?: number;
  max?: number;
}

export interface DayCount {
  date: string;
  responseCount: number;
}

export interface Analytics {
  totalResponses: number;
  /** Drafts started through the link and not submitted. */
  draftCount: number;
  /** From 0 to 1; null without responses and drafts, or when filtered by an answer. */
  completionRate: number | null;
  responsesPerDay: DayCount[];
  questions: QuestionAnalytics[];
}

export interface AnalyticsAnswer extends RecordAnswer {
  responseId: string;
  respondentName: string | null;
  submittedAt: string;
}
