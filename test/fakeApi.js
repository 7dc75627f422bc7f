import { AxiosError } from 'axios';

class FailureResponse {
  constructor(fields) {
    Object.assign(this, fields);
  }
}

export const NETWORK_ERROR = new FailureResponse({ axiosCode: AxiosError.ERR_NETWORK });
export const TIMEOUT = new FailureResponse({ axiosCode: AxiosError.ETIMEDOUT });

export function createErrorResponse(status, code, { field, details, retryAfterSeconds } = {}) {
  return new FailureResponse({
    response: {
      status,
      headers: retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : {},
      data: { error: { code, message: code, field, details } },
    },
  });
}

const responders = new Map();
let requests = [];

/** A route is a method and a literal path: "GET /tickets/ticket-1". Other routes answer 404. */
export const fakeApi = {
  /** `responder` is a body, a failure, or a function of the request that resolves with either. */
  on(route, responder) {
    responders.set(route, responder);
  },
  hasRoute: (route) => responders.has(route),
  /** @returns {{route: string, params: object, body: unknown, headers: object}[]} */
  getRequests: (route) => requests.filter((request) => !route || request.route === route),
  reset() {
    responders.clear();
    requests = [];
  },
};

/** The axios adapter behind `fakeApi`. The client's interceptors run as they do in the app. */
export async function handleRequest(config) {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const request = {
    route,
    baseURL: config.baseURL,
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
    onUploadProgress: config.onUploadProgress,
  };
  requests.push(request);

  const responder = responders.has(route)
    ? responders.get(route)
    : createErrorResponse(404, 'not_found');
  const result = await (typeof responder === 'function' ? responder(request) : responder);
  if (result instanceof FailureResponse) {
    const response = result.response && { ...result.response, config };
    throw new AxiosError(`${route} failed`, result.axiosCode, config, null, response);
  }
  return { status: result === undefined ? 204 : 200, headers: {}, data: result, config };
}
