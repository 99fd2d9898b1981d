import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';
import { useServices } from './useServices';

const INITIAL_STATE = { status: 'loading', fraction: 0 };

/**
 * Loads the file of `attachment`, again when the connection returns. `scope` is
 * `{ principal, draftId }`, without `draftId` for a sent response. `status` is 'loading' (with the
 * downloaded `fraction`), 'ready' (with `uri`) or 'failed'.
 */
export function useAttachmentUri(scope, attachment) {
  const { media } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const { sha256, remoteKey } = attachment;
  const [statesBySha256, setStatesBySha256] = useState({});
  const state = statesBySha256[sha256] ?? INITIAL_STATE;

  function loadUri() {
    const setState = nextState => setStatesBySha256(states => ({ ...states, [sha256]: nextState }));
    setState(INITIAL_STATE);
    media
      .loadUri(scope, attachment, fraction => setState({ status: 'loading', fraction }))
      .then(
        uri => setState({ status: 'ready', uri }),
        () => setState({ status: 'failed' }),
      );
  }

  const loadMissingUri = useEffectEvent(() => {
    if (state.status !== 'ready') {
      loadUri();
    }
  });
  useEffect(() => loadMissingUri(), [isOnline, remoteKey, sha256]);

  return { ...state, retry: loadUri };
}
