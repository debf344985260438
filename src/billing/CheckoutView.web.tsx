import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import CheckoutContent from './CheckoutContent';
import type { CheckoutViewProps } from './CheckoutView';

export default function CheckoutView(props: CheckoutViewProps) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <CheckoutContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md } });
