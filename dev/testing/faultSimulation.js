/* eslint-env jest */
import { ApiError } from '../../src/api/ApiError';
import { selectMemberPrincipal } from '../../src/store/accountSlice';
import { selectDrafts } from '../../src/store/draftsSlice';
import { addFakeUploadRoutes } from '../fakes/media/addFakeUploadRoutes.js';
import { createTestServices } from './createTestServices.js';
import { enterValues } from './draftHarness.js';
import { advanceTime, changePhoneClock } from './fakeClock.js';
import { buildForm } from './formBuilders.js';
import { attachCapture } from './mediaHarness.js';
import { signInMember } from './signInMember.js';

export const MEMBER_IDS = ['member-1', 'member-2'];

// Longer than the autosave delay, so that faults also meet unsaved edits.
const EDITOR_OPEN_DURATION_MS = 1000;
const CORRUPT_TEXT = '{';
const FIELDS = [
  { id: 'hostCount', type: 'number' },
  { id: 'guestCount', type: 'number' },
  { id: 'photos', type: 'photo' },
];
const REMOVABLE_FIELD = { id: 'removableCount', type: 'number' };

/** Every second version lacks REMOVABLE_FIELD. */
function buildFormVersion(version) {
  return buildForm(version % 2 === 1 ? [...FIELDS, REMOVABLE_FIELD] : FIELDS, { version });
}

const FORM = buildFormVersion(1);

/** Returns the answers in `values`, without what uploading changes. */
export function summarizeValues({ hostCount, guestCount, removableCount, photos }) {
  const hashes = (photos ?? []).map(photo => photo.sha256).sort();
  return {
    hostCount: hostCount ?? 0,
    guestCount: guestCount ?? 0,
    removableCount: removableCount ?? 0,
    hashes,
  };
}

