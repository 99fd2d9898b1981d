import { useDeferredValue } from 'react';

/** Mounts `children` after its parent's first paint, in a render that input can interrupt. */
export function DeferredMount({ isImmediate = false, children }) {
  return useDeferredValue(true, isImmediate) && children;
}
