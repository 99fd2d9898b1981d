export function createBrowserLocationAdapters() {
  return {};
}
