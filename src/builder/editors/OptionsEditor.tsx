import { LIMITS } from '@inkfield/core';
import { useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import AppTextInput from '../../components/AppTextInput';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { SPACING } from '../../theme';
import {
  insertOptions,
  parseOptionTexts,
  setOptionTexts,
} from '../model/options';
import { AUTO_HEIGHT_PROPS } from './autoHeight';
import PasteOptionsSheet from './PasteOptionsSheet';
import type { EditorProps } from './types';

export default function OptionsEditor(props: EditorProps) {
  const { question, errors, onChange } = props;
  const { options } = question;
  const errorId = useId();
  const pendingFocusIndexRef = useRef<number>(null);
  const [isPasting, setIsPasting] = useState(false);

  function changeText(index: number, text: string): void {
    let texts = text.split('\n');
    const isEnterKey = texts.join('') === options[index]?.text;
    if (!isEnterKey && /[\n\t]/.test(text)) {
      texts = parseOptionTexts(text);
    }
    if (texts.length > 1) {
      pendingFocusIndexRef.current = index + texts.length - 1;
    }
    onChange(setOptionTexts(question, index, texts));
  }

  return (
    <View role="group" aria-label="Options" style={styles.list}>
      <AppText variant="label" color="onSurfaceVariant" aria-hidden>
        Options
      </AppText>
      {options.map((option, index) => (
        <View key={option.key} style={styles.option}>
          <View style={styles.input}>
            <AppTextInput
              {...AUTO_HEIGHT_PROPS}
              ref={input => {
                if (input && pendingFocusIndexRef.current === index) {
                  pendingFocusIndexRef.current = null;
                  input.focus();
                }
              }}
              label={`Option ${index + 1}`}
              placeholder={`Option ${index + 1}`}
              describedBy={errors.options && errorId}
              isInvalid={!!errors.options && option.text.trim() === ''}
              value={option.text}
              onChangeText={text => changeText(index, text)}
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove option ${index + 1}`}
            disabled={options.length <= LIMITS.minOptionCount}
            onPress={() =>
              onChange({ options: options.filter(other => other !== option) })
            }
          />
        </View>
      ))}
      <FieldError id={errorId} message={errors.options} />
      <Row style={styles.actions}>
        <Button
          variant="text"
          icon="add"
          label="Add option"
          disabled={options.length >= LIMITS.maxOptionCount}
          onPress={() => {
            pendingFocusIndexRef.current = options.length;
            onChange(insertOptions(question, options.length, ['']));
          }}
        />
        <Button
          variant="text"
          icon="paste"
          label="Paste options"
          onPress={() => setIsPasting(true)}
        />
      </Row>
      {isPasting && (
        <PasteOptionsSheet {...props} onClose={() => setIsPasting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
  input: { flex: 1 },
  actions: { gap: 0, marginHorizontal: -SPACING.sm },
});
