import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useCardStyles } from './cardStyles';

export default function Card({
  style,
  ...viewProps
}: ComponentProps<typeof View>) {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}
