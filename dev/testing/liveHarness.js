import { listParticipantStates } from '../../src/controllers/live/participantStates';
import { selectLiveSession, selectNextEndNotice } from '../../src/store/liveSessionsSlice';
import { createTestServices } from './createTestServices.js';
import { enterValues, startAppWithDraft } from './draftHarness.js';
import { advanceTime } from './fakeClock.js';

export const LIVE_FIELDS = [
  { id: 'remarks', type: 'text' },
  { id: 'tenant', type: 'text' },
  { id: 'details', type: 'text', condition: { fieldId: 'remarks', op: 'eq', value: 'damage' } },
  { id: 'internal', type: 'text', isSessionHostOnly: true },
  { id: 'photos', type: 'photo' },
  {
    id: 'keys',
    type: 'table',
    columns: [
      { id: 'name', type: 'text' },
      { id: 'photos', type: 'photo' },
      { id: 'signature', type: 'signature' },
    ],
  },
];

/** Adds the open draft `draftId` and views of its session to `app`. */
async function createPhone(app, draftId) {
  const { store, drafts } = app.services;
  const editor = await drafts.openDraft(draftId);
  const getLiveSession = () => selectLiveSession(store.getState(), draftId);
  return {
    ...app,
    draftId,
    editor,
    session: getLiveSession()?.session,
    getLiveSession,
    getDraft: () => drafts.getDraft(draftId),
    getEndNotice: () => selectNextEndNotice(store.getState()),
    getParticipants: () => listParticipantStates(getLiveSession()),
    enterValues: valuesByPath => enterValues(editor, valuesByPath),
    setOnline: app.adapters.connectivity.setOnline,
    endSession: () => app.services.liveSessions.endSession(draftId),
    restart: async options => createPhone(await app.restart(options), draftId),
  };
}

/** Returns a phone that hosts a session on a draft with `valuesByPath`. */
export async function startHostPhone(valuesByPath, fields = LIVE_FIELDS) {
  const { app, editor } = await startAppWithDraft(fields, valuesByPath);
  await app.services.liveSessions.startSession(editor.draftId);
  return createPhone(app, editor.draftId);
}

/** Returns a second phone in the session of `host`: a guest's, unless `member` is given. */
export async function startParticipantPhone(host, member) {
  const { instance } = host;
  const app = await createTestServices({ instance, member, isSignedIn: Boolean(member) });
  const draftId = await app.services.liveSessions.joinSession({
    instanceHost: instance.host,
    code: host.getLiveSession().session.code,
    displayName: 'Luca Rossi',
  });
  return createPhone(app, draftId);
}

/** Returns a connected `host` and `guest`. Needs Jest's fake clock. */
export async function startTwoPhones(valuesByPath) {
  const host = await startHostPhone(valuesByPath);
  const guest = await startParticipantPhone(host);
  await advanceTime();
  return { host, guest };
}
