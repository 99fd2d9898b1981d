import { HOUR_MS, MAX_CLOCK_LEAD_MS, MAX_ENCODED_VALUE_LENGTH } from '@constata/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import {
  ACTIVE_MEMBER,
  DEFAULT_SETTINGS,
  installRulesEnvironment,
} from '../../dev/testing/rulesHarness.js';

const GUEST_ID = 'guest-luca';
const SESSION_PATH = 'sessions/handover';

const rules = installRulesEnvironment();

/** Returns the requests of one client. `ownerId` names the owner of the written documents. */
function createClient(firestore, ownerId) {
  const session = firestore.doc(SESSION_PATH);
  const edit = session.collection('edits').doc(`${ownerId}~phone~remarks`);
  const presence = session.collection('presence').doc(ownerId);
  const commonFields = { schemaVersion: 1, at: serverTimestamp() };
  const editFields = { editorId: ownerId, value: '"Scratch"', logicalTimestamp: Date.now() };
  return {
    firestore,
    readSession: () => session.get(),
    readEdits: () => edit.parent.get(),
    readPresence: () => presence.parent.get(),
    writeEdit: fields => edit.set({ ...commonFields, ...editFields, ...fields }),
    writePresence: fields =>
      presence.set({
        ...commonFields,
        fieldPath: 'remarks',
        isSending: false,
        pingId: 0,
        ...fields,
      }),
    deleteEdit: () => edit.delete(),
    deletePresence: () => presence.delete(),
  };
}

const connectAsMember = (userId, ownerId = userId) =>
  createClient(rules.connectAsMember(userId), ownerId);
const connectAsGuest = (sessionId = 'handover', claims) =>
  createClient(rules.connectAsGuest(GUEST_ID, sessionId, claims), GUEST_ID);

const sendReads = client => [client.readEdits(), client.readPresence()];
const sendWrites = client => [client.writeEdit(), client.writePresence()];
const sendAllRequests = client => [
  client.readSession(),
  ...sendReads(client),
  ...sendWrites(client),
];
const assertAllSucceed = requests => Promise.all(requests.map(assertSucceeds));
const assertAllFail = requests => Promise.all(requests.map(assertFails));

beforeEach(() =>
  rules.writeDocuments({
    'instance/settings': DEFAULT_SETTINGS,
    'members/host': ACTIVE_MEMBER,
    'members/colleague': ACTIVE_MEMBER,
    'members/outsider': ACTIVE_MEMBER,
    [SESSION_PATH]: {
      code: 'K7M4QX',
      hostUserId: 'host',
      status: 'open',
      expiresAt: new Date(Date.now() + HOUR_MS),
      participantIds: ['host', 'colleague', GUEST_ID],
    },
  }),
);

describe('an open session', () => {
  test.each([
    ['the host', () => connectAsMember('host')],
    ['a member who joined', () => connectAsMember('colleague')],
    ['a guest', () => connectAsGuest()],
  ])('allows %s to read it and to write their own documents', async (_description, connect) => {
    await assertAllSucceed(sendAllRequests(connect()));
  });

  test.each([
    ['a client without a sign-in', () => createClient(rules.connectWithoutSignIn(), GUEST_ID)],
    ['a non-participant', () => connectAsMember('outsider')],
    ["another session's guest", () => connectAsGuest('inspection')],
    [
      'a guest from another sign-in provider',
      () => connectAsGuest('handover', { firebase: { sign_in_provider: 'anonymous' } }),
    ],
  ])('denies %s', async (_description, connect) => {
    await assertAllFail(sendAllRequests(connect()));
  });

  test('denies a removed participant', async () => {
    await rules.writeDocuments({ [SESSION_PATH]: { participantIds: ['host'] } });

    await assertAllFail(sendAllRequests(connectAsGuest()));
  });

  test.each([
    ['a disabled host', { 'members/host': { isDisabled: true } }],
    ['a host without the required second factor', { 'instance/settings': { requires2fa: true } }],
  ])('denies %s', async (_description, documents) => {
    await rules.writeDocuments(documents);

    await assertAllFail(sendAllRequests(connectAsMember('host')));
  });
});

