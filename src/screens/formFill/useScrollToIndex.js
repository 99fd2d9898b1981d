import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/**
 * Returns the `ref` and `onLoad` props of a FlashList that scrolls to `index` once for each new
 * `scrollRequest`. A covered screen scrolls when it is shown again.
 */
export function useScrollToIndex(scrollRequest, index) {
  const listRef = useRef(null);
  const handledRequestRef = useRef(undefined);
  const [isLoaded, setIsLoaded] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isLoaded || index < 0 || scrollRequest === handledRequestRef.current) {
        return undefined;
      }
      // By the next frame, the list has measured the items that changed size with the request.
      const frameId = requestAnimationFrame(() => {
        handledRequestRef.current = scrollRequest;
        listRef.current?.scrollToIndex({ index, animated: false });
      });
      return () => cancelAnimationFrame(frameId);
    }, [isLoaded, scrollRequest, index]),
  );

  const recordLoad = useCallback(() => setIsLoaded(true), []);
  return { ref: listRef, onLoad: recordLoad };
}
