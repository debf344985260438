import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { RADII, SIZES, SPACING } from '../theme';
import AppIcon from './AppIcon';
import AppTextInput from './AppTextInput';
import IconButton from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const clearText = (): void => {
    onChangeText('');
    inputRef.current?.focus();
  };
  return (
    <View style={styles.field}>
      <AppTextInput
        ref={inputRef}
        label={label}
        placeholder={label}
        role="searchbox"
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.icon}>
        <AppIcon name="search" size={20} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: SIZES.touchTarget, borderRadius: RADII.dialog },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: SPACING.xs },
});
