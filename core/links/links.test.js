import fc from 'fast-check';
import { buildAppLink, buildPublicFormLink, buildSessionLink, parseLink } from './links.js';

const baseUrl = 'https://forms.example.ch/api';
const publicForm = { type: 'publicForm', instanceHost: 'forms.example.ch', publicToken: 'aB_3-x' };
const session = { type: 'session', instanceHost: 'forms.example.ch', code: 'K7M4QX' };
const PROPERTY_OPTIONS = { seed: 20270108 };

test('parseLink reads the link of a public form', () => {
  expect(parseLink(buildPublicFormLink({ baseUrl, publicToken: 'aB_3-x' }))).toEqual(publicForm);
});

test('parseLink reads the link of a session', () => {
  expect(parseLink(buildSessionLink({ baseUrl, code: 'K7M4QX' }))).toEqual(session);
});

test.each([
  ' https://forms.example.ch/api/join/K7M4QX\n',
  'HTTPS://FORMS.EXAMPLE.CH/API/JOIN/k7m4qx',
  'https://forms.example.ch:443/api/join/K7M4QX/',
  'https://forms.example.ch/api/join/K7M4QX?utm_source=mail#top',
  'constata://open/forms.example.ch/join/K7M4QX',
])('parseLink normalises %j', text => {
  expect(parseLink(text)).toEqual(session);
});

test('parseLink keeps the port and skips the path before /api', () => {
  expect(parseLink('http://localhost:5001/demo/europe-west6/api/join/K7M4QX')).toEqual({
    ...session,
    instanceHost: 'localhost:5001',
  });
});

test.each([
  '',
  'WIFI:S:Office;T:WPA;P:secret;;',
  'https://example.ch/menu',
  'https://forms.example.ch/api/public/',
  'https://forms.example.ch/api/public/a/b',
  'https://forms.example.ch/api/public/a%0d%0aHeader',
  'https://forms.example.ch@other.example/api/public/token',
  'https://forms..example.ch/api/public/token',
  'constata://sign-in?code=abc&state=def',
])('parseLink returns null for %j', text => {
  expect(parseLink(text)).toBeNull();
});

test('parseLink reverses buildAppLink for any host and token', () => {
  const targets = fc.record({
    type: fc.constant('publicForm'),
    instanceHost: fc.domain(),
    publicToken: fc.stringMatching(/^[\w-]{1,64}$/),
  });

  fc.assert(
    fc.property(targets, target => {
      expect(parseLink(buildAppLink(target))).toEqual(target);
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseLink returns only tokens that are safe in an HTTP header', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), suffix => {
      expect(parseLink(`${baseUrl}/public/a${suffix}`)?.publicToken ?? '').toMatch(/^[\w-]*$/);
    }),
    PROPERTY_OPTIONS,
  );
});
