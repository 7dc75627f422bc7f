import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ServerInfo']>} */
export async function getServerInfo(serverUrl) {
  const { data } = await apiClient.get('/server-info', { baseURL: serverUrl });
  return data;
}

/**
 * @param {Schemas['SignInInput']} input
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function signIn(input) {
  const { data } = await apiClient.post('/auth/login', input);
  return data;
}

/**
 * @param {Schemas['ChallengeAnswer']} answer
 * @returns {Promise<string>} The session token.
 */
export async function answerChallenge(answer) {
  const { data } = await apiClient.post('/auth/mfa', answer);
  return data.token;
}

/** @param {Schemas['PasswordResetInput']} input */
export async function requestPasswordReset(input) {
  await apiClient.post('/auth/reset', input);
}

/** Revokes a session that this device has already ended. */
export async function signOut({ serverUrl, token }) {
  await apiClient.post('/auth/logout', undefined, {
    baseURL: serverUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
}
