import type { QuestionType } from '../questions/registry';
import type { DateRangeFilter, RecordAnswer } from './response';
import type { Question, VisibilityCondition } from './template';

export interface AnswerFilter {
  /** With `filterValue`, keeps the responses that chose that option or rating. */
  filterQuestionId?: string;
  /** Omitted to keep the responses that chose "Other". */
  filterValue?: string;
}

export interface AnalyticsFilter extends DateRangeFilter, AnswerFilter {}

export interface ChoiceCount {
  value: string;
  responseCount: number;
  /** Set if the question's latest version does not have the option or rating. */
  isRemoved?: true;
}

/** The fields besides `answerCount` depend on the type's `summaryKind`. */
export interface AnswerSummary {
  /** Responses that answered the question. */
  answerCount: number;
  choices?: ChoiceCount[];
  /** Absent if the question never offered "Other". */
  otherCount?: number;
  mean?: number;
  min?: number;
  max?: number;
  /** Exceeds `answerCount` when responses have several photos. */
  mediaCount?: number;
}

/** `answerCount`, `skippedCount` and `notAskedCount` add up to `totalResponses`. */
export interface QuestionAnalytics extends AnswerSummary {
  questionId: string;
  type: QuestionType;
  label: string;
  isRemoved: boolean;
  section?: Pick<Question, 'id' | 'label' | 'visibilityCondition'>;
  visibilityCondition?: VisibilityCondition;
  /** Responses that were shown the question and did not answer it. */
  skippedCount: number;
  /** Responses whose version lacked the question, or in which a condition hid it. */
  notAskedCount: number;
}

export interface DayCount {
  date: string;
  responseCount: number;
}

export interface Analytics {
  title: string;
  totalResponses: number;
  /** Drafts started through the link and not submitted; null when filtered by an answer. */
  draftCount: number | null;
  /** From 0 to 1; null without responses and drafts, or when filtered by an answer. */
  completionRate: number | null;
  responsesPerDay: DayCount[];
  /** The current questions in order, then the removed ones. Sections are not included. */
  questions: QuestionAnalytics[];
  /** The question of the answer filter, summarized without that filter. */
  filterQuestion?: QuestionAnalytics;
}

export interface AnalyticsAnswer extends RecordAnswer {
  id: string;
  responseId: string;
  respondentName: string | null;
  submittedAt: string;
}
