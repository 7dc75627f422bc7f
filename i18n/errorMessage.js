import i18n from './index';

const STATUS_FALLBACK_CODES = {
  400: 'validation_failed',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'request_too_large',
  422: 'validation_failed',
  429: 'rate_limited',
};

function getFallbackCode(status) {
  return status >= 500 ? 'internal_error' : (STATUS_FALLBACK_CODES[status] ?? 'unknown');
}

/**
 * Returns the text for any error: the key `errors.<code>` of any namespace, interpolated with the
 * error's `details`, or else a general text for the HTTP status. `preferredNamespace` decides if
 * several namespaces define the code.
 */
export function getErrorMessage(error, preferredNamespace = 'errors') {
  return i18n.t([`errors.${error?.code}`, `errors.${getFallbackCode(error?.status)}`], {
    ns: [preferredNamespace, 'errors', ...i18n.options.ns],
    replace: { ...error?.details },
  });
}
