export function createFakeScreenPrivacy() {
  return {};
}
