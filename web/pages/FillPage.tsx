import type { FillPageProps } from '@inkfield/core';
import { useMemo } from 'react';
import { Provider } from 'react-redux';
import RenderErrorBoundary from '../../src/components/RenderErrorBoundary';
import FillForm from '../../src/fill/FillForm';
import { ServicesContext } from '../../src/platform/ServicesContext';
import { fillServices } from '../../src/platform/web/fillServices';
import { fillStore, serverState } from '../fillStore';
import PageFormLayout from './PageFormLayout';

/** `sessionStorage` throws in a browser that blocks site data, which has no draft to restore either. */
function accessTabStorage<Result>(
  operation: (storage: Storage) => Result,
): Result | undefined {
  try {
    return operation(sessionStorage);
  } catch (error) {
    console.warn('sessionStorage is unavailable', error);
  }
}

export default function FillPage({ shareSlug, form }: FillPageProps) {
  const target = useMemo(() => ({ shareSlug }), [shareSlug]);
  const key = `responseId:${shareSlug}`;
  return (
    <ServicesContext value={fillServices}>
      <Provider store={fillStore} serverState={serverState}>
        <RenderErrorBoundary>
          <FillForm
            target={target}
            form={form}
            Layout={PageFormLayout}
            getResponseId={() =>
              accessTabStorage(storage => storage.getItem(key)) ?? undefined
            }
            onResponseChange={(responseId = '') =>
              accessTabStorage(storage => storage.setItem(key, responseId))
            }
          />
        </RenderErrorBoundary>
      </Provider>
    </ServicesContext>
  );
}
