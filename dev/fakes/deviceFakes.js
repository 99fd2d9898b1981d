import { createListenerSet } from '../../src/utils/createListenerSet.js';

export function createFakeConnectivity(initialIsOnline = true) {
  const listeners = createListenerSet();
  let isOnline = initialIsOnline;
  return {
    subscribe(onIsOnline) {
      onIsOnline(isOnline);
      return listeners.addListener(onIsOnline);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.notifyListeners(isOnline);
    },
  };
}

export function createFakeAppState() {
  const listeners = createListenerSet();
  return { subscribe: listeners.addListener, setActive: listeners.notifyListeners };
}

export function createFakeLinks(initialUrl = null) {
  const listeners = createListenerSet();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: listeners.addListener,
    openUrl: listeners.notifyListeners,
  };
}

/** The user cancels each session until `setSessionHandler(url => redirectUrl)` says otherwise. */
export function createFakeAuthBrowser() {
  let handleSession = () => null;
  return {
    redirectUri: 'constata://sign-in',
    openAuthSession: async url => handleSession(url),
    setSessionHandler(handler) {
      handleSession = handler;
    },
  };
}

export function createFakeClipboard() {
  let currentText = '';
  return {
    setText(text) {
      currentText = text;
    },
    getText: () => currentText,
  };
}

export function createFakeSharing() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async deleteSharedCopy() {
      sharedFiles.length = 0;
    },
    sharedTexts,
    sharedFiles,
  };
}

export function createFakeLogger() {
  const errors = [];
  return {
    logError(error) {
      errors.push(error);
    },
    errors,
  };
}
