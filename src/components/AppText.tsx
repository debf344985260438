import { getTextDirection } from '@inkfield/core';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { defineStyles, TYPOGRAPHY, type ColorRole } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorRole;
  headingLevel?: 1 | 2 | 3 | 4;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'onSurface',
  headingLevel,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  const isRightToLeft =
    typeof children === 'string' && getTextDirection(children) === 'rtl';
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color],
        isRightToLeft && styles.rightToLeft,
        isCentered && styles.centered,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const useColorStyles = defineStyles(palette =>
  Object.fromEntries(
    Object.entries(palette).map(([role, color]) => [role, { color }]),
  ),
);

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // In a browser, a flex item is otherwise never narrower than its longest word.
  text: { minWidth: 0 },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
