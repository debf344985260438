import { StyleSheet, View } from 'react-native';
import { useGetTemplateQuery } from '../api/templates';
import AppText from '../components/AppText';
import QueryBoundary from '../components/QueryBoundary';
import Row from '../components/Row';
import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { useRefetchOnFocus } from '../navigation/useRefetchOnFocus';
import { KIND_LABELS } from '../templates/kindLabels';
import NotificationSetting from '../templates/NotificationSetting';
import QuestionOutline from '../templates/QuestionOutline';
import StatusChip, { STATUS_DESCRIPTIONS } from '../templates/StatusChip';
import TemplateActions from '../templates/TemplateActions';
import { SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';

export default function TemplateDetailScreen({
  route,
}: ScreenProps<'TemplateDetail'>) {
  const isWide = useIsWide();
  const query = useGetTemplateQuery(route.params.templateId);
  useRefetchOnFocus(query);
  return (
    <Screen
      title={KIND_LABELS[query.data?.kind ?? 'form']}
      subject={query.data?.title}
      width="wideColumn"
    >
      <QueryBoundary query={query}>
        {template => (
          <>
            <AppText variant="emptyTitle" headingLevel={2}>
              {template.title}
            </AppText>
            <Row>
              <StatusChip status={template.status} />
              <AppText variant="hint" color="onSurfaceVariant">
                {STATUS_DESCRIPTIONS[template.status]}
              </AppText>
            </Row>
            {!!template.description && (
              <AppText>{template.description}</AppText>
            )}
            <View style={isWide ? styles.columns : styles.stack}>
              <View style={[styles.stack, isWide && styles.actionColumn]}>
                <TemplateActions template={template} />
                <NotificationSetting template={template} />
              </View>
              <View style={isWide && styles.questionColumn}>
                <QuestionOutline template={template} />
              </View>
            </View>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  actionColumn: { width: 340 },
  questionColumn: { flex: 1 },
});