/** A draft survives the corruption of one of the two copies of its summary. */
function isDraftRecoverable(entries, draftId) {
  const corruptKeys = [...entries.keys()].filter(
    key => key.includes(draftId) && entries.get(key) === CORRUPT_TEXT,
  );
  return corruptKeys.length <= 1 && corruptKeys.every(key => /^(drafts|draftCopies)\//.test(key));
}

const isInjectedFailure = error =>
  error instanceof ApiError || /disk is full|JSON/.test(error.message);

/**
 * Starts a phone whose `actions` are what its users do and what goes wrong. With `hasGuest`, a guest
 * shares its first draft. `recordsByDraftId` holds what the app has told the users about each draft:
 * `{ userId, savedValues, confirmedValues, isQueued, isCorrupted }`.
 */
export async function startFaultSimulation({ hasGuest }) {
  let app = await createTestServices({ forms: [FORM], adapters: { mediaStore: null } });
  const { instance } = app;
  const recordsByDraftId = new Map();
  let editCount = 0;
  let formVersion = FORM.version;
  let guest = null;

  const getPrincipal = () => selectMemberPrincipal(app.services.store.getState());
  const listDrafts = () => selectDrafts(app.services.store.getState(), getPrincipal());

  async function createDraft() {
    const principal = getPrincipal();
    const source = { principal, formId: FORM.id, formVersion: FORM.version };
    const draft = await app.services.drafts.createDraft(source);
    recordsByDraftId.set(draft.id, { userId: principal.userId });
    return draft;
  }

  /** Runs `task(editor, record)` on the listed draft at `draftIndex`, or on a new one. */
  async function runInDraft(draftIndex, task) {
    if (!getPrincipal()) {
      return;
    }
    const { drafts } = app.services;
    const draft = listDrafts()[draftIndex] ?? (await createDraft());
    const editor = await drafts.openDraft(draft.id);
    const record = recordsByDraftId.get(draft.id);
    editor.subscribe(() => {
      if (editor.getSaveStatus() === 'saved') {
        record.savedValues = summarizeValues(editor.getValues());
      }
    });
    try {
      await task(editor, record);
    } finally {
      setTimeout(editor.release, EDITOR_OPEN_DURATION_MS);
    }
  }

  async function joinGuest() {
    const { id: hostDraftId } = await createDraft();
    await app.services.liveSessions.startSession(hostDraftId);
    const session = instance.sessions.getSession(
      app.services.drafts.getDraft(hostDraftId).sessionId,
    );
    const guestApp = await createTestServices({ instance, isSignedIn: false });
    const { drafts, liveSessions } = guestApp.services;
    const request = { instanceHost: instance.host, code: session.code, displayName: 'Luca Rossi' };
    const editor = await drafts.openDraft(await liveSessions.joinSession(request));
    guest = { app: guestApp, editor, session, hostDraftId };
    // The Auth SDK of both phones uses the network of the one that was launched last.
    await actions.restart();
  }

  const actions = {
    enterAnswer: ({ draftIndex }) =>
      runInDraft(draftIndex, editor => enterValues(editor, { hostCount: ++editCount })),
    // The editor refuses this edit in a form version without the field.
    enterRemovableAnswer: ({ draftIndex }) =>
      runInDraft(draftIndex, editor => enterValues(editor, { removableCount: ++editCount })),
    attachPhoto: ({ draftIndex }) =>
      runInDraft(draftIndex, editor => attachCapture(app, editor, `photos.photo${++editCount}`)),
    submitDraft: ({ draftIndex }) =>
      runInDraft(draftIndex, async (editor, record) => {
        if (app.services.drafts.getDraft(editor.draftId)?.status !== 'queued') {
          record.confirmedValues = summarizeValues(editor.getValues());
          await app.services.submissions.submitDraft(editor.draftId);
          record.isQueued = true;
        }
      }),
    cancelSubmission: ({ draftIndex }) =>
      runInDraft(draftIndex, async ({ draftId }, record) => {
        if (await app.services.submissions.cancelSubmission(draftId)) {
          Object.assign(record, { isQueued: false, confirmedValues: undefined });
        }
      }),
    enterGuestAnswer: () => guest && enterValues(guest.editor, { guestCount: ++editCount }),
    leaveApp: () => app.adapters.appState.setActive(false),

    injectNetworkFault: ({ faultName, route, count }) =>
      app.network.injectFault(faultName, { route, count }),
    clearNetworkFaults: () => app.network.clearFaults(),
    expireTokens: instance.auth.expireTokens,
    changeClock: ({ errorMs }) => changePhoneClock(app, errorMs),
    async restart() {
      app = await app.restart();
    },
    async corruptEntry({ entryIndex }) {
      const { entries } = app.adapters.keyValueStorage;
      entries.set([...entries.keys()][entryIndex % entries.size], CORRUPT_TEXT);
      recordsByDraftId.forEach((record, draftId) => {
        record.isCorrupted ||= !isDraftRecoverable(entries, draftId);
      });
      await actions.restart();
    },
    async updateForm() {
      instance.publishForm(buildFormVersion(++formVersion));
      await app.services.forms.syncCatalog(getPrincipal() ?? app.principal);
    },
    async switchAccount({ memberId }) {
      await app.services.account.expireSignIn(getPrincipal() ?? app.principal);
      await signInMember(app, { id: memberId });
    },
  };

  function applyConditions({ isOffline = false, isGuestOffline = false, isDiskFull = false }) {
    app.adapters.keyValueStorage.setFull(isDiskFull);
    guest?.app.adapters.connectivity.setOnline(!isGuestOffline);
    app.adapters.connectivity.setOnline(!isOffline);
  }

  /** Starts the action `name`, lets `durationMs` pass, and kills the app if a write count is given. */
  async function runStep({ name, durationMs, writeCountUntilKill = null, ...parameters }) {
    if (writeCountUntilKill !== null) {
      app.adapters.keyValueStorage.killAfterWrites(writeCountUntilKill);
    }
    applyConditions(parameters);
    // Not awaited: an action may wait for a timeout, or forever after a kill.
    Promise.resolve(actions[name](parameters)).catch(app.adapters.logger.logError);
    await advanceTime(0);
    await advanceTime(durationMs);
    if (writeCountUntilKill !== null) {
      await actions.restart();
    }
  }

  if (hasGuest) {
    await joinGuest();
  }

  return {
    instance,
    guest,
    uploads: addFakeUploadRoutes(instance),
    recordsByDraftId,
    runStep,
    listDrafts,
    getPrincipal,
    getDrafts: () => app.services.drafts,
    listUnexpectedErrors: () =>
      app.adapters.logger.errors.filter(error => !isInjectedFailure(error)),

    stop() {
      app.kill();
      guest?.app.kill();
      jest.clearAllTimers();
    },
  };
}
