export function createPublicServices() {
  return {};
}
