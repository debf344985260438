import { countQuestions, formatCount } from '@inkfield/core';
import { StyleSheet } from 'react-native';
import StarterCard from '../builder/StarterCard';
import { STARTERS } from '../builder/starters';
import WorkingCopyBanners from '../builder/WorkingCopyBanners';
import AppText from '../components/AppText';
import Row from '../components/Row';
import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { KIND_LABELS } from '../templates/kindLabels';
import { SPACING } from '../theme';

export default function NewTemplateScreen({
  route,
}: ScreenProps<'NewTemplate'>) {
  const { kind } = route.params;
  const starters = [
    ...STARTERS.filter(starter => starter.kind === kind),
    ...STARTERS.filter(starter => starter.kind !== kind),
  ];
  return (
    <Screen title={`New ${kind}`} width="wideColumn">
      <WorkingCopyBanners />
      <Row>
        <StarterCard
          icon="add"
          title={`Blank ${kind}`}
          summary="Write your own questions, or paste a list."
          params={{ kind }}
        />
      </Row>
      <AppText variant="section" headingLevel={2}>
        Or start from an example
      </AppText>
      <Row style={styles.grid}>
        {starters.map(starter => (
          <StarterCard
            key={starter.id}
            icon={starter.icon}
            title={starter.title}
            summary={starter.summary}
            caption={`${KIND_LABELS[starter.kind]} · ${formatCount(countQuestions(starter.questions), 'question')}`}
            params={{ starterId: starter.id }}
          />
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: SPACING.md },
});
