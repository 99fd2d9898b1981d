import {
  generateSessionCode,
  isSessionCode,
  normalizeSessionCode,
  parseSessionCodeInput,
} from './sessionCode.js';

test('generateSessionCode draws each of the six characters from the random source', () => {
  const randomIntegers = [0, 30, 8, 9, 10, 23];

  expect(generateSessionCode(() => randomIntegers.shift())).toBe('A9JKM2');
});

test.each(['k7m4qx', ' K7M 4QX ', 'k7m-4qx', 'K7M\u00a04QX\n'])(
  'normalizeSessionCode reads %j as K7M4QX',
  text => {
    expect(normalizeSessionCode(text)).toBe('K7M4QX');
  },
);

test('isSessionCode accepts six characters of the alphabet', () => {
  expect(isSessionCode('K7M4QX')).toBe(true);
});

test.each(['K7M4Q', 'K7M4QXA', 'K7M4Q0', 'K7M4QO', 'K7M4Q1', 'K7M4QI', 'K7M4QL'])(
  'isSessionCode refuses %s',
  code => {
    expect(isSessionCode(code)).toBe(false);
  },
);

test.each([
  'https://forms.example.ch/api/join/k7m4qx',
  'constata://open/forms.example.ch/join/K7M4QX',
  'Join my session:\nhttps://forms.example.ch/api/join/K7M4QX',
])('parseSessionCodeInput reads the code and the host from %j', text => {
  expect(parseSessionCodeInput(text)).toEqual({ code: 'K7M4QX', instanceHost: 'forms.example.ch' });
});

test('parseSessionCodeInput keeps the first six characters of a typed code', () => {
  expect(parseSessionCodeInput('k7m 4qxz')).toEqual({ code: 'K7M4QX' });
});
