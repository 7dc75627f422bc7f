import { signOut } from './auth';

const STORAGE_KEY = 'pending-sign-outs';
// Keeps the stored value under secure storage's limit of 2,048 bytes.
const MAX_PENDING_COUNT = 5;

async function readPendingSignOuts(secureStorage) {
  return JSON.parse(await secureStorage.getItem(STORAGE_KEY)) ?? [];
}

async function updatePendingSignOuts(secureStorage, update) {
  const sessions = update(await readPendingSignOuts(secureStorage)).slice(-MAX_PENDING_COUNT);
  await (sessions.length > 0
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(sessions))
    : secureStorage.removeItem(STORAGE_KEY));
}

async function sendSignOut(secureStorage, session) {
  const isRevoked = await signOut(session).then(
    () => true,
    (error) => error.status === 401,
  );
  if (isRevoked) {
    await updatePendingSignOuts(secureStorage, (sessions) =>
      sessions.filter(({ token }) => token !== session.token),
    );
  }
}

/** Keeps only what revoking the session requires. */
export function addPendingSignOut(secureStorage, { serverUrl, token }) {
  return updatePendingSignOuts(secureStorage, (sessions) => [...sessions, { serverUrl, token }]);
}

/** Revokes each pending session. One whose server does not confirm stays for the next call. */
export async function sendPendingSignOuts(secureStorage) {
  for (const session of await readPendingSignOuts(secureStorage)) {
    await sendSignOut(secureStorage, session);
  }
}
