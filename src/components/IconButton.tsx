import { StyleSheet } from 'react-native';
import { SIZES, type ColorRole } from '../theme';
import AppIcon, { type AppIconName } from './AppIcon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: AppIconName;
  /** The accessible name. */
  label: string;
  color?: ColorRole;
}

export default function IconButton({
  icon,
  label,
  color,
  style,
  children,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <AppIcon name={icon} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
