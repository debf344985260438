import { object } from 'yup';
import { LIMITS } from '../limits';
import { normalizeDigits } from '../parseNumber';
import { createTextField, stringField } from './fields';

const emailField = createTextField(LIMITS.emailLength)
  .transform((value: unknown) =>
    typeof value === 'string' ? value.toLowerCase() : value,
  )
  .email('Enter an e-mail address such as name@example.com.')
  .required('Enter your e-mail address.');

export const displayNameField = createTextField(LIMITS.nameLength).required(
  'Enter your name.',
);

export const newPasswordField = stringField
  .required('Enter a password.')
  .min(
    LIMITS.minPasswordLength,
    `Use a password of at least ${LIMITS.minPasswordLength} characters.`,
  )
  .max(
    LIMITS.maxPasswordLength,
    `Use a password of at most ${LIMITS.maxPasswordLength} characters.`,
  );

export const signUpSchema = object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
});

export const passwordSignInSchema = object({
  email: emailField,
  password: stringField.required('Enter your password.'),
});

export const codeRequestSchema = object({ email: emailField });

const CODE_MESSAGE = `Enter the ${LIMITS.codeLength}-digit code from the e-mail.`;

export const codeSignInSchema = object({
  email: emailField,
  code: stringField
    .transform((value: unknown) =>
      typeof value === 'string'
        ? normalizeDigits(value).replace(/[\s-]/g, '')
        : value,
    )
    .matches(new RegExp(`^\\d{${LIMITS.codeLength}}$`), {
      message: CODE_MESSAGE,
      excludeEmptyString: true,
    })
    .required(CODE_MESSAGE),
});
