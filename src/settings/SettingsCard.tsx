import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Row from '../components/Row';
import { SPACING } from '../theme';

interface SettingsCardProps {
  title: string;
  description: string;
  chip?: ReactNode;
  children: ReactNode;
}

export default function SettingsCard({
  title,
  description,
  chip,
  children,
}: SettingsCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <Row>
          <AppText variant="section" headingLevel={2} style={styles.title}>
            {title}
          </AppText>
          {chip}
        </Row>
        <AppText variant="hint" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  title: { flex: 1 },
});
