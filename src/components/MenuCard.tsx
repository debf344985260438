import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import Card from './Card';

/** A card whose `children` are `ListRow`s. */
export default function MenuCard({ children }: { children: ReactNode }) {
  return <Card style={styles.menu}>{children}</Card>;
}

const styles = StyleSheet.create({ menu: { gap: 0, padding: SPACING.xs } });
