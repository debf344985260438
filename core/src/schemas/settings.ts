import { object } from 'yup';
import { LIMITS } from '../limits';
import { countCharacters } from '../text';
import { STORE_NAMES } from '../types/account';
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

export const receiptSchema = object({
  storeName: stringField.oneOf(STORE_NAMES).required(),
  // An App Store token holds three certificates, and is about 6,000 characters long.
  purchaseToken: stringField.max(32_000).required(),
});
