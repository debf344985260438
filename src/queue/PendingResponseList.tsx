import { formatNumber } from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import Button from '../components/Button';
import { SPACING } from '../theme';
import { useQueueSelector } from './hooks';
import { hasTarget } from './localResponse';
import { selectUnsentResponses } from './selectors';
import UnsentResponseCard from './UnsentResponseCard';
import { useOpenResponse } from './useOpenResponse';

const MAX_LISTED_COUNT = 3;

interface PendingResponseListProps {
  templateId: string;
  shareSlug: string | null;
}

/** The signed-in owner's queued responses to `templateId`. */
export default function PendingResponseList({
  templateId,
  shareSlug,
}: PendingResponseListProps) {
  const openResponse = useOpenResponse();
  const queueLink = useLinkProps({ screen: 'Queue' });
  const responses = useQueueSelector(
    state =>
      selectUnsentResponses(state).filter(
        response =>
          response.userId !== null &&
          response.status !== 'draft' &&
          (hasTarget(response, { templateId }) ||
            (shareSlug !== null && hasTarget(response, { shareSlug }))),
      ),
    shallowEqual,
  );
  return responses.length === 0 ? null : (
    <View style={styles.list}>
      {responses.slice(0, MAX_LISTED_COUNT).map(response => (
        <UnsentResponseCard
          key={response.id}
          response={response}
          onOpen={openResponse}
        />
      ))}
      {responses.length > MAX_LISTED_COUNT && (
        <Button
          {...queueLink}
          variant="text"
          label={`See all ${formatNumber(responses.length)} unsent responses`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
