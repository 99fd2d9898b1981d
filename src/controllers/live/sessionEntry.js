import { hex } from '@scure/base';
import uuid from 'react-native-uuid';
import { createUnauthenticatedClient } from '../../api/apiClients';
import { createSessionsApi } from '../../api/sessionsApi';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectCanActAs, selectLiveSession } from '../../store/liveSessionsSlice';
import { createListenerSet } from '../../utils/createListenerSet';

const GUEST_KEY_BYTES = 32;

/** Starts and joins sessions. */
export function createSessionEntry(dependencies, registry) {
  const { adapters, store, drafts, forms, firebaseClients, liveStorage, getSessionsApi } =
    dependencies;
  const joinedListeners = createListenerSet();

  async function addMembership({ draftId, principal, isHost, session, clockOffsetMs }) {
    const joinedAtMs = Date.now() + clockOffsetMs;
    const deviceId = uuid.v4();
    const record = { draftId, principal, isHost, deviceId, session, clockOffsetMs, joinedAtMs };
    await liveStorage.memberships.writeItem(record);
    await drafts.updateDraft(draftId, { sessionId: session.id, hasExpiryNotice: false });
    registry.addRecord(record);
    await registry.getLiveSession(draftId);
  }

  // One key per instance, so that no instance learns a key that is valid at another.
  async function getGuestKey(instanceHost) {
    const storageKey = `guestKey:${instanceHost}`;
    let guestKey = await adapters.secureStorage.getItem(storageKey);
    if (!guestKey) {
      guestKey = hex.encode(adapters.random.getRandomBytes(GUEST_KEY_BYTES));
      await adapters.secureStorage.setItem(storageKey, guestKey);
    }
    return guestKey;
  }

  function findRecord(instanceHost, isExpectedSession) {
    return registry
      .listRecords()
      .filter(({ principal }) => selectCanActAs(store.getState(), principal))
      .find(record => record.principal.instanceHost === instanceHost && isExpectedSession(record));
  }

  // A record has the code from the time of joining, which a removal may have replaced.
  function getCurrentCode({ draftId, session }) {
    return (selectLiveSession(store.getState(), draftId)?.session ?? session).code;
  }

  // This phone may have missed the end of an earlier session on the same draft.
  async function deleteOutdatedCopy(instanceHost, { id }) {
    const record = findRecord(instanceHost, ({ session, isHost }) => session.id === id && !isHost);
    if (record) {
      await registry.removeRecord(record.draftId);
      await drafts.deleteDraft(record.draftId);
      await liveStorage.removeMembership(record.draftId);
    }
  }

  async function joinAsGuest({ instanceHost, code, displayName }) {
    const api = createSessionsApi(createUnauthenticatedClient(adapters, instanceHost));
    return api.joinSession({ code, displayName, guestKey: await getGuestKey(instanceHost) });
  }

  async function createSharedDraft(principal, { session, clockOffsetMs, receiptToken }) {
    const { id: sessionId, formId, formVersion } = session;
    const source = { formId, formVersion, sessionId };
    const form = await forms.cacheForm(principal, source);
    const { id: draftId } = await drafts.createDraft({ ...source, principal, mode: 'shared' });
    const event = { principal, sessionId, receiptToken, form };
    await Promise.all(joinedListeners.notifyListeners(event));
    await addMembership({ draftId, principal, isHost: false, session, clockOffsetMs });
    return draftId;
  }

  return {
    /** `listener({ principal, sessionId, receiptToken, form })` may return a promise. */
    onSessionJoined: joinedListeners.addListener,

    async startSession(draftId) {
      if (registry.getRecord(draftId)) {
        return;
      }
      const { principal, formId, formVersion } = drafts.getDraft(draftId);
      const api = getSessionsApi(principal);
      const reply = await api.startSession({ draftId, formId, formVersion });
      // The draft can be submitted or deleted during the request.
      if (['editing', 'refused'].includes(drafts.getDraft(draftId)?.status)) {
        await addMembership({ ...reply, draftId, principal, isHost: true });
      } else {
        await api.endSession(reply.session.id);
      }
    },

    /**
     * Joins as the signed-in member on their own instance, and elsewhere as the guest
     * `displayName`. Resolves to the id of the shared draft.
     */
    async joinSession({ instanceHost, code, displayName }) {
      const joinedRecord = findRecord(instanceHost, record => getCurrentCode(record) === code);
      if (joinedRecord) {
        return joinedRecord.draftId;
      }
      const member = selectMemberPrincipal(store.getState());
      const isMember = member?.instanceHost === instanceHost;
      const { customToken, ...reply } = isMember
        ? await getSessionsApi(member).joinSession({ code })
        : await joinAsGuest({ instanceHost, code, displayName });

      // This phone may take part already, and not yet have received the new code.
      const { id: sessionId, expiresAt } = reply.session;
      const runningRecord = findRecord(
        instanceHost,
        ({ session }) => session.id === sessionId && session.expiresAt === expiresAt,
      );
      if (runningRecord) {
        return runningRecord.draftId;
      }
      await deleteOutdatedCopy(instanceHost, reply.session);
      const principal = isMember
        ? member
        : await firebaseClients.signInGuest({ instanceHost, sessionId, customToken });
      return createSharedDraft(principal, reply);
    },
  };
}
