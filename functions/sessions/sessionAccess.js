export function getSessionReference(context, sessionId) {
  return context.firestore.collection('sessions').doc(sessionId);
}

/** Returns the session with its `id`, or null if `snapshot` has no document. */
export function convertSnapshotToSession(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}

export async function findSession(context, sessionId) {
  return convertSnapshotToSession(await getSessionReference(context, sessionId).get());
}

/** Returns `open`, `ended` or `expired`. No write marks a session as expired at `expiresAt`. */
export function getSessionStatus(context, session) {
  const isExpired = session.status === 'open' && session.expiresAt.toDate() <= context.getNow();
  return isExpired ? 'expired' : session.status;
}

/** Mirrors `canWrite` in firestore.rules. `session` may be null. */
function canWriteToSession(context, session, userId) {
  return (
    Boolean(session?.participantIds.includes(userId)) &&
    getSessionStatus(context, session) === 'open'
  );
}

/** Mirrors `canRead` in firestore.rules. `session` may be null. */
export function canReadSession(context, session, userId) {
  return session?.hostUserId === userId || canWriteToSession(context, session, userId);
}
