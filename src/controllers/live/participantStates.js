import { isGuestId } from '@constata/core';

function getPresenceStatus(presence, requiredPingId) {
  if (!presence) {
    return 'connecting';
  }
  if (!presence.isConnected || presence.pingId < requiredPingId) {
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
export function listParticipantStates(liveSession, requiredPingId = 0) {
  const { session, principal, presenceById, connectionStatus } = liveSession;
  return session.participants.map(participant => {
    const state = { ...participant, role: getRole(session, participant.id) };
    if (participant.id === principal.userId) {
      return { ...state, isSelf: true, status: connectionStatus };
    }
    if (connectionStatus !== 'connected') {
      return { ...state, status: 'unknown' };
    }
    const presence = presenceById[participant.id];
    return {
      ...state,
      status: getPresenceStatus(presence, requiredPingId),
      fieldPath: presence?.fieldPath,
    };
  });
}

/** Returns those who joined only an earlier session and still get a copy. Only the host knows them. */
export function listEarlierParticipants({ session }) {
  const { participants, formerParticipants, receiptHolders = [] } = session;
  const joinedIds = [...participants, ...formerParticipants].map(({ id }) => id);
  return receiptHolders
    .filter(({ id }) => !joinedIds.includes(id))
    .map((holder, index) => ({
      ...holder,
      joinIndex: joinedIds.length + index,
      role: getRole(session, holder.id),
      status: 'earlier',
    }));
}
