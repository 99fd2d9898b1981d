import { randomUUID } from 'node:crypto';
import { callAuthEmulator } from './serverHarness.js';

/** Starts a session through the routes of `server`, and returns the requests that concern it. */
export async function startServerSession(server) {
  const { request, context } = server;
  const [form, host] = await Promise.all([server.publishForm(), server.createMember()]);
  const draftId = randomUUID();
  const requestStart = () =>
    request
      .post('/sessions')
      .set(host.headers)
      .send({ draftId, formId: form.id, formVersion: form.version });
  const { session } = (await requestStart().expect(200)).body;
  const path = `/sessions/${session.id}`;
  const reference = context.firestore.doc(path);

  const requestJoin = fields =>
    request
      .post('/sessions/join')
      .send({ code: session.code, displayName: 'Luca Rossi', ...fields });

  return {
    ...session,
    form,
    host,
    draftId,
    path,
    reference,
    requestStart,
    requestJoin,
    requestEnd: (caller = host) => request.post(`${path}/end`).set(caller.headers),
    requestRemoval: (participant, caller = host) =>
      request.delete(`${path}/participants/${participant.id}`).set(caller.headers),
    getCode: async () => (await reference.get()).get('code'),
    getParticipantIds: async () => (await reference.get()).get('participantIds'),

    async joinAsGuest(fields) {
      const { body } = await requestJoin(fields).expect(200);
      const token = body.customToken;
      const { idToken } = await callAuthEmulator('signInWithCustomToken', { token });
      const { uid } = await context.auth.verifyIdToken(idToken);
      return { ...body, id: uid, headers: { Authorization: `Bearer ${idToken}` } };
    },

    async joinAsMember() {
      const member = await server.createMember({ displayName: 'Marie Favre' });
      const { body } = await requestJoin().set(member.headers).expect(200);
      return { ...member, receiptToken: body.receiptToken };
    },

    async listReceipts() {
      const { docs } = await context.firestore.collection('receipts').get();
      return docs.map(document => ({ id: document.id, ...document.data() }));
    },
  };
}
