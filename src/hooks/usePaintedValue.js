import { useDeferredValue, useEffect, useState } from 'react';

/**
 * Returns the previous `value` until the render that changed it is painted. Unlike a deferred value
 * it is safe as a FlashList's data: the list mutates its layout while rendering, and throws after
 * an interrupted render.
 */
export function usePaintedValue(value) {
  const deferredValue = useDeferredValue(value);
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => setPaintedValue(deferredValue), [deferredValue]);
  return paintedValue;
}
