export function createFakePush() {
  return {};
}
