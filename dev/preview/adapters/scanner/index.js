export function createBrowserScannerAdapters() {
  return {};
}
