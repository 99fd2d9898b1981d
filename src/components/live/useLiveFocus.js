import { useEffect, useMemo } from 'react';
import { useServices } from '../../hooks/useServices';

/** Returns the `onFocus` and `onBlur` that tell other participants who is in `fieldPath`. */
export function useLiveFocus(draftId, fieldPath) {
  const { liveSessions } = useServices();
  const handlers = useMemo(
    () => ({
      onFocus: () => liveSessions.focusField(draftId, fieldPath),
      onBlur: () => liveSessions.blurField(draftId, fieldPath),
    }),
    [liveSessions, draftId, fieldPath],
  );
  // An input that unmounts while focused reports no blur.
  useEffect(() => handlers.onBlur, [handlers]);
  return handlers;
}
