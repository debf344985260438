import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppIcon, { type AppIconName } from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import { useInputStyles } from '../../components/inputStyles';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../theme';

interface PickerFieldProps {
  label: string;
  valueText: string;
  icon?: AppIconName;
  error?: string;
  /** Renders the choices in the sheet that the field opens. */
  children: (closeSheet: () => void) => ReactNode;
}

export default function PickerField({
  label,
  valueText,
  icon,
  error,
  children,
}: PickerFieldProps) {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Field label={label} error={error}>
        {({ describedBy, isInvalid }) => (
          <Touchable
            aria-label={`${label}: ${valueText}`}
            aria-describedby={describedBy}
            aria-haspopup="dialog"
            onPress={() => setIsOpen(true)}
            style={[
              inputStyles.frame,
              isInvalid && inputStyles.invalid,
              styles.button,
            ]}
          >
            {icon && <AppIcon name={icon} color="primary" size={20} />}
            <AppText numberOfLines={2} style={styles.value}>
              {valueText}
            </AppText>
            <AppIcon name="chevronDown" size={20} />
          </Touchable>
        )}
      </Field>
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {children(closeSheet)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
