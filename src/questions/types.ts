import type {
  DisplayLocale,
  InputValue,
  Question,
  RecordAnswer,
} from '@inkfield/core';
import type { ComponentType } from 'react';
import type { AppIconName } from '../components/AppIcon';
import type { AppTextInputProps } from '../components/AppTextInput';
import type { InputAccessibility } from '../components/Field';
import type { LocalMedia } from '../platform/mediaFiles';

export interface DraftValue extends InputValue {
  /** The file behind `mediaId`. It is in app storage before the value is emitted. */
  localMedia?: LocalMedia;
}

/** Inputs are controlled and know nothing of drafts, so the builder's preview uses them too. */
export interface QuestionInputProps {
  question: Question;
  /** Empty when unanswered; several items only for photos. */
  values: readonly DraftValue[];
  onChange: (values: DraftValue[]) => void;
  accessibility: InputAccessibility;
  /** Receives the text input of a type that has one, so that an invalid answer can be focused. */
  inputRef?: AppTextInputProps['ref'];
}

export interface AnswerViewProps {
  question: Question;
  /** At least one item; the caller renders unanswered questions. */
  answers: readonly RecordAnswer[];
  /** Set where the server renders for a viewer; otherwise the device's locale applies. */
  displayLocale?: DisplayLocale;
  /** Opens an image full screen. Absent on the record page, which runs no script. */
  onOpenImage?: (answer: RecordAnswer) => void;
}

export interface QuestionView {
  /** The type's name in the builder. */
  title: string;
  icon: AppIconName;
  Input: ComponentType<QuestionInputProps>;
  AnswerView: ComponentType<AnswerViewProps>;
}
