import { isGuestId } from '@constata/core';

function getPresenceStatus(presence) {
  if (!presence) {
    return 'connecting';
  }
  if (!presence.isConnected) {
    return 'disconnected';
  }
  return presence.isSending ? 'sending' : 'connected';
}

function getRole(session, participantId) {
  if (participantId === session.hostUserId) {
    return 'host';
  }
  return isGuestId(participantId) ? 'guest' : 'member';
}

/**
 * Returns the participants of `liveSession` with their `role`, `isSelf`, `fieldPath` and `status`.
 * The status of others is 'unknown' while this phone is not connected.
 */
export function listParticipantStates({ session, principal, presenceById, connectionStatus }) {
  return session.participants.map(participant => {
    const state = { ...participant, role: getRole(session, participant.id) };
    if (participant.id === principal.userId) {
      return { ...state, isSelf: true, status: connectionStatus };
    }
    if (connectionStatus !== 'connected') {
      return { ...state, status: 'unknown' };
    }
    const presence = presenceById[participant.id];
    return { ...state, status: getPresenceStatus(presence), fieldPath: presence?.fieldPath };
  });
}
