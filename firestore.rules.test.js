import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  ACTIVE_MEMBER,
  DEFAULT_SETTINGS,
  installRulesEnvironment,
  SIGN_IN_TIME_SECONDS,
} from './dev/testing/rulesHarness.js';

// The collections of live sessions are tested in functions/sessions/sessions.rules.test.js.
const SERVER_ONLY_PATHS = [
  'blobs/blob',
  'blobs/blob/chunks/0',
  'credentials/anna',
  'forms/handover',
  'forms/handover/versions/1',
  'instance/settings',
  'lists/conditions',
  'members/anna',
  'memberTokens/token',
  'notifications/other',
  'publicLinks/token',
  'rateCounters/counter',
  'receipts/hash',
  'referenceData/banks',
  'reports/report',
  'responses/response',
  'uploads/upload',
  'unknownCollection/document',
];

const rules = installRulesEnvironment();

beforeEach(() =>
  rules.writeDocuments({
    'instance/settings': DEFAULT_SETTINGS,
    'members/anna': ACTIVE_MEMBER,
    'notifications/forms': { changedAt: new Date() },
  }),
);

describe.each(SERVER_ONLY_PATHS)('%s', documentPath => {
  const listReferences = () =>
    [
      rules.connectAsMember('anna'),
      rules.connectAsGuest('guest-luca', 'session'),
      rules.connectWithoutSignIn(),
    ].map(firestore => firestore.doc(documentPath));

  beforeEach(() => rules.writeDocuments({ [documentPath]: { schemaVersion: 1 } }));

  test('no client reads it', async () => {
    const reads = listReferences().flatMap(reference => [reference.get(), reference.parent.get()]);

    await Promise.all(reads.map(assertFails));
  });

  test('no client writes it', async () => {
    const writes = listReferences().flatMap(reference => [
      reference.parent.add({ schemaVersion: 1 }),
      reference.update({ roles: ['admin'] }),
      reference.delete(),
    ]);

    await Promise.all(writes.map(assertFails));
  });
});

describe('notifications/forms', () => {
  const readNotification = firestore => firestore.doc('notifications/forms').get();

  test('a member reads it', async () => {
    await assertSucceeds(readNotification(rules.connectAsMember('anna')));
  });

  test('a member with a required second factor reads it', async () => {
    await rules.writeDocuments({ 'instance/settings': { requires2fa: true } });

    await assertSucceeds(
      readNotification(rules.connectAsMember('anna', { hasSecondFactor: true })),
    );
  });

  test('a demo account reads it on a demo instance', async () => {
    await rules.writeDocuments({
      'instance/settings': { isDemo: true },
      'members/anna': { isDemoAccount: true },
    });

    await assertSucceeds(readNotification(rules.connectAsMember('anna')));
  });

  test('a member cannot write it', async () => {
    await assertFails(rules.connectAsMember('anna').doc('notifications/forms').set({}));
  });

  test.each([
    ['a disabled member', { 'members/anna': { isDisabled: true } }],
    ['a member without the required second factor', { 'instance/settings': { requires2fa: true } }],
    [
      'a revoked sign-in',
      { 'members/anna': { signInValidAfterSeconds: SIGN_IN_TIME_SECONDS + 1 } },
    ],
    ['a demo account outside a demo instance', { 'members/anna': { isDemoAccount: true } }],
  ])('%s cannot read it', async (_description, documents) => {
    await rules.writeDocuments(documents);

    await assertFails(readNotification(rules.connectAsMember('anna')));
  });

  test.each([
    ['a client without a sign-in', () => rules.connectWithoutSignIn()],
    ['a guest', () => rules.connectAsGuest('guest-luca', 'session')],
    ['a user without a member document', () => rules.connectAsMember('unknown')],
    [
      'a password sign-in',
      () => rules.connectAsMember('anna', { firebase: { sign_in_provider: 'password' } }),
    ],
  ])('%s cannot read it', async (_description, connect) => {
    await assertFails(readNotification(connect()));
  });
});
