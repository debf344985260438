import { formatCount, formatNumber, LIMITS } from '@inkfield/core';
import { StyleSheet } from 'react-native';
import { usePlan } from '../api/account';
import AppText from '../components/AppText';
import Row from '../components/Row';
import { SPACING } from '../theme';
import { useBuilderSelector, type BuilderState } from './state/builderStore';
import { selectQuestionCount } from './state/selectors';

function selectSaveStatus({ isDirty, base }: BuilderState): string {
  if (!base) {
    return 'Not saved yet';
  }
  return isDirty ? 'Unsaved changes' : 'All changes saved';
}

export default function BuilderStatus() {
  const plan = usePlan();
  const questionCount = useBuilderSelector(selectQuestionCount);
  const saveStatus = useBuilderSelector(selectSaveStatus);
  return (
    <Row role="status" aria-live="polite" style={styles.status}>
      <AppText variant="label">
        {plan === 'free'
          ? `${formatNumber(questionCount)} of ${formatCount(LIMITS.freeQuestionCount, 'question')}`
          : formatCount(questionCount, 'question')}
      </AppText>
      <AppText variant="label" color="onSurfaceVariant">
        {saveStatus}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'space-between', paddingHorizontal: SPACING.sm },
});
