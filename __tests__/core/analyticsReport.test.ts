import {
  describeDailyChart,
  describePercentBase,
  formatDateRange,
  getAnswerText,
  listAnalyticsSections,
  listChartBars,
  listStatistics,
  QUESTION_RULES,
} from '@inkfield/core';

const LOCALE = { locale: 'en-US' };

test('a rare choice is not shown as 0%, nor a dominant one as 100%', () => {
  const choices = [999, 1, 0].map(responseCount => ({
    value: `Option ${responseCount}`,
    responseCount,
  }));
  const bars = listChartBars(
    { type: 'singleChoice', answerCount: 1000, choices },
    LOCALE,
  );
  expect(bars.map(bar => bar.percentText)).toEqual(['>99%', '<1%', '0%']);
});

test('an option named "Other" and the responder’s own words are separate bars', () => {
  const question = {
    type: 'multiChoice',
    answerCount: 2,
    choices: [{ value: 'Other', responseCount: 2 }],
    otherCount: 1,
  };
  expect(listChartBars(question, LOCALE)).toMatchObject([
    { label: 'Other', filterValue: 'Other', percentText: '100%' },
    { label: 'Other (own words)', filterValue: undefined, percentText: '50%' },
  ]);
  expect(describePercentBase(question, LOCALE)).toBe(
    'Percentages are of the 2 who answered. Some chose more than one.',
  );
});

test('extreme statistics stay short', () => {
  const statistics = listStatistics(
    { mean: 1e308 / 3, min: 5e-324, max: 999_999_999_999_999 },
    LOCALE,
  );
  expect(statistics.map(statistic => statistic.value)).toEqual([
    '3.33333e+307',
    '5e-324',
    '999,999,999,999,999',
  ]);
});

test.each([
  [0, ['2', '1', '0']],
  [5, ['6', '3', '0']],
  [20, ['20', '10', '0']],
  [1040, ['1,200', '600', '0']],
])('the count axis for a peak of %d is %j', (responseCount, countLabels) => {
  expect(
    describeDailyChart([{ date: '2027-03-14', responseCount }], LOCALE),
  ).toMatchObject({ countLabels, dateLabels: ['Mar 14, 2027'] });
});

test('sections with the same title stay apart, and removed questions get their own', () => {
  const sections = listAnalyticsSections([
    { questionId: 'a' },
    { questionId: 'b', section: { id: '1', label: 'Bedroom' } },
    { questionId: 'c', section: { id: '2', label: 'Bedroom' } },
    { questionId: 'd', isRemoved: true },
  ]);
  expect(sections.map(section => section.title)).toEqual([
    null,
    'Bedroom',
    'Bedroom',
    'Removed questions',
  ]);
});

test.each([
  ['2027-03-14', '2027-03-15', 'Mar 14, 2027 – Mar 15, 2027'],
  ['2027-03-14', '2027-03-14', 'Mar 14, 2027'],
  ['2027-03-14', undefined, 'From Mar 14, 2027'],
  [undefined, '2027-03-14', 'Until Mar 14, 2027'],
])('the range from %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, LOCALE)).toBe(expectedText);
});

test('a listed answer is formatted by the rules of its type, and "Other" shows only its text', () => {
  jest
    .spyOn(QUESTION_RULES.shortText, 'formatValue')
    .mockReturnValueOnce(['8:15 AM']);
  expect(getAnswerText({ type: 'shortText' }, { textValue: '08:15' })).toBe(
    '8:15 AM',
  );
  expect(getAnswerText({ type: 'multiChoice' }, { textValue: 'Rust' })).toBe(
    'Rust',
  );
});
