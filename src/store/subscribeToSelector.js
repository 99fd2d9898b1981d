/** Calls `onChange()` when the result of `selector` changes. Returns the unsubscribe function. */
export function subscribeToSelector(store, selector, onChange) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange();
    }
  });
}
