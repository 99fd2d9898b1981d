import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the organisation's name for `instanceHost`, or the host until the name is known. */
export function useInstanceName(instanceHost) {
  const { instances, adapters } = useServices();
  const [instance, setInstance] = useState(null);

  useEffect(() => {
    instances.getInstance(instanceHost).then(setInstance, adapters.logger.logError);
  }, [adapters, instanceHost, instances]);

  return instance?.host === instanceHost ? instance.name : instanceHost;
}
