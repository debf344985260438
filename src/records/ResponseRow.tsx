import {
  formatDateTime,
  formatRespondent,
  type ResponseListItem,
} from '@inkfield/core';
import { CommonActions, useLinkProps } from '@react-navigation/native';
import { memo } from 'react';
import AppText from '../components/AppText';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';

interface ResponseRowProps {
  response: ResponseListItem;
  isSelected: boolean;
}

export default memo(function ResponseRow({
  response,
  isSelected,
}: ResponseRowProps) {
  const styles = useStyles();
  const params = { responseId: response.id };
  const link = useLinkProps({
    screen: 'ResponseDetail',
    params,
    action: useIsWide() ? CommonActions.setParams(params) : undefined,
  });
  return (
    <Touchable
      {...link}
      aria-current={isSelected || undefined}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Row style={styles.heading}>
        <AppText variant="strong" numberOfLines={1}>
          {formatRespondent(response.respondentName)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatDateTime(response.submittedAt)}
        </AppText>
      </Row>
      {!!response.previewText && (
        <AppText variant="hint" color="onSurfaceVariant" numberOfLines={1}>
          {response.previewText}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = defineStyles(palette => ({
  row: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADII.input,
    backgroundColor: palette.surface,
  },
  selectedRow: { backgroundColor: palette.primaryContainer },
  heading: { justifyContent: 'space-between', rowGap: 0 },
}));
