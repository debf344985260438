import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';

interface EmptyStateProps {
  icon: AppIconName;
  title: string;
  message?: string;
  headingLevel?: 1 | 2;
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  headingLevel = 2,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <AppIcon name={icon} color="onPrimaryContainer" size={32} />
      </View>
      <AppText variant="emptyTitle" headingLevel={headingLevel} isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText role="status" color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.narrowColumn,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  icon: {
    padding: SIZES.cardPadding,
    borderRadius: RADII.panel,
    backgroundColor: palette.primaryContainer,
  },
}));
