import { getClientNetwork } from './clientNetwork.js';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:0:1::a', '2001:db8:0:1'],
  ['2001:DB8:0000:0001:1:2:3:4', '2001:db8:0:1'],
  [undefined, 'unknown'],
])('getClientNetwork maps %s to %s', (ip, expectedNetwork) => {
  expect(getClientNetwork({ ip })).toBe(expectedNetwork);
});
