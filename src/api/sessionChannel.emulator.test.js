import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeInstance } from '../../dev/fakes/createFakeInstance';
import { startTestServer } from '../../dev/testing/serverHarness';
import { startServerSession } from '../../dev/testing/serverSessions';
import { createHttpClient } from './httpClient';
import { openFirestoreSessionChannel } from './sessionChannel';
import { createSessionsApi } from './sessionsApi';

async function createFakeFixture() {
  const instance = createFakeInstance();
  const { fetch, sessionChannels } = createFakeAdapters({ instance });
  const claims = Buffer.from(JSON.stringify({ sub: 'host' })).toString('base64url');
  const getAuthHeaders = () => ({ Authorization: `Bearer header.${claims}.unsigned` });
  const api = createSessionsApi(
    createHttpClient({ fetch, baseUrl: `https://${instance.host}/api`, getAuthHeaders }),
  );
  const { session } = await api.startSession({ draftId: 'draft' });
  return {
    hostId: 'host',
    channel: await sessionChannels.openChannel({ userId: 'host' }, session.id),
    endSession: () => api.endSession(session.id),
    stop() {},
  };
}

async function createFirestoreFixture() {
  // The SDK logs every expected refusal.
  setLogLevel('silent');
  const server = await startTestServer();
  const session = await startServerSession(server);
  const app = initializeApp({ projectId: server.projectId }, server.projectId);
  const firestore = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port), {
    mockUserToken: { sub: session.host.id, callerType: 'member' },
  });
  return {
    hostId: session.host.id,
    channel: await openFirestoreSessionChannel(firestore, session.id),
    endSession: () => session.requestEnd(),
    stop: () => deleteApp(app).then(server.stop),
  };
}

describe.each([
  ['the fake SessionChannel', createFakeFixture],
  ['the Firestore SessionChannel', createFirestoreFixture],
])('%s', (_name, createFixture) => {
  const unsubscribers = [];
  let fixture;

  function buildEdit(overrides) {
    const author = { editorId: fixture.hostId, deviceId: 'phone' };
    return { ...author, fieldPath: 'note', value: 'Scratch', logicalTimestamp: 1, ...overrides };
  }

  /** Subscribes, and resolves to the first event of `listenerName` that satisfies `isExpected`. */
  function waitForEvent(listenerName, isExpected = () => true) {
    return new Promise((resolve, reject) => {
      const unsubscribe = fixture.channel.subscribe({
        onSession() {},
        onEditDocuments() {},
        onPresenceDocuments() {},
        onError: reject,
        [listenerName](event, metadata) {
          if (isExpected(event, metadata)) {
            resolve(event);
          }
        },
      });
      unsubscribers.push(unsubscribe);
    });
  }

  // If a write coincides with the start of a listener, the emulator can send the old data last.
  function waitUntilListening() {
    const listenerNames = ['onSession', 'onEditDocuments', 'onPresenceDocuments'];
    return Promise.all(listenerNames.map(listenerName => waitForEvent(listenerName)));
  }

  beforeEach(async () => {
    fixture = await createFixture();
  });
  afterEach(() => {
    unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    return fixture.stop();
  });

  test('reports that an empty session is synced', async () => {
    expect(await waitForEvent('onEditDocuments', (_, { isSynced }) => isSynced)).toEqual([]);
  });

  test('delivers an own edit once it is stored', async () => {
    const delivery = waitForEvent('onEditDocuments', documents => documents.length > 0);
    await waitUntilListening();

    await fixture.channel.writeEdits([buildEdit()]);

    expect(await delivery).toMatchObject([
      { id: `${fixture.hostId}~phone~note`, value: '"Scratch"', storedAtMs: expect.any(Number) },
    ]);
  });

  test('delivers presence', async () => {
    const delivery = waitForEvent('onPresenceDocuments', documents => documents.length > 0);
    await waitUntilListening();

    await fixture.channel.writePresence(fixture.hostId, {
      fieldPath: 'note',
      isSending: false,
      pingId: 0,
    });

    expect(await delivery).toMatchObject([{ id: fixture.hostId, fieldPath: 'note' }]);
  });

  test('delivers the end of the session', async () => {
    const delivery = waitForEvent('onSession', session => session.status !== 'open');
    await waitUntilListening();

    await fixture.endSession();

    expect(await delivery).toMatchObject({ status: 'ended' });
  });

  test('refuses a write after the end', async () => {
    await fixture.endSession();

    await expect(fixture.channel.writeEdits([buildEdit()])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('fetches a whole batch after the end', async () => {
    const edits = Array.from({ length: 100 }, (_, index) =>
      buildEdit({ fieldPath: `note${index}` }),
    );
    await fixture.channel.writeEdits(edits);
    await fixture.endSession();

    expect(await fixture.channel.fetchEditDocuments()).toHaveLength(100);
  });
});
