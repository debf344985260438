import { LIMITS, QUESTION_RULES, type QuestionSettings } from '@inkfield/core';
import { Fragment, type ReactNode } from 'react';
import { getNumberKeyboardType } from '../../components/numberKeyboard';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import OptionsEditor from './OptionsEditor';
import Stepper from './Stepper';
import type { EditorProps } from './types';

interface SettingEditor {
  /** True for a setting that is behind "More options". */
  isAdvanced: boolean;
  renderEditor: (props: EditorProps) => ReactNode;
}

function defineBoundEditor(
  name: 'minValue' | 'maxValue',
  label: string,
): SettingEditor {
  return {
    isAdvanced: true,
    renderEditor: ({ question, errors, onChange }) => (
      <TextField
        label={label}
        placeholder="No limit"
        keyboardType={getNumberKeyboardType(true)}
        autoComplete="off"
        error={errors[name]}
        value={question[name]}
        onChangeText={text => onChange({ [name]: text })}
      />
    ),
  };
}

const SETTING_EDITORS: Record<keyof QuestionSettings, SettingEditor> = {
  options: {
    isAdvanced: false,
    renderEditor: props => <OptionsEditor {...props} />,
  },
  allowOther: {
    isAdvanced: true,
    renderEditor: ({ question, onChange }) => (
      <SwitchRow
        label="Offer “Other”"
        hint="People can type their own answer."
        value={question.allowOther}
        onChange={allowOther => onChange({ allowOther })}
      />
    ),
  },
  ratingMax: {
    isAdvanced: false,
    renderEditor: ({ question, onChange }) => (
      <Stepper
        label="Highest rating"
        min={LIMITS.minRatingMax}
        max={LIMITS.maxRatingMax}
        value={question.ratingMax}
        onChange={ratingMax => onChange({ ratingMax })}
      />
    ),
  },
  minValue: defineBoundEditor('minValue', 'Minimum'),
  maxValue: defineBoundEditor('maxValue', 'Maximum'),
  maxPhotoCount: {
    isAdvanced: true,
    renderEditor: ({ question, onChange }) => (
      <Stepper
        label="Photos allowed"
        min={1}
        max={LIMITS.maxPhotoCount}
        value={question.maxPhotoCount}
        onChange={maxPhotoCount => onChange({ maxPhotoCount })}
      />
    ),
  },
};

/** Renders the basic or the advanced settings of the question's type. */
export default function SettingEditors({
  isAdvanced = false,
  ...editorProps
}: EditorProps & { isAdvanced?: boolean }) {
  return QUESTION_RULES[editorProps.question.type].settingNames
    .filter(name => SETTING_EDITORS[name].isAdvanced === isAdvanced)
    .map(name => (
      <Fragment key={name}>
        {SETTING_EDITORS[name].renderEditor(editorProps)}
      </Fragment>
    ));
}
