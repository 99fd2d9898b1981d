export function createBrowserMediaAdapters() {
  return {};
}
