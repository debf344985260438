import type { FormDefinition } from '@inkfield/core';
import { useMemo } from 'react';
import { useGetAccountQuery, usePlan } from '../api/account';
import { useGetTemplateQuery } from '../api/templates';
import FormScreen from '../fill/FormScreen';
import type { ScreenProps } from '../navigation/types';
import { selectResponse } from '../queue/selectors';
import SubmittedResponseLink from '../records/SubmittedResponseLink';
import { useAppSelector } from '../store/hooks';

export default function FillScreen({ navigation, route }: ScreenProps<'Fill'>) {
  const { templateId, responseId } = route.params;
  const query = useGetTemplateQuery(templateId);
  const { data: user } = useGetAccountQuery();
  const logoUrl = (usePlan() === 'premium' && user?.logoUrl) || null;
  const target = useMemo(() => ({ templateId }), [templateId]);
  const submittedId = useAppSelector(state => {
    const response = selectResponse(state, responseId);
    return response?.status === 'submitted' ? response.serverId : undefined;
  });
  const template = query.currentData;
  const form = useMemo((): FormDefinition | undefined => {
    if (!template) {
      return undefined;
    }
    const { kind, title, description, version, questions } = template;
    return { kind, title, description, version, questions, logoUrl };
  }, [template, logoUrl]);
  return (
    <FormScreen
      key={templateId}
      target={target}
      query={{ ...query, data: form }}
      responseId={responseId}
      actions={
        !!submittedId && <SubmittedResponseLink responseId={submittedId} />
      }
      onResponseChange={id => navigation.setParams({ responseId: id })}
    />
  );
}
