import { LIMITS, RATE_LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { startServerSession } from '../../dev/testing/serverSessions.js';
import { calculateSha256 } from '../storage/hashing.js';

const GUEST_KEY = 'k'.repeat(64);
const WRONG_CODE = 'OOOOOO';
const { maxAmount, windowMs } = RATE_LIMITS.wrongSessionCodesPerClient;

let server;
let session;

const getErrorCode = async request => (await request).body.error?.code;
const sendJoins = (count, fields) =>
  Promise.all(Array.from({ length: count }, () => session.requestJoin(fields)));

beforeEach(async () => {
  server = await startTestServer();
  session = await startServerSession(server);
});
afterEach(() => server.stop());

describe('joining', () => {
  test('a guest joins under the display name', async () => {
    const { body } = await session.requestJoin({ displayName: ' Luca \n Rossi ' });

    expect(body.session.participants[1]).toMatchObject({ displayName: 'Luca Rossi' });
  });

  test("a member joins under the account's name", async () => {
    const member = await session.joinAsMember();

    const { body } = await server.request.get(session.path).set(member.headers);

    expect(body.session.participants[1]).toMatchObject({
      id: member.id,
      displayName: 'Marie Favre',
    });
  });

  test('a code is accepted in lower case and with spaces', async () => {
    await session.requestJoin({ code: [...session.code.toLowerCase()].join(' ') }).expect(200);
  });

  test.each(['  ', 'x'.repeat(61)])('the display name %j is refused', async displayName => {
    await session.requestJoin({ displayName }).expect(400);
  });

  test('an unknown code is invalid', async () => {
    expect(await getErrorCode(session.requestJoin({ code: WRONG_CODE }))).toBe(
      'invalidSessionCode',
    );
  });

  test('a code is valid until the last minute of its 12 hours', async () => {
    server.advanceClock(LIMITS.sessionDurationMs - 60000);

    await session.requestJoin().expect(200);
  });

  test('a code is invalid after 12 hours', async () => {
    server.advanceClock(LIMITS.sessionDurationMs);

    expect(await getErrorCode(session.requestJoin())).toBe('invalidSessionCode');
  });

  test('the code of an ended session is answered with sessionEnded', async () => {
    await session.requestEnd();

    expect(await getErrorCode(session.requestJoin())).toBe('sessionEnded');
  });

  test('eleven concurrent joins leave exactly 10 participants', async () => {
    const replies = await sendJoins(11);

    expect(await session.getParticipantIds()).toHaveLength(10);
    expect(replies.map(reply => reply.body.error?.code).filter(Boolean)).toEqual([
      'sessionFull',
      'sessionFull',
    ]);
  });

  test('rejoining a full session keeps the identity and takes no second slot', async () => {
    const guest = await session.joinAsGuest({ guestKey: GUEST_KEY });
    await sendJoins(8);

    const rejoinedGuest = await session.joinAsGuest({ guestKey: GUEST_KEY });

    expect(rejoinedGuest).toMatchObject({ id: guest.id, receiptToken: guest.receiptToken });
    expect(await session.getParticipantIds()).toHaveLength(10);
  });

  test("only the hash of a guest's receipt token is stored", async () => {
    const { id, receiptToken } = await session.joinAsGuest();

    expect(await session.listReceipts()).toEqual([
      {
        id: calculateSha256(receiptToken),
        displayName: 'Luca Rossi',
        schemaVersion: 1,
        sessionId: session.id,
        participantId: id,
      },
    ]);
  });
});

describe('guessing codes', () => {
  test('concurrent guesses beyond the limit are refused', async () => {
    const replies = await sendJoins(maxAmount + 3, { code: WRONG_CODE });

    expect(replies.filter(reply => reply.status === 429)).toHaveLength(3);
  });

  test('the right code is refused too once the limit is reached', async () => {
    await sendJoins(maxAmount, { code: WRONG_CODE });

    expect(await getErrorCode(session.requestJoin())).toBe('rateLimited');
  });

  test('another client can still join', async () => {
    await sendJoins(maxAmount, { code: WRONG_CODE });

    await session.requestJoin().set('X-Forwarded-For', '198.51.100.7').expect(200);
  });

  test('the client can join once the window has passed', async () => {
    await sendJoins(maxAmount, { code: WRONG_CODE });

    server.advanceClock(windowMs);

    await session.requestJoin().expect(200);
  });
});

describe("a guest's token", () => {
  test("reads the session's form", async () => {
    const guest = await session.joinAsGuest();

    await server.request.get(`/forms/${session.formId}/versions/1`).set(guest.headers).expect(200);
  });

  test('reads no other session', async () => {
    const guest = await session.joinAsGuest();
    const otherSession = await startServerSession(server);

    await server.request.get(otherSession.path).set(guest.headers).expect(404);
  });

  test('cannot end the session', async () => {
    await session.requestEnd(await session.joinAsGuest()).expect(403);
  });
});

describe('removing and leaving', () => {
  test('the host removes a participant', async () => {
    await session.requestRemoval(await session.joinAsGuest()).expect(200);

    expect(await session.getParticipantIds()).toEqual([session.host.id]);
  });

  test('a participant cannot remove another', async () => {
    await session
      .requestRemoval(await session.joinAsGuest(), await session.joinAsMember())
      .expect(403);
  });

  test('the host cannot be removed', async () => {
    await session.requestRemoval(session.host);

    expect(await session.getParticipantIds()).toEqual([session.host.id]);
  });

  test("removal revokes the guest's receipt", async () => {
    await session.requestRemoval(await session.joinAsGuest());

    expect(await session.listReceipts()).toEqual([]);
  });

  test('a removed guest cannot rejoin from another phone with the old code', async () => {
    await session.requestRemoval(await session.joinAsGuest({ guestKey: GUEST_KEY }));

    expect(await getErrorCode(session.requestJoin())).toBe('invalidSessionCode');
  });

  test('a removed guest cannot rejoin from the same phone with the new code', async () => {
    await session.requestRemoval(await session.joinAsGuest({ guestKey: GUEST_KEY }));

    const request = session.requestJoin({ guestKey: GUEST_KEY, code: await session.getCode() });

    expect(await getErrorCode(request)).toBe('removedFromSession');
  });

  test('after a removal, another guest joins with the new code', async () => {
    await session.requestRemoval(await session.joinAsGuest());

    await session.requestJoin({ code: await session.getCode() }).expect(200);
  });

  test('a guest who left can rejoin', async () => {
    const guest = await session.joinAsGuest({ guestKey: GUEST_KEY });
    await session.requestRemoval(guest, guest).expect(200);

    await session.requestJoin({ guestKey: GUEST_KEY });

    expect(await session.getParticipantIds()).toEqual([session.host.id, guest.id]);
  });
});

describe('a guest of an earlier session of the draft', () => {
  let guest;
  let hostReply;

  beforeEach(async () => {
    guest = await session.joinAsGuest({ displayName: 'Marie Favre' });
    await session.requestEnd().expect(200);
    hostReply = (await session.requestStart().expect(200)).body;
  });

  test('is named to the host', () => {
    expect(hostReply.session.receiptHolders).toEqual([
      { id: guest.id, displayName: 'Marie Favre' },
    ]);
  });

  test('is not named to a later guest', async () => {
    const reply = await session.requestJoin({ code: hostReply.session.code }).expect(200);

    expect(reply.text).not.toContain('Favre');
  });

  test('loses the receipt when the host removes them', async () => {
    await session.requestRemoval(guest).expect(200);

    expect(await session.listReceipts()).toEqual([]);
  });
});

test.each(['joinAsGuest', 'joinAsMember'])(
  'after %s, a restarted session counts as ended',
  async joinMethod => {
    const participant = await session[joinMethod]();
    await session.requestEnd().expect(200);
    await session.requestStart().expect(200);

    const request = server.request.get(session.path).set(participant.headers);

    expect(await getErrorCode(request)).toBe('sessionEnded');
  },
);
