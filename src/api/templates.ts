import type {
  FormDefinition,
  Template,
  TemplateCreation,
  TemplateInput,
  TemplateSummary,
} from '@inkfield/core';
import { baseApi } from './baseApi';

export type TemplateActionName = 'publish' | 'close' | 'duplicate' | 'restore';

function listTemplateTags(
  _result: unknown,
  _error: unknown,
  { id }: { id: string },
): ['TemplateList', { type: 'Template'; id: string }] {
  return ['TemplateList', { type: 'Template', id }];
}

export function getTemplateUrl(id: string): string {
  return `/templates/${encodeURIComponent(id)}`;
}

export const templatesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTemplates: build.query<TemplateSummary[], void>({
      query: () => ({
        url: '/templates',
        isCached: true,
        includesAllPages: true,
      }),
      providesTags: ['TemplateList'],
    }),
    listDeletedTemplates: build.query<TemplateSummary[], void>({
      query: () => ({
        url: '/templates',
        params: { deleted: true },
        includesAllPages: true,
      }),
      providesTags: ['TemplateList'],
    }),
    getTemplate: build.query<Template, string>({
      query: id => ({ url: getTemplateUrl(id), isCached: true }),
      providesTags: (_result, _error, id) => [{ type: 'Template', id }],
    }),
    getSharedForm: build.query<FormDefinition, string>({
      query: shareSlug => ({
        url: `/forms/${encodeURIComponent(shareSlug)}`,
        isCached: true,
      }),
    }),
    createTemplate: build.mutation<Template, TemplateCreation>({
      query: data => ({ url: '/templates', method: 'POST', data }),
      invalidatesTags: ['TemplateList'],
    }),
    updateTemplate: build.mutation<
      Template,
      TemplateInput & { id: string; version: number }
    >({
      query: ({ id, ...data }) => ({
        url: getTemplateUrl(id),
        method: 'PUT',
        data,
      }),
      invalidatesTags: listTemplateTags,
    }),
    runTemplateAction: build.mutation<
      Template,
      { id: string; action: TemplateActionName }
    >({
      query: ({ id, action }) => ({
        url: `${getTemplateUrl(id)}/${action}`,
        method: 'POST',
      }),
      invalidatesTags: listTemplateTags,
    }),
    setResponseNotifications: build.mutation<
      Template,
      { id: string; notifyOnResponse: boolean }
    >({
      query: ({ id, ...data }) => ({
        url: `${getTemplateUrl(id)}/notifications`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: listTemplateTags,
    }),
    deleteTemplate: build.mutation<null, string>({
      query: id => ({ url: getTemplateUrl(id), method: 'DELETE' }),
      invalidatesTags: ['TemplateList'],
    }),
  }),
});

export const {
  useListTemplatesQuery,
  useListDeletedTemplatesQuery,
  useGetTemplateQuery,
  useGetSharedFormQuery,
  useRunTemplateActionMutation,
  useSetResponseNotificationsMutation,
  useDeleteTemplateMutation,
} = templatesApi;
