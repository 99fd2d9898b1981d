export function createLookupServices() {
  return {};
}
