export function createFakeScannerAdapters() {
  return {};
}
