export function createFakeLocationAdapters() {
  return {};
}
