// Deleting a draft and signing out wait for these requests.
const DEPARTURE_TIMEOUT_MS = 5000;

// The reply's own latency is the error. Half the round trip would be worse after a cold start.
function addClockOffset({ serverTime, ...reply }) {
  return { ...reply, clockOffsetMs: Date.parse(serverTime) - Date.now() };
}

export function createSessionsApi({ requestJson }) {
  const post = (path, body) => requestJson(path, { method: 'POST', body });
  const remove = (path, timeoutMs) => requestJson(path, { method: 'DELETE', timeoutMs });

  return {
    startSession: body => post('/sessions', body).then(addClockOffset),
    joinSession: body => post('/sessions/join', body).then(addClockOffset),
    fetchSession: sessionId => requestJson(`/sessions/${sessionId}`).then(addClockOffset),
    endSession: sessionId => post(`/sessions/${sessionId}/end`, {}),
    discardSession: sessionId => remove(`/sessions/${sessionId}`, DEPARTURE_TIMEOUT_MS),
    removeParticipant: (sessionId, participantId) =>
      remove(`/sessions/${sessionId}/participants/${participantId}`),
    leaveSession: (sessionId, participantId) =>
      remove(`/sessions/${sessionId}/participants/${participantId}`, DEPARTURE_TIMEOUT_MS),
  };
}
