import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** Renders a link on the web; spread the result of `useLinkProps` to set it. */
  href?: string;
  hrefAttrs?: { download?: string };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable surface. Hover and focus styles are in the page's CSS. */
export default function Touchable({
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.5 },
});
