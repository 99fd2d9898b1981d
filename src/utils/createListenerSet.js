/** Holds the listeners of one event. `addListener` returns the function that removes it again. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Calls every listener synchronously and returns their results. */
    notifyListeners: event => [...listeners].map(listener => listener(event)),
  };
}
