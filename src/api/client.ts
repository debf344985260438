import axios, { isAxiosError } from 'axios';
import {
  interpretReply,
  NETWORK_ERROR,
  TIMEOUT_ERROR,
  type RequestResult,
} from './requestError';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface ServerAccess {
  serverUrl: string;
  /** Absent for a guest. */
  token?: string;
}

export async function sendRequest<Data>(
  { serverUrl, token }: ServerAccess,
  request: ApiRequest,
): Promise<RequestResult<Data>> {
  try {
    const { status, data } = await axios.request<string>({
      ...request,
      baseURL: serverUrl,
      headers: {
        ...request.headers,
        Authorization: token && `Bearer ${token}`,
      },
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
      transitional: { clarifyTimeoutError: true, forcedJSONParsing: false },
    });
    return interpretReply({ status, bodyText: data });
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    return {
      error: error.code === 'ETIMEDOUT' ? TIMEOUT_ERROR : NETWORK_ERROR,
    };
  }
}
