import { onlineManager } from '@tanstack/react-query';
import { AxiosError, create, isAxiosError, isCancel } from 'axios';

import { endSession, useSessionStore } from '../store/sessionStore';
import { markWorkspaceAccessLost, useWorkspaceStore } from '../store/workspaceStore';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

const SESSION_END_CODES = ['session_revoked', 'session_expired', 'unauthenticated'];

/** Rejects with an ApiError. A request that sets `baseURL` gets no stored credentials. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  allowAbsoluteUrls: false,
  transitional: { clarifyTimeoutError: true },
});

function prepareRequest(config) {
  if (config.baseURL) {
    return config;
  }
  const { serverUrl, token } = useSessionStore.getState();
  const { workspaceId } = useWorkspaceStore.getState();
  config.baseURL = serverUrl;
  config.isSentOffline = !onlineManager.isOnline();
  if (token && !config.headers.has('Authorization')) {
    config.headers.set('Authorization', `Bearer ${token}`);
  }
  if (workspaceId && !config.headers.has('X-Workspace')) {
    config.headers.set('X-Workspace', workspaceId);
  }
  return config;
}

function hasCurrentToken({ headers }) {
  return headers.get('Authorization') === `Bearer ${useSessionStore.getState().token}`;
}

function hasCurrentWorkspace({ headers }) {
  return headers.get('X-Workspace') === useWorkspaceStore.getState().workspaceId;
}

function handleResponse(response) {
  const { config } = response;
  // Going online refetches every query. If a response from that same batch counted too, one
  // endpoint that keeps failing would cause a request loop.
  if (config.isSentOffline) {
    onlineManager.setOnline(true);
  }
  // A write still resolves, because its caller must learn that the server committed it.
  if (
    config.method === 'get' &&
    config.headers.has('X-Workspace') &&
    !hasCurrentWorkspace(config)
  ) {
    throw new ApiError({
      code: 'canceled',
      message: `GET ${config.url} answered after its workspace became inactive`,
    });
  }
  return response;
}

function convertAxiosError(error) {
  const { message, response } = error;
  if (isCancel(error)) {
    return new ApiError({ code: 'canceled', message });
  }
  if (!response) {
    const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
    return new ApiError({ code, message });
  }
  return new ApiError({
    code: 'unexpected_response',
    message,
    ...response.data?.error,
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

function handleFailure(error) {
  if (!isAxiosError(error)) {
    throw error;
  }
  const { config } = error;
  const apiError = convertAxiosError(error);
  const { code, status } = apiError;
  if (apiError.isNetworkError && config.baseURL === useSessionStore.getState().serverUrl) {
    onlineManager.setOnline(false);
  }
  if (status === 401 && SESSION_END_CODES.includes(code) && hasCurrentToken(config)) {
    endSession(code);
  }
  if (status === 403 && code === 'not_a_member' && hasCurrentWorkspace(config)) {
    markWorkspaceAccessLost();
  }
  throw apiError;
}

// Synchronous, so that a request belongs to the workspace that was active at the call.
apiClient.interceptors.request.use(prepareRequest, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleFailure);
