import {
  formatNumber,
  type AnswerListing,
  type QuestionAnalytics,
} from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useListAnalyticsAnswersInfiniteQuery,
  type AnalyticsQuery,
} from '../api/analytics';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import LoadingState from '../components/LoadingState';
import Row from '../components/Row';
import { SPACING } from '../theme';
import { TextAnswerLink, ThumbnailLink } from './answerLinks';

const FIRST_PAGE_SIZES: Record<AnswerListing['kind'], number> = {
  texts: 4,
  otherTexts: 4,
  thumbnails: 6,
};

interface AnswerListProps {
  question: QuestionAnalytics;
  listing: AnswerListing;
  query: AnalyticsQuery;
}

function AnswerPages({ question, listing, query }: AnswerListProps) {
  const {
    data,
    currentData,
    error,
    isFetching,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useListAnalyticsAnswersInfiniteQuery({
    ...query,
    questionId: question.questionId,
    firstPageSize: FIRST_PAGE_SIZES[listing.kind],
  });
  const [visiblePageCount, setVisiblePageCount] = useState(1);
  const pages = (isFetching ? data : currentData)?.pages ?? [];
  const answers = pages.slice(0, visiblePageCount).flatMap(page => page.items);
  const hasHiddenPage = pages.length > visiblePageCount;
  const isGrid = listing.kind === 'thumbnails';
  const AnswerLink = isGrid ? ThumbnailLink : TextAnswerLink;

  const showNextPage = (): void => {
    setVisiblePageCount(Math.min(visiblePageCount, pages.length) + 1);
    if (!hasHiddenPage) {
      void fetchNextPage();
    }
  };

  if (pages.length === 0) {
    return error ? (
      <ErrorBanner error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <View style={isGrid ? styles.grid : styles.list}>
        {answers.map(answer => (
          <AnswerLink key={answer.id} question={question} answer={answer} />
        ))}
      </View>
      {isFetchNextPageError && (
        <ErrorBanner error={error} onRetry={showNextPage} />
      )}
      <Row>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.count}
        >
          {`${formatNumber(answers.length)} of ${listing.countText}`}
        </AppText>
        {Math.min(visiblePageCount, pages.length) > 1 && (
          <Button
            variant="text"
            label="Show fewer"
            onPress={() => setVisiblePageCount(1)}
          />
        )}
        {(hasHiddenPage || hasNextPage) && (
          <Button
            variant="text"
            label="Show more"
            isLoading={isFetching}
            onPress={showNextPage}
          />
        )}
      </Row>
    </>
  );
}

/** The newest individual answers. Those under a bar chart are loaded on request. */
export default function AnswerList(props: AnswerListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (props.listing.kind !== 'otherTexts') {
    return <AnswerPages {...props} />;
  }
  return (
    <>
      <Button
        variant="text"
        icon={isExpanded ? 'chevronUp' : 'chevronDown'}
        label={props.listing.countText}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AnswerPages {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  count: { flexGrow: 1 },
});
