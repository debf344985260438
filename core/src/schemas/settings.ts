import { object } from 'yup';
import { LIMITS } from '../limits';
import { countCharacters } from '../text';
import { displayNameField, newPasswordField } from './account';
import { createTextField, stringField } from './fields';

export const profileSchema = object({ displayName: displayNameField });

export const passwordChangeSchema = object({
  currentPassword: stringField,
  newPassword: newPasswordField,
});

export const supportTicketSchema = object({
  message: createTextField(LIMITS.maxSupportMessageLength)
    .default('')
    .test(
      'minLength',
      `Describe the problem in at least ${LIMITS.minSupportMessageLength} characters.`,
      message => countCharacters(message) >= LIMITS.minSupportMessageLength,
    ),
});