describe.each([
  ['an ended session', { status: 'ended' }],
  ['an expired session', { expiresAt: new Date(Date.now() - HOUR_MS) }],
])('%s', (_description, fields) => {
  beforeEach(() => rules.writeDocuments({ [SESSION_PATH]: fields }));

  test('denies all writes', async () => {
    await assertAllFail([connectAsMember('host'), connectAsGuest()].flatMap(sendWrites));
  });

  test('denies participants its edits and presence', async () => {
    await assertAllFail([connectAsMember('colleague'), connectAsGuest()].flatMap(sendReads));
  });

  test('allows the host to read its edits', async () => {
    await assertSucceeds(connectAsMember('host').readEdits());
  });

  test('allows a guest to read its status', async () => {
    await assertSucceeds(connectAsGuest().readSession());
  });
});

describe('session documents', () => {
  const getSessions = () => connectAsMember('host').firestore.collection('sessions');

  test('cannot be listed', async () => {
    await assertAllFail([
      getSessions().get(),
      getSessions().where('code', '==', 'K7M4QX').get(),
      getSessions().where('participantIds', 'array-contains', 'host').get(),
    ]);
  });

  test('cannot be written, not even by the host', async () => {
    await assertAllFail([
      getSessions().add({ hostUserId: 'host', participantIds: ['host'] }),
      getSessions()
        .doc('handover')
        .update({ participantIds: ['host', 'outsider'] }),
      getSessions().doc('handover').delete(),
    ]);
  });
});

describe("another participant's documents", () => {
  test('cannot be created', async () => {
    const host = connectAsMember('host', GUEST_ID);

    await assertAllFail([...sendWrites(host), host.writeEdit({ editorId: 'host' })]);
  });

  test('cannot be replaced', async () => {
    await Promise.all(sendWrites(connectAsGuest()));

    await assertAllFail(sendWrites(connectAsMember('host', GUEST_ID)));
  });

  test('cannot be deleted', async () => {
    await Promise.all(sendWrites(connectAsGuest()));
    const host = connectAsMember('host', GUEST_ID);

    await assertAllFail([host.deleteEdit(), host.deletePresence()]);
  });
});

describe('edits', () => {
  test('cannot be listed across sessions', async () => {
    await assertFails(connectAsMember('host').firestore.collectionGroup('edits').get());
  });

  test('may have a value of the maximum length', async () => {
    await assertSucceeds(
      connectAsGuest().writeEdit({ value: 'é'.repeat(MAX_ENCODED_VALUE_LENGTH) }),
    );
  });

  test('may have a logicalTimestamp at the maximum lead', async () => {
    const logicalTimestamp = Date.now() + MAX_CLOCK_LEAD_MS;

    await assertSucceeds(connectAsGuest().writeEdit({ logicalTimestamp }));
  });

  test('may have a lower logicalTimestamp than the stored one', async () => {
    const guest = connectAsGuest();
    await guest.writeEdit();

    await assertSucceeds(guest.writeEdit({ logicalTimestamp: 1 }));
  });

  test.each([
    ['a forged editorId', { editorId: 'host' }],
    ['a far-future logicalTimestamp', { logicalTimestamp: Date.now() + HOUR_MS }],
    ['a logicalTimestamp that is not an integer', { logicalTimestamp: NaN }],
    ['an oversized value', { value: 'x'.repeat(MAX_ENCODED_VALUE_LENGTH + 1) }],
    ['a nested value', { value: { text: 'Scratch' } }],
    ['a forged storage time', { at: new Date(0) }],
    ['an additional field', { attachment: 'x' }],
  ])('cannot have %s', async (_description, fields) => {
    await assertFails(connectAsGuest().writeEdit(fields));
  });
});

describe('presence', () => {
  test('may name no field', async () => {
    await assertSucceeds(connectAsGuest().writePresence({ fieldPath: null }));
  });

  test.each([
    ['an oversized fieldPath', { fieldPath: 'x'.repeat(1000) }],
    ['a forged heartbeat time', { at: new Date(Date.now() + HOUR_MS) }],
    ['an additional field', { displayName: 'Host' }],
  ])('cannot have %s', async (_description, fields) => {
    await assertFails(connectAsGuest().writePresence(fields));
  });
});
