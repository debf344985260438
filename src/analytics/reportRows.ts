import {
  listAnalyticsSections,
  type Analytics,
  type AnalyticsSection,
} from '@inkfield/core';

/** One row of the card grid. Only the first row of a section has its `title` and `conditionText`. */
export type ReportRow = AnalyticsSection;

/** The question of the answer filter keeps all its bars, so that another one can be chosen. */
export function listReportRows(
  { questions, filterQuestion }: Analytics,
  columnCount: number,
): ReportRow[] {
  const shownQuestions = questions.map(question =>
    question.questionId === filterQuestion?.questionId
      ? filterQuestion
      : question,
  );
  return listAnalyticsSections(shownQuestions).flatMap(
    ({ id, title, conditionText, entries }) =>
      Array.from(
        { length: Math.ceil(entries.length / columnCount) },
        (_, rowIndex) => ({
          id: `${id}:${rowIndex}`,
          title: rowIndex === 0 ? title : null,
          conditionText: rowIndex === 0 ? conditionText : null,
          entries: entries.slice(
            rowIndex * columnCount,
            (rowIndex + 1) * columnCount,
          ),
        }),
      ),
  );
}
