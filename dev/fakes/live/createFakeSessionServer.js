import { generateSessionCode, GUEST_ID_PREFIX, LIMITS } from '@constata/core';
import { createListenerSet } from '../../../src/utils/createListenerSet.js';
import { createFakeCustomToken, decodeFakeToken } from '../createFakeAuthServer.js';
import { createErrorReply } from '../createFakeRouter.js';

const getCallerId = ({ headers }) =>
  headers.authorization && decodeFakeToken(headers.authorization).sub;

/** Adds the session routes to `router` and holds the documents that the fake channels share. */
export function createFakeSessionServer(router) {
  const sessionsById = new Map();
  const changeListeners = createListenerSet();
  let codeCount = 0;
  let clockOffsetMs = 0;

  const getTimeMs = () => Date.now() + clockOffsetMs;
  const isExpired = session => Date.parse(session.expiresAt) <= getTimeMs();
  const isOpen = session => session.status === 'open' && !isExpired(session);
  const isParticipant = (session, userId) => session.participants.some(({ id }) => id === userId);
  const notifyChange = changeListeners.notifyListeners;

  function generateCode() {
    let characterIndex = codeCount++;
    return generateSessionCode(max => characterIndex++ % max);
  }

  function buildReply({ edits, presence, ...session }) {
    const status = session.status === 'open' && isExpired(session) ? 'expired' : session.status;
    return { session: { ...session, status }, serverTime: new Date(getTimeMs()) };
  }

  function addSessionRoute(route, updateSession) {
    router.addRoute(route, request => {
      const session = sessionsById.get(request.params.sessionId);
      const callerId = getCallerId(request);
      const isGuest = callerId.startsWith(GUEST_ID_PREFIX);
      if (!session || !isParticipant(session, callerId)) {
        return isGuest
          ? createErrorReply(401, 'unauthenticated')
          : createErrorReply(404, 'sessionNotFound');
      }
      if (isGuest && !isOpen(session)) {
        return createErrorReply(403, 'sessionEnded');
      }
      Object.assign(session, updateSession(session, request.params, callerId));
      notifyChange();
      return buildReply(session);
    });
  }

  router.addRoute('POST /sessions', request => {
    const { draftId, formId, formVersion } = request.body;
    const id = `session-${draftId}`;
    const hostUserId = getCallerId(request);
    if (!sessionsById.has(id) || !isOpen(sessionsById.get(id))) {
      sessionsById.set(id, {
        id,
        code: generateCode(),
        formId,
        formVersion,
        hostUserId,
        status: 'open',
        expiresAt: new Date(getTimeMs() + LIMITS.sessionDurationMs).toISOString(),
        participants: [{ id: hostUserId, displayName: 'Anna Keller', joinIndex: 0 }],
        formerParticipants: [],
        edits: new Map(),
        presence: new Map(),
      });
    }
    return buildReply(sessionsById.get(id));
  });

  router.addRoute('POST /sessions/join', request => {
    const { code, displayName = 'Marie Favre', guestKey } = request.body;
    const session = [...sessionsById.values()].find(candidate => candidate.code === code);
    if (!session || isExpired(session)) {
      return createErrorReply(404, 'invalidSessionCode');
    }
    if (!isOpen(session)) {
      return createErrorReply(410, 'sessionEnded');
    }
    const id = getCallerId(request) ?? GUEST_ID_PREFIX + guestKey.slice(0, 8);
    if (!isParticipant(session, id)) {
      const joinIndex = session.participants.length;
      session.participants = [...session.participants, { id, displayName, joinIndex }];
      notifyChange();
    }
    const customToken = guestKey && createFakeCustomToken(id);
    return { ...buildReply(session), customToken, receiptToken: `receipt-${id}` };
  });

  addSessionRoute('GET /sessions/:sessionId', () => ({}));
  addSessionRoute('POST /sessions/:sessionId/end', () => ({ status: 'ended' }));
  addSessionRoute('DELETE /sessions/:sessionId', () => ({ status: 'ended', edits: new Map() }));
  addSessionRoute('DELETE /sessions/:sessionId/participants/:id', (session, { id }, callerId) => ({
    code: id === callerId ? session.code : generateCode(),
    participants: session.participants.filter(participant => participant.id !== id),
  }));

  return {
    getTimeMs,
    isOpen,
    isParticipant,
    notifyChange,
    getSession: sessionId => sessionsById.get(sessionId),
    addSession: session => sessionsById.set(session.id, session),
    deleteSession: sessionId => sessionsById.delete(sessionId),

    /** Moves the server's clock relative to the phones' clock. */
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },

    onChange: changeListeners.addListener,
  };
}
