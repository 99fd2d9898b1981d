export function createNativeLocationAdapters() {
  return {};
}
