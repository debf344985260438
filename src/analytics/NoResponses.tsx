import { useLinkProps } from '@react-navigation/native';
import type { AnalyticsQuery, ChangeFilter } from '../api/analytics';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { ALL_DATES } from '../utils/dateRanges';

interface NoResponsesProps {
  query: AnalyticsQuery;
  onChangeFilter: ChangeFilter;
}

export default function NoResponses({
  query: { templateId, startDate, endDate },
  onChangeFilter,
}: NoResponsesProps) {
  const shareLink = useLinkProps({ screen: 'Share', params: { templateId } });
  return startDate || endDate ? (
    <EmptyState
      icon="date"
      title="No responses on these dates"
      message="Choose other dates, or show them all."
    >
      <Button
        variant="tonal"
        label="Show all dates"
        onPress={() => onChangeFilter(ALL_DATES)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="survey"
      title="No responses yet"
      message="Share the link. Charts appear here as people answer."
    >
      <Button variant="tonal" icon="share" label="Share" {...shareLink} />
    </EmptyState>
  );
}
