import { countQuestions, type PremiumFeature } from '@inkfield/core';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { templatesApi } from '../../api/templates';
import { useSnackbar } from '../../components/Snackbar';
import type { ScreenProps } from '../../navigation/types';
import { useAppServices } from '../../platform/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { buildSaveRequest } from '../model/conversion';
import { listInvalidKeys, validateDetail } from '../model/validation';
import { builderActions, useBuilderStore } from './builderStore';

/** `base` fails on a version conflict, `latest` replaces the newer version, and `copy` creates a template. */
type SaveTarget = 'base' | 'latest' | 'copy';

/** `share` opens Share after saving; `publish` also publishes in between. */
type SaveIntent = 'save' | 'share' | 'publish';

interface SaveError {
  code?: string;
  message?: string;
}

export interface TemplateSaving {
  pendingIntent: SaveIntent | null;
  failure: (SaveError & { intent: SaveIntent; target: SaveTarget }) | null;
  clearFailure: () => void;
  /** Returns false, and shows the errors, if the template is not ready for `intent`. */
  validateTemplate: (intent: SaveIntent) => boolean;
  /** Resolves to whether every step succeeded. */
  saveTemplate: (intent: SaveIntent, target?: SaveTarget) => Promise<boolean>;
}

const FEATURES_BY_ERROR_CODE: Record<string, PremiumFeature | undefined> = {
  question_limit: 'questions',
  premium_required: 'sharedEditing',
};

const { createTemplate, getTemplate, runTemplateAction, updateTemplate } =
  templatesApi.endpoints;
const UNTRACKED = { track: false };

export function useTemplateSaving(): TemplateSaving {
  const store = useBuilderStore();
  const dispatch = useAppDispatch();
  const navigation =
    useNavigation<ScreenProps<'TemplateBuilder'>['navigation']>();
  const { generateUuid } = useAppServices();
  const showSnackbar = useSnackbar();
  const [pendingIntent, setPendingIntent] = useState<SaveIntent | null>(null);
  const [failure, setFailure] = useState<TemplateSaving['failure']>(null);
  // Kept until a save succeeds, so that Retry after a lost reply creates no second template.
  const idempotencyKeyRef = useRef<string>(null);

  function validateTemplate(intent: SaveIntent): boolean {
    const { title, description, questions } = store.getState().template;
    const invalidKeys = listInvalidKeys(questions);
    const key =
      (validateDetail('title', title) ??
      validateDetail('description', description))
        ? null
        : invalidKeys[0];
    if (key !== undefined) {
      store.dispatch(builderActions.validationFailed(invalidKeys));
      store.dispatch(builderActions.selectionChanged({ key }));
      return false;
    }
    if (intent === 'publish' && countQuestions(questions) === 0) {
      showSnackbar({ message: 'Add a question before you publish.' });
      return false;
    }
    return true;
  }

  async function sendEdits(target: SaveTarget): Promise<SaveError | undefined> {
    const { template, base: currentBase } = store.getState();
    const base = target === 'copy' ? null : currentBase;
    const latest =
      base && target === 'latest'
        ? await dispatch(
            getTemplate.initiate(base.templateId, {
              forceRefetch: true,
              subscribe: false,
            }),
          )
        : null;
    const { input, questionIds } = buildSaveRequest(
      template,
      base?.questionIds ?? {},
      generateUuid,
    );
    const idempotencyKey = (idempotencyKeyRef.current ??= generateUuid());
    const { data, error } = await (base
      ? dispatch(
          updateTemplate.initiate(
            {
              ...input,
              id: base.templateId,
              version: latest?.data?.version ?? base.version,
            },
            UNTRACKED,
          ),
        )
      : dispatch(
          createTemplate.initiate({ ...input, idempotencyKey }, UNTRACKED),
        ));
    if (data) {
      idempotencyKeyRef.current = null;
      store.dispatch(
        builderActions.saveSucceeded({
          base: { templateId: data.id, version: data.version, questionIds },
          // The user can go on typing while the request is in flight.
          isDirty: store.getState().template !== template,
        }),
      );
      navigation.setParams({ templateId: data.id });
    }
    return error;
  }

  async function sendRequests(
    intent: SaveIntent,
    target: SaveTarget,
  ): Promise<SaveError | undefined> {
    const { isDirty, base } = store.getState();
    const error = isDirty || !base ? await sendEdits(target) : undefined;
    const id = store.getState().base?.templateId;
    if (error || !id || intent !== 'publish') {
      return error;
    }
    const publication = await dispatch(
      runTemplateAction.initiate({ id, action: 'publish' }, UNTRACKED),
    );
    return publication.error;
  }

  async function saveTemplate(
    intent: SaveIntent,
    target: SaveTarget = 'base',
  ): Promise<boolean> {
    if (pendingIntent) {
      return false;
    }
    setFailure(null);
    if (!validateTemplate(intent)) {
      return false;
    }
    setPendingIntent(intent);
    const error = await sendRequests(intent, target);
    setPendingIntent(null);
    const { base } = store.getState();
    if (error || !base) {
      const feature = FEATURES_BY_ERROR_CODE[error?.code ?? ''] ?? null;
      store.dispatch(builderActions.upgradePromptToggled(feature));
      setFailure({ ...error, intent, target });
      return false;
    }
    if (target === 'copy') {
      showSnackbar({ message: 'Saved as a copy.' });
    }
    if (intent !== 'save' && navigation.isFocused()) {
      navigation.replace('Share', { templateId: base.templateId });
    }
    return true;
  }

  return {
    pendingIntent,
    failure,
    clearFailure: () => setFailure(null),
    validateTemplate,
    saveTemplate,
  };
}
