import { Platform, type KeyboardTypeOptions } from 'react-native';

/** Returns a keyboard for decimals. The decimal pad of iOS, in Safari too, has no minus sign. */
export function getNumberKeyboardType(
  allowsNegative: boolean,
): KeyboardTypeOptions {
  return allowsNegative
    ? Platform.select({
        ios: 'numbers-and-punctuation',
        android: 'numeric',
        default: 'default',
      })
    : 'decimal-pad';
}
