import { create } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/timing';

const NETWORK_ERROR_MESSAGE = 'Can’t reach Chalkup. Check your connection and try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** A failed request. `status` is null when no response arrived. `message` is for the player. */
export class ApiError extends Error {
  constructor(response) {
    const error = response?.data?.error;
    super(error?.message ?? (response ? UNKNOWN_ERROR_MESSAGE : NETWORK_ERROR_MESSAGE));
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = error?.code ?? (response ? 'server_error' : 'network_error');
    this.fields = error?.fields ?? {};
    this.reason = error?.reason;
  }

  get isSubscriptionRequired() {
    return this.code === 'subscription_required';
  }

  get isRetryable() {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let configuration;

/**
 * @param {{
 *   baseUrl: string,
 *   getToken: () => string | null,
 *   onUnauthorized: () => void,
 *   onReachabilityChange: (isReachable: boolean) => void,
 *   crashReporter: import('../services/crashReporter').CrashReporter,
 * }} newConfiguration
 */
export function configureApiClient(newConfiguration) {
  configuration = newConfiguration;
}

export function getApiConfiguration() {
  return configuration;
}

/**
 * Sends an authenticated request and returns the response's body.
 * @param {'GET' | 'POST' | 'PATCH' | 'DELETE'} method
 * @param {string} url
 * @param {import('axios').AxiosRequestConfig} [options]
 * @throws {ApiError}
 */
export async function sendRequest(method, url, options) {
  const { baseUrl, getToken, onUnauthorized, onReachabilityChange, crashReporter } = configuration;
  const token = getToken();
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const response = await httpClient.request({
      method,
      url,
      baseURL: baseUrl,
      headers,
      ...options,
    });
    onReachabilityChange(true);
    return response.data;
  } catch ({ response }) {
    onReachabilityChange(Boolean(response));
    // A late refusal of an earlier token must not end the current session.
    if (response?.status === 401 && token === getToken()) onUnauthorized();
    const error = new ApiError(response);
    crashReporter.reportFailedRequest({ method, url, status: error.status, code: error.code });
    throw error;
  }
}

/**
 * Returns the cursor of the page after `page`, or null on the last page.
 * @param {{next: string | null}} page
 * @returns {string | null}
 */
export function getNextCursor(page) {
  return page.next && new URL(page.next).searchParams.get('cursor');
}
