import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { isAxiosError } from 'axios';
import type { AppEnvironment } from '../../contexts/EnvironmentContext';
import { sessionExpired, type SessionState } from '../../store/sessionSlice';
import type { ErrorCode, ErrorResponse } from './generatedApi';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface ApiError {
  code: ErrorCode | 'network_unreachable' | 'request_timeout';
  fieldErrors?: ErrorResponse['fieldErrors'];
  blockingDate?: ErrorResponse['blockingDate'];
}

interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
  if (error.code === 'ECONNABORTED') return { code: 'request_timeout' };
  if (!error.response) return { code: 'network_unreachable' };
  // A proxy's error page has no `code`.
  const { code = 'internal_error', fieldErrors, blockingDate } = error.response.data ?? {};
  return { code, fieldErrors, blockingDate };
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, params, body },
  { dispatch, getState, extra },
) => {
  // RTK Query cannot know the store's types; createAppStore supplies both values.
  const { apiUrl } = extra as AppEnvironment;
  const getToken = (): string | null => (getState() as { session: SessionState }).session.token;

  const token = getToken();
  const isUpload = body instanceof FormData;
  try {
    const response = await axios.request<unknown>({
      baseURL: apiUrl,
      url,
      method,
      params,
      paramsSerializer: { indexes: null },
      data: body,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Content-Type': isUpload ? 'multipart/form-data' : 'application/json',
      },
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    });
    return { data: response.data };
  } catch (cause) {
    const error = convertToApiError(cause);
    // A late response to an earlier session must not end the current one.
    if (error.code === 'unauthenticated' && token && token === getToken()) {
      dispatch(sessionExpired());
    }
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
