export function createLiveServices() {
  return {};
}
