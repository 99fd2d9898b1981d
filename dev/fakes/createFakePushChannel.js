/** An in-memory PushChannel. `notifyFormsChanged` plays the instance's part. */
export function createFakePushChannel() {
  const listeners = new Set();
  let registrationCount = 0;

  return {
    async register() {
      registrationCount += 1;
      return () => {
        registrationCount -= 1;
      };
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    notifyFormsChanged() {
      if (registrationCount > 0) {
        listeners.forEach(listener => listener({ type: 'formsChanged' }));
      }
    },
  };
}
