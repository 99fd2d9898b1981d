export function createNativeScannerAdapters() {
  return {};
}
