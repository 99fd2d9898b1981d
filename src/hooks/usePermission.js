import { useCallback, useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Tracks the permission `name` ('camera', 'microphone' or 'location') without prompting, and checks
 * it again when the app returns to the foreground. `status` is 'checking', 'undetermined', 'granted'
 * or 'denied'. `requestPermission` prompts if necessary and resolves to whether it is granted.
 */
export function usePermission(name) {
  const { permissions, appState, logger } = useServices().adapters;
  const [status, setStatus] = useState('checking');

  useEffect(() => {
    const refreshStatus = () => permissions.checkPermission(name).then(setStatus, logger.logError);
    refreshStatus();
    return appState.subscribe(isActive => isActive && refreshStatus());
  }, [appState, logger, name, permissions]);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await permissions.requestPermission(name);
    setStatus(requestedStatus);
    return requestedStatus === 'granted';
  }, [name, permissions]);

  return { status, requestPermission };
}
