export function createMediaServices() {
  return {};
}
