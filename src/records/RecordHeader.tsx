import {
  listRecordMetadata,
  type DisplayLocale,
  type ResponseRecord,
} from '@inkfield/core';
import { View } from 'react-native';
import AppText from '../components/AppText';
import OwnerLogo from '../components/OwnerLogo';
import { defineStyles, RADII, SPACING } from '../theme';

interface RecordHeaderProps {
  record: ResponseRecord;
  headingLevel: 1 | 2;
  displayLocale?: DisplayLocale;
}

export default function RecordHeader({
  record,
  headingLevel,
  displayLocale,
}: RecordHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <OwnerLogo logoUrl={record.logoUrl} />
      <View style={styles.heading}>
        <AppText variant="header" headingLevel={headingLevel}>
          {record.title}
        </AppText>
        {!!record.description && (
          <AppText color="onSurfaceVariant">{record.description}</AppText>
        )}
      </View>
      <View style={styles.metadata}>
        {listRecordMetadata(record, displayLocale).map(({ label, value }) => (
          <View key={label} style={styles.metadataItem}>
            <AppText variant="caption" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppText variant="hint" selectable>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  heading: { gap: SPACING.xs },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: palette.background,
  },
  metadataItem: { flexGrow: 1, maxWidth: '100%' },
}));
