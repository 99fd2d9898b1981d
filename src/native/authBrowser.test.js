import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { createAuthBrowser } from './authBrowser';

const SIGN_IN_URL = 'https://forms.example.ch/api/sign-in';
const openAuth = jest.spyOn(InAppBrowser, 'openAuth');

test('openAuthSession resolves to the redirect URL', async () => {
  const redirectUrl = 'constata://sign-in?code=abc';
  openAuth.mockResolvedValue({ type: 'success', url: redirectUrl });

  expect(await createAuthBrowser().openAuthSession(SIGN_IN_URL)).toBe(redirectUrl);
});

test.each(['cancel', 'dismiss'])('openAuthSession resolves to null on %s', async type => {
  openAuth.mockResolvedValue({ type });

  expect(await createAuthBrowser().openAuthSession(SIGN_IN_URL)).toBeNull();
});
