import {
  formatCount,
  formatDateTime,
  type TemplateSummary,
} from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import { useCardStyles } from '../components/cardStyles';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import StatusChip from './StatusChip';

export function TemplateTableHeader() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tableRow}>
      <AppText
        variant="label"
        color="onSurfaceVariant"
        style={styles.titleCell}
      >
        Title
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" style={styles.cell}>
        Status
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" style={styles.cell}>
        Responses
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" style={styles.timeCell}>
        Last change
      </AppText>
    </View>
  );
}

interface TemplateListItemProps {
  template: TemplateSummary;
  /** A table row instead of a card. */
  isWide: boolean;
}

export default memo(function TemplateListItem({
  template,
  isWide,
}: TemplateListItemProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const link = useLinkProps({
    screen: 'TemplateDetail',
    params: { templateId: template.id },
  });
  const responseText = formatCount(template.responseCount, 'response');
  const timeText = formatDateTime(template.updatedAt);
  return isWide ? (
    <Touchable {...link} style={[styles.tableRow, styles.tableItem]}>
      <AppText variant="strong" numberOfLines={2} style={styles.titleCell}>
        {template.title}
      </AppText>
      <Row style={styles.cell}>
        <StatusChip status={template.status} />
      </Row>
      <AppText variant="hint" color="onSurfaceVariant" style={styles.cell}>
        {responseText}
      </AppText>
      <AppText variant="hint" color="onSurfaceVariant" style={styles.timeCell}>
        {timeText}
      </AppText>
    </Touchable>
  ) : (
    <Touchable {...link} style={cardStyles.card}>
      <View style={styles.cardHeading}>
        <AppText variant="section" numberOfLines={2} style={styles.titleCell}>
          {template.title}
        </AppText>
        <StatusChip status={template.status} />
      </View>
      <Row style={styles.cardFooter}>
        <AppText variant="hint" color="onSurfaceVariant">
          {responseText}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
        >{`Changed ${timeText}`}</AppText>
      </Row>
    </Touchable>
  );
});

const useStyles = defineStyles(palette => ({
  cardHeading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  cardFooter: { justifyContent: 'space-between' },
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: SPACING.xs,
  },
  tableItem: {
    minHeight: SIZES.control,
    borderRadius: RADII.input,
    backgroundColor: palette.surface,
  },
  titleCell: { flex: 4 },
  cell: { flex: 1.2 },
  timeCell: { flex: 1.8 },
}));
