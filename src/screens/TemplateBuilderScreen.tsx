import { useEffect } from 'react';
import BuilderLoader from '../builder/BuilderLoader';
import LoadingState from '../components/LoadingState';
import type { ScreenProps } from '../navigation/types';
import { useAppServices } from '../platform/ServicesContext';
import { useSession } from '../store/hooks';

export default function TemplateBuilderScreen({
  route,
  navigation,
}: ScreenProps<'TemplateBuilder'>) {
  const { generateUuid } = useAppServices();
  const session = useSession();
  // A URL without an ID or a query has no `params`.
  const params = { ...route.params };
  const workingCopyId = params.workingCopyId ?? params.templateId;

  // The ID is in the URL, so that a reload finds the edits and two tabs do not share them.
  useEffect(() => {
    if (!workingCopyId) {
      navigation.setParams({ workingCopyId: generateUuid() });
    }
  }, [generateUuid, navigation, workingCopyId]);

  return session && workingCopyId ? (
    <BuilderLoader
      key={workingCopyId}
      {...params}
      userId={session.userId}
      workingCopyId={workingCopyId}
    />
  ) : (
    <LoadingState />
  );
}
