const EXTENSION_PATTERN = /\p{L}+|#/u;

/** Escapes both parts of `address`, so that a "?" or "&" in it adds no header or recipient. */
export function createMailtoUrl(address) {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

/** Drops separators. An extension follows a comma, which dialers treat as a pause. */
export function createTelUrl(phoneNumber) {
  return `tel:${phoneNumber.replace(EXTENSION_PATTERN, ',').replace(/[^\d+,]/g, '')}`;
}
