import { canEditTemplate, PREMIUM_MESSAGES } from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { usePlan } from '../api/account';
import { useGetTemplateQuery } from '../api/templates';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import { useSnackbar } from '../components/Snackbar';
import type { StackRoutes } from '../navigation/types';
import { useAppServices } from '../platform/ServicesContext';
import Builder from './Builder';
import {
  createBuilderStore,
  type BuilderStore,
  BuilderContext,
} from './state/builderStore';
import { copySavedTemplate, copyStarter } from './state/initialCopy';
import { getWorkingCopyKey, readWorkingCopy } from './state/workingCopy';

type BuilderLoaderProps = StackRoutes['TemplateBuilder'] & {
  userId: string;
  workingCopyId: string;
};

/** Opens the builder on the device's unsaved edits if there are any, or else on the saved template or a starter. */
export default function BuilderLoader({
  userId,
  workingCopyId,
  templateId,
  kind,
  starterId,
}: BuilderLoaderProps) {
  const { storage } = useAppServices();
  const showSnackbar = useSnackbar();
  const plan = usePlan();
  const query = useGetTemplateQuery(templateId ?? skipToken);
  const savedTemplate = query.currentData;
  const checkoutLink = useLinkProps({
    screen: 'Checkout',
    params: { feature: 'sharedEditing' },
  });
  // The first Save adds `templateId` to the route, which must not load the builder again.
  const [storageKey] = useState(() =>
    getWorkingCopyKey(userId, templateId ?? workingCopyId),
  );
  const [isStorageRead, setIsStorageRead] = useState(false);
  const [store, setStore] = useState<BuilderStore | null>(null);

  useEffect(() => {
    readWorkingCopy(storage, storageKey)
      .then(copy => {
        if (copy) {
          setStore(createBuilderStore(copy, true));
          showSnackbar({ message: 'Your unsaved changes were restored.' });
        }
      })
      .catch((error: unknown) =>
        console.warn(`Reading storageKey=${storageKey} failed`, error),
      )
      .finally(() => setIsStorageRead(true));
  }, [showSnackbar, storage, storageKey]);

  if (store) {
    return (
      <Provider context={BuilderContext} store={store}>
        <Builder
          userId={userId}
          workingCopyId={workingCopyId}
          savedTemplate={savedTemplate}
        />
      </Provider>
    );
  }
  if (isStorageRead && !templateId) {
    setStore(createBuilderStore(copyStarter(kind, starterId), false));
  } else if (
    isStorageRead &&
    savedTemplate &&
    (!plan || canEditTemplate(plan, savedTemplate))
  ) {
    setStore(createBuilderStore(copySavedTemplate(savedTemplate), false));
  }
  return (
    <Screen
      title={`${templateId ? 'Edit' : 'New'} ${savedTemplate?.kind ?? kind ?? 'form'}`}
    >
      {isStorageRead ? (
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="lock"
              title="Editing is locked"
              message={PREMIUM_MESSAGES.sharedEditing}
            >
              <Button icon="premium" label="Upgrade" {...checkoutLink} />
            </EmptyState>
          )}
        </QueryBoundary>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
