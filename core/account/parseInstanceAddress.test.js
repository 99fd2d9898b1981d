import { parseInstanceAddress } from './parseInstanceAddress.js';

test.each([
  ['forms.example.ch', 'forms.example.ch'],
  ['  Forms.Example.CH\n', 'forms.example.ch'],
  ['forms. example. ch', 'forms.example.ch'],
  ['forms.\u200bexample.ch', 'forms.example.ch'],
  ['forms.example.ch.', 'forms.example.ch'],
  ['HTTPS://forms.example.ch/', 'forms.example.ch'],
  ['http://forms.example.ch/api/instance?from=a@b.ch#top', 'forms.example.ch'],
  ['forms.example.ch:443', 'forms.example.ch'],
  ['forms.example.ch:8443/api', 'forms.example.ch:8443'],
  ['localhost:5001', 'localhost:5001'],
])('parseInstanceAddress reads %j as %s', (text, expectedHost) => {
  expect(parseInstanceAddress(text)).toEqual({ isValid: true, host: expectedHost });
});

test.each([
  '',
  'https://',
  'anna@example.ch',
  'https://forms.example.ch:1@other.example',
  'forms.example.ch\\other.example',
  'ftp://forms.example.ch',
  'forms..example.ch',
  '-forms.example.ch',
  'forms.example.ch:0',
  'forms.example.ch:65536',
  `${'a'.repeat(64)}.ch`,
])('parseInstanceAddress refuses %j', text => {
  expect(parseInstanceAddress(text)).toEqual({ isValid: false });
});
