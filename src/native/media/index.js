export function createNativeMediaAdapters() {
  return {};
}
