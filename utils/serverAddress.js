const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const DIRECTION_MARK_PATTERN = /\p{Cf}/gu;

/** Returns the origin of a typed address or pasted link, or null. The default scheme is HTTPS. */
export function parseServerAddress(text) {
  const address = text.normalize('NFKC').replace(DIRECTION_MARK_PATTERN, '').trim().toLowerCase();
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    // A username means that the text is an email address, or a link that disguises its host.
    return ['https:', 'http:'].includes(url.protocol) && !url.username ? url.origin : null;
  } catch {
    return null;
  }
}

export function isSecureServerUrl(serverUrl) {
  return serverUrl.startsWith('https://');
}

/** Omits the default scheme, so that `parseServerAddress` gives `serverUrl` back. */
export function formatServerAddress(serverUrl) {
  return serverUrl.replace('https://', '');
}
