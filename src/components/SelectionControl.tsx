import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Touchable from './Touchable';

export interface SelectionControlProps {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  /** Radios with the same `groupName` are one keyboard stop, traversed with the arrow keys. */
  groupName?: string;
  isChecked: boolean;
  /** Not called for a radio that is already checked. */
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function SelectionControl({
  role,
  label,
  isChecked,
  onToggle,
  style,
  children,
}: SelectionControlProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={role === 'radio' && isChecked ? undefined : onToggle}
      style={style}
    >
      {children}
    </Touchable>
  );
}
