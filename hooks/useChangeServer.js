import { ApiError } from '../api/ApiError';
import { getServerInfo } from '../api/auth';
import { setServerUrl } from '../store/sessionStore';
import { isSecureServerUrl, parseServerAddress } from '../utils/serverAddress';
import { useCredentialMutation } from './useCredentialMutation';

const PRODUCT_NAME = 'covedesk';

function createAddressError(code) {
  return new ApiError({ code, field: 'address' });
}

async function checkServer(serverUrl) {
  const serverInfo = await getServerInfo(serverUrl).catch((error) => {
    const isUnreachable = error.isNetworkError || error.status >= 500;
    throw createAddressError(isUnreachable ? 'server_unreachable' : 'server_unrecognized');
  });
  if (serverInfo?.product !== PRODUCT_NAME) {
    throw createAddressError('server_unrecognized');
  }
}

async function changeServer({ address }) {
  const serverUrl = parseServerAddress(address);
  if (!serverUrl) {
    throw createAddressError('server_address_invalid');
  }
  if (!__DEV__ && !isSecureServerUrl(serverUrl)) {
    throw createAddressError('server_address_insecure');
  }
  await checkServer(serverUrl);
  setServerUrl(serverUrl);
}

/** Saves `address` only if a Covedesk server answers there. */
export function useChangeServer() {
  return useCredentialMutation({ mutationFn: changeServer });
}
