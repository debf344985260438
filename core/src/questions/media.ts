import { LIMITS } from '../limits';
import { validateTextLength } from '../text';
import type { MediaKind } from '../types/media';
import type { QuestionRules } from './rules';

function createMediaRules(mediaKinds: readonly MediaKind[]): QuestionRules {
  return {
    valueFields: ['mediaId'],
    settingNames: [],
    conditionOperators: ['isAnswered'],
    summaryKind: 'thumbnails',
    mediaKinds,
    validateValue: ({ mediaId, textValue }) =>
      mediaId
        ? validateTextLength(textValue, LIMITS.shortTextLength)
        : 'A caption needs a photo.',
    formatValue: ({ textValue }) => (textValue ? [textValue] : []),
  };
}

export const photoRules: QuestionRules = {
  ...createMediaRules(['photo', 'annotatedPhoto']),
  valueFields: ['mediaId', 'textValue'],
  settingNames: ['maxPhotoCount'],
};
export const videoRules = createMediaRules(['video']);
export const signatureRules = createMediaRules(['signature']);
