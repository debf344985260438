import type { SupportTicket } from '@inkfield/core';
import { baseApi } from './baseApi';

const supportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTickets: build.query<SupportTicket[], void>({
      query: () => ({
        url: '/support',
        isCached: true,
        includesAllPages: true,
      }),
      providesTags: ['Support'],
    }),
    createTicket: build.mutation<SupportTicket, { message: string }>({
      query: data => ({ url: '/support', method: 'POST', data }),
      invalidatesTags: ['Support'],
    }),
  }),
});

export const { useListTicketsQuery, useCreateTicketMutation } = supportApi;
