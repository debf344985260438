import { View } from 'react-native';
import type { SelectionControlProps } from './SelectionControl';

/** A transparent `<input>` covers `children`, so the browser supplies the keyboard behaviour. */
export default function SelectionControl({
  role,
  label,
  groupName,
  isChecked,
  onToggle,
  style,
  children,
}: SelectionControlProps) {
  return (
    <View style={style}>
      {children}
      <input
        type={role === 'radio' ? 'radio' : 'checkbox'}
        role={role === 'switch' ? role : undefined}
        name={groupName}
        aria-label={label}
        checked={isChecked}
        onChange={onToggle}
      />
    </View>
  );
}
