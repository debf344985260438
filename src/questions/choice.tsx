import { OTHER_LABEL } from '@inkfield/core';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import AppTextInput from '../components/AppTextInput';
import ChoiceRow from '../components/ChoiceRow';
import { SPACING } from '../theme';
import ClearSelectionButton from './ClearSelectionButton';
import TextAnswer from './TextAnswer';
import type { QuestionInputProps, QuestionView } from './types';

function ChoiceInput(props: QuestionInputProps) {
  const { question, values, onChange, accessibility } = props;
  const groupId = useId();
  const { options = [] } = question;
  // "Other" is checked while `textValue` is defined, even if it is empty.
  const { choiceValues = [], textValue } = values[0] ?? {};
  const isOtherChecked = textValue !== undefined;
  const isSingle = question.type === 'singleChoice';
  const role = isSingle ? 'radio' : 'checkbox';

  const toggleOption = (toggledOption: string): void =>
    onChange([
      isSingle
        ? { choiceValues: [toggledOption] }
        : {
            choiceValues: options.filter(
              option =>
                choiceValues.includes(option) !== (option === toggledOption),
            ),
            textValue,
          },
    ]);

  const setOtherText = (otherText: string | undefined): void =>
    onChange([
      { choiceValues: isSingle ? [] : choiceValues, textValue: otherText },
    ]);

  return (
    <>
      <View
        role={isSingle ? 'radiogroup' : 'group'}
        aria-label={accessibility.label}
        aria-describedby={accessibility.describedBy}
        style={styles.options}
      >
        {options.map(option => (
          <ChoiceRow
            key={option}
            role={role}
            groupName={groupId}
            label={option}
            isChecked={choiceValues.includes(option)}
            onToggle={() => toggleOption(option)}
          />
        ))}
        {question.allowOther && (
          <ChoiceRow
            role={role}
            groupName={groupId}
            label={OTHER_LABEL}
            isChecked={isOtherChecked}
            onToggle={() => setOtherText(isOtherChecked ? undefined : '')}
          />
        )}
      </View>
      {isOtherChecked && (
        <AppTextInput
          {...accessibility}
          label="Your own answer"
          placeholder="Your own answer"
          autoComplete="off"
          value={textValue}
          onChangeText={setOtherText}
        />
      )}
      {isSingle && <ClearSelectionButton {...props} />}
    </>
  );
}

export const singleChoiceView: QuestionView = {
  title: 'Single choice',
  icon: 'singleChoice',
  Input: ChoiceInput,
  AnswerView: TextAnswer,
};

export const multiChoiceView: QuestionView = {
  ...singleChoiceView,
  title: 'Multiple choice',
  icon: 'multiChoice',
};

const styles = StyleSheet.create({ options: { gap: SPACING.xs } });
