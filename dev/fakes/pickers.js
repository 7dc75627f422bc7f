export function createFakePickers() {
  return {};
}
