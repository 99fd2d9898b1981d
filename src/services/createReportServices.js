export function createReportServices() {
  return {};
}
