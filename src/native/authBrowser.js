import { InAppBrowser } from 'react-native-inappbrowser-reborn';

const REDIRECT_URI = 'constata://sign-in';
const SESSION_OPTIONS = {
  // iOS: shares no cookies with Safari, and so needs no consent dialog.
  ephemeralWebSession: true,
  // Android: the tab must survive a switch to the authenticator app.
  showInRecents: true,
};

export function createAuthBrowser() {
  return {
    redirectUri: REDIRECT_URI,

    /** Resolves to the URL that the page redirected to, or to null if the user closed it. */
    async openAuthSession(url) {
      const result = await InAppBrowser.openAuth(url, REDIRECT_URI, SESSION_OPTIONS);
      return result.type === 'success' ? result.url : null;
    },
  };
}
