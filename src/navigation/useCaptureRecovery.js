import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';

/** Returns to the field whose camera was open when Android ended the app. */
export function useCaptureRecovery(navigationRef, accountStatus) {
  const { camera, adapters } = useServices();

  // A change of `accountStatus` can make the draft accessible.
  useEffect(() => {
    async function showRecoveredField() {
      const [recovery] = await camera.startRecoveries();
      if (recovery) {
        const { draftId, fieldPath } = recovery;
        navigationRef.navigate('FormFill', { draftId, focusFieldPath: fieldPath });
      }
    }
    showRecoveredField().catch(adapters.logger.logError);
  }, [camera, adapters, navigationRef, accountStatus]);
}
