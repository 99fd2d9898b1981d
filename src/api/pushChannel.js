import { createListenerSet } from '../utils/createListenerSet';

/**
 * A PushChannel delivers messages from the instance to a member's open app:
 * - `register(principal)` starts delivery and resolves to the function that stops it.
 * - `onMessage(listener)` returns the function that removes the listener.
 *
 * The only message is `{ type: 'formsChanged' }`. Changes may be merged into one message, and a
 * change from before `register` may be delivered too.
 *
 * This implementation listens to a document that the server writes, so it cannot wake a closed app.
 */
export function createFirestorePushChannel({ getFirestore, logger }) {
  const listeners = createListenerSet();

  async function register(principal) {
    const firestore = await getFirestore(principal);
    const { doc, onSnapshot } = await import('firebase/firestore');
    return onSnapshot(doc(firestore, 'notifications/forms'), deliverMessage, logger.logError);
  }

  function deliverMessage(snapshot) {
    if (snapshot.exists()) {
      listeners.notifyListeners({ type: 'formsChanged' });
    }
  }

  return { register, onMessage: listeners.addListener };
}
