import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns whether the app is in the foreground. */
export function useIsAppActive() {
  const { appState } = useServices().adapters;
  const [isActive, setIsActive] = useState(true);
  useEffect(() => appState.subscribe(setIsActive), [appState]);
  return isActive;
}
