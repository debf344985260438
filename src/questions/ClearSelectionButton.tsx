import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import type { QuestionInputProps } from './types';

/** Radios cannot be unchecked, so an optional question needs this to become unanswered again. */
export default function ClearSelectionButton({
  question,
  values,
  onChange,
}: QuestionInputProps) {
  return question.required || values.length === 0 ? null : (
    <Button
      variant="text"
      label="Clear selection"
      onPress={() => onChange([])}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
