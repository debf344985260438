import type { Question, QuestionType } from '@inkfield/core';
import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createNativeServices } from '../../src/platform/native';
import { ServicesContext } from '../../src/platform/ServicesContext';
import QuestionCard from '../../src/questions/QuestionCard';
import type { DraftValue } from '../../src/questions/types';
import { buildQuestion } from '../factories';

/** Renders one question with the phone's adapters and no server. */
export async function renderQuestion(
  type: QuestionType,
  overrides?: Partial<Question>,
): Promise<{ getValues: () => DraftValue[] }> {
  const question = buildQuestion(type, overrides);
  const services = createNativeServices({
    serverUrl: '',
    billing: createFakeBilling(),
  });
  let emittedValues: DraftValue[] = [];

  function ControlledQuestion() {
    const [values, setValues] = useState(emittedValues);
    return (
      <QuestionCard
        question={question}
        values={values}
        onChange={nextValues => {
          emittedValues = nextValues;
          setValues(nextValues);
        }}
      />
    );
  }

  await render(
    <ServicesContext value={services}>
      <ControlledQuestion />
    </ServicesContext>,
  );
  return { getValues: () => emittedValues };
}
