import { isAxiosError, isCancel, type AxiosResponse } from 'axios';

import { client } from './generated/client.gen';
import { expireSession, useSessionStore } from '../../stores/sessionStore';
import type { ErrorResponse } from '../../types/api';
import { AppError } from '../../utils/errors';
import { synchronizeClock } from '../../utils/serverClock';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The device time at which the request was sent. */
    sentAt?: number;
  }
}

const REQUEST_TIMEOUT_MS = 15_000;

/** Options that bind a call to one server and token, whoever is signed in when it is sent. */
export interface Credentials {
  baseURL: string;
  auth: string;
}

function checkResponse(response: AxiosResponse): AxiosResponse {
  // A captive portal answers any request with 200 and a page, which must not count as delivery.
  const isJson = String(response.headers['content-type']).includes('json');
  if (response.status !== 204 && !isJson) throw new AppError('network');
  synchronizeClock(String(response.headers.date), response.config.sentAt ?? 0);
  return response;
}

function convertError(error: unknown): never {
  if (isCancel(error) || !isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
  if (!error.response) throw new AppError('network');

  const { status, data, config } = error.response;
  if (status === 401) expireSession(String(config.headers.Authorization).replace('Bearer ', ''));
  throw new AppError(data?.code ?? `http_${status}`, status, data?.fieldErrors);
}

client.setConfig({ timeout: REQUEST_TIMEOUT_MS });
client.instance.interceptors.request.use((config) => ({ ...config, sentAt: Date.now() }));
client.instance.interceptors.response.use(checkResponse, convertError);

useSessionStore.subscribe(({ session }) => {
  client.setConfig({ baseURL: session?.serverUrl, auth: session?.token });
});
