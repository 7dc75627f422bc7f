import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Session'][]>} */
export async function listSessions() {
  const { data } = await apiClient.get('/sessions');
  return data.items;
}

/** A session that is already gone counts as revoked. */
export async function revokeSession(sessionId) {
  await apiClient.delete(`/sessions/${sessionId}`).catch((error) => {
    if (error.code !== 'not_found') {
      throw error;
    }
  });
}

export async function revokeOtherSessions() {
  await apiClient.delete('/sessions');
}

/** @param {Schemas['PasswordProof']} proof */
export async function verifyPassword(proof) {
  await apiClient.post('/me/password/verify', proof);
}

/** @param {Schemas['PasswordChange']} change */
export async function changePassword(change) {
  await apiClient.post('/me/password', change);
}

/** @returns {Promise<Schemas['TwoFactorStatus']>} */
export async function getTwoFactorStatus() {
  const { data } = await apiClient.get('/me/two-factor');
  return data;
}

/**
 * @param {Schemas['PasswordProof']} proof
 * @returns {Promise<Schemas['TwoFactorEnrollment']>}
 */
export async function startTwoFactorEnrollment(proof) {
  const { data } = await apiClient.post('/me/two-factor/enroll', proof);
  return data;
}

/**
 * @param {Schemas['EnrollmentConfirmation']} confirmation
 * @returns {Promise<Schemas['RecoveryCodes']>}
 */
export async function enableTwoFactor(confirmation) {
  const { data } = await apiClient.post('/me/two-factor/enable', confirmation);
  return data;
}

/**
 * @param {Schemas['TwoFactorProof']} proof
 * @returns {Promise<Schemas['RecoveryCodes']>}
 */
export async function regenerateRecoveryCodes(proof) {
  const { data } = await apiClient.post('/me/two-factor/recovery-codes', proof);
  return data;
}

/** @param {Schemas['TwoFactorProof']} proof */
export async function disableTwoFactor(proof) {
  await apiClient.post('/me/two-factor/disable', proof);
}
