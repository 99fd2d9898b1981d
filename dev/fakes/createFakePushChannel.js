import { createListenerSet } from '../../src/utils/createListenerSet.js';

/** An in-memory PushChannel. `notifyFormsChanged` plays the instance's part. */
export function createFakePushChannel() {
  const listeners = createListenerSet();
  let registrationCount = 0;

  return {
    async register() {
      registrationCount += 1;
      return () => {
        registrationCount -= 1;
      };
    },

    onMessage: listeners.addListener,

    notifyFormsChanged() {
      if (registrationCount > 0) {
        listeners.notifyListeners({ type: 'formsChanged' });
      }
    },
  };
}
