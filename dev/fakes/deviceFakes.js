function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeConnectivity(initialIsOnline = true) {
  const emitter = createEmitter();
  let isOnline = initialIsOnline;
  return {
    subscribe(onIsOnline) {
      onIsOnline(isOnline);
      return emitter.subscribe(onIsOnline);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}

export function createFakeAppState() {
  const emitter = createEmitter();
  return { subscribe: emitter.subscribe, setActive: emitter.emit };
}

export function createFakeLinks(initialUrl = null) {
  const emitter = createEmitter();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,
    openUrl: emitter.emit,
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
