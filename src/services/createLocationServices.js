export function createLocationServices() {
  return {};
}
