import * as core from './index.js';

test.each([
  'calculatePolygonArea',
  'parseDate',
  'parseNumber',
  'validateCompanyUid',
  'validateIban',
  'validatePolygon',
  'validateResponse',
])('the public interface includes %s', functionName => {
  expect(core).toHaveProperty(functionName, expect.any(Function));
});
