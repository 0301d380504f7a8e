import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import mapValues from 'lodash/mapValues';
import { useSession } from '@/stores/session';
import { serverAddress } from '@/stores/settings';
import { type Refusal, toRefusal } from './refusal';

// The API uses no cookie, and a browser is slow to look for one before each call.
const http = axios.create({ timeout: 15_000, withXSRFToken: false });

axiosRetry(http, {
  retries: 0,
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
  retryCondition: (error) => !isCancel(error) && isRetryableError(error),
});

const refusalListeners = new Set<(refusal: Refusal) => void>();

/** Hears of every refusal of a call made in the current session. Returns a function that stops it. */
export function onSessionRefusal(listener: (refusal: Refusal) => void): () => void {
  refusalListeners.add(listener);
  return () => refusalListeners.delete(listener);
}

const toParameter = (value: unknown): unknown => {
  const joined = Array.isArray(value) ? value.join(',') : value;
  return joined === '' ? undefined : joined;
};

/** Resolves with the reply's body, or rejects with a `Refusal`. A list in `params` is sent comma-separated. */
export async function request<Reply>({ headers, params, ...config }: AxiosRequestConfig): Promise<Reply> {
  const { session } = useSession.getState();
  try {
    const { data } = await http.request<Reply>({
      baseURL: `${session?.server ?? serverAddress()}/api`,
      headers: { ...(session && { Authorization: `Bearer ${session.accessToken}` }), ...headers },
      params: mapValues(params, toParameter),
      ...config,
    });
    onlineManager.setOnline(true);
    return data;
  } catch (error) {
    if (!isAxiosError(error) || config.signal?.aborted) throw error;
    const refusal = toRefusal(error);
    onlineManager.setOnline(refusal.code !== 'unreachable');
    if (session && session.accessToken === useSession.getState().session?.accessToken) {
      for (const listener of refusalListeners) listener(refusal);
    }
    throw refusal;
  }
}
