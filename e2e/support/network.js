import { SERVER_URL } from './environment';

// In this file, `path` is an exact API path without the query, or a RegExp for one. Each function
// resolves with a function that restores the route.

export async function interceptRequests(page, path, handleRoute) {
  const matchesUrl = ({ origin, pathname }) =>
    origin === SERVER_URL && (path instanceof RegExp ? path.test(pathname) : pathname === path);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

export function holdRequests(page, path) {
  return interceptRequests(page, path, () => {});
}

export function stubResponse(page, path, json, status = 200) {
  return interceptRequests(page, path, (route) => route.fulfill({ status, json }));
}

export function failRequests(page, path, status = 500, code = 'internal_error') {
  return stubResponse(page, path, { error: { code, message: code } }, status);
}
