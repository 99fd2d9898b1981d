import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getDocFromServer, getFirestore } from 'firebase/firestore';
import { createFakePushChannel } from '../../dev/fakes/createFakePushChannel';
import { startTestServer } from '../../dev/testing/serverHarness';
import { createFirestorePushChannel } from './pushChannel';

// An absent message can only be shown by waiting longer than a delivery takes.
const DELIVERY_TIMEOUT_MS = 1000;

async function createFakeFixture() {
  const channel = createFakePushChannel();
  return { channel, publishForm: channel.notifyFormsChanged, waitUntilListening() {}, stop() {} };
}

async function createFirestoreFixture() {
  const server = await startTestServer();
  const member = await server.createMember();
  const app = initializeApp({ projectId: server.projectId }, server.projectId);
  const firestore = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port), {
    mockUserToken: { sub: member.id, callerType: 'member', hasSecondFactor: false },
  });

  return {
    channel: createFirestorePushChannel({
      getFirestore: async () => firestore,
      logger: { logError: console.error },
    }),
    publishForm: server.publishForm,
    // If a write coincides with the start of a listener, the emulator can send the old data last.
    // This read shares the listener's query, so it ends with the listener's first snapshot.
    waitUntilListening: () => getDocFromServer(doc(firestore, 'notifications/forms')),
    stop: () => deleteApp(app).then(server.stop),
  };
}

describe.each([
  ['the fake PushChannel', createFakeFixture],
  ['the Firestore PushChannel', createFirestoreFixture],
])('%s', (_name, createFixture) => {
  let fixture;
  let unregister;

  const waitForMessage = () => new Promise(resolve => fixture.channel.onMessage(resolve));

  beforeEach(async () => {
    fixture = await createFixture();
    unregister = await fixture.channel.register({ type: 'member' });
    await fixture.waitUntilListening();
  });

  afterEach(() => {
    unregister();
    return fixture.stop();
  });

  test('delivers formsChanged when a form is published', async () => {
    const message = waitForMessage();

    await fixture.publishForm();

    expect(await message).toEqual({ type: 'formsChanged' });
  });

  test('does not call a removed listener', async () => {
    const removedListener = jest.fn();
    const removeListener = fixture.channel.onMessage(removedListener);
    removeListener();

    await Promise.all([waitForMessage(), fixture.publishForm()]);

    expect(removedListener).not.toHaveBeenCalled();
  });

  test('delivers nothing after the registration has ended', async () => {
    const listener = jest.fn();
    fixture.channel.onMessage(listener);
    unregister();

    await fixture.publishForm();
    await new Promise(resolve => setTimeout(resolve, DELIVERY_TIMEOUT_MS));

    expect(listener).not.toHaveBeenCalled();
  });
});
