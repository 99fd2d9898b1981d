import { DAY_MS } from '@constata/core';
import { extractPdfText } from '../../dev/testing/extractPdfText.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { startServerSession } from '../../dev/testing/serverSessions.js';
import { deleteExpiredData } from '../deleteExpiredData.js';
import { withdrawForm } from '../forms/formStore.js';
import { saveReferenceList } from '../lists/listStore.js';
import { RESOURCES } from '../resources.js';
import { deleteResponse } from '../responses/responseStore.js';
import { calculateSha256 } from '../storage/hashing.js';

const YEAR_MS = 365 * DAY_MS;
const FIELDS = [
  { id: 'note', type: 'text' },
  { id: 'internal', type: 'text', isSessionHostOnly: true },
];
const VALUES = { note: 'Seefeldstrasse 41', internal: 'Late payer' };

let server;
let member;
let form;

beforeEach(async () => {
  server = await startTestServer();
  member = await server.createMember();
  form = await server.publishForm({
    fields: FIELDS,
    isPublic: true,
    responseVisibleToRoles: ['manager'],
  });
});
afterEach(() => server.stop());

const requestAs = (caller, path) => server.request.get(path).set(caller.headers);
const requestWithReceipt = ({ receiptToken }, path) =>
  server.request.get(path).set('X-Receipt-Token', receiptToken);

async function submitAnonymously(values, responseId = 'public') {
  const caller = await server.createAnonymousCaller(form);
  return (await server.submitResponse(caller, form, values, { responseId })).body;
}

async function countDocuments(collectionName) {
  return (await server.context.firestore.collectionGroup(collectionName).select().get()).size;
}

describe('Sent', () => {
  beforeEach(() => server.submitResponse(member, form, VALUES, { responseId: 'own' }).expect(200));

  test("lists only the member's own responses", async () => {
    await server.submitResponse(await server.createMember(), form, VALUES);

    expect((await requestAs(member, '/responses')).body.results).toMatchObject([{ id: 'own' }]);
  });

  test('opens a response after its form was withdrawn', async () => {
    await withdrawForm(server.context, form.id);

    expect((await requestAs(member, '/responses/own')).body).toMatchObject({
      form,
      values: VALUES,
    });
  });

  test('includes a chosen list item that has since been removed, and no other', async () => {
    const saveItem = id =>
      saveReferenceList(server.context, { id: 'floors', items: [{ id, label: id }] });
    await saveItem('oak');
    const listForm = await server.publishForm({
      fields: [{ id: 'floor', type: 'reflist', listId: 'floors' }],
    });
    await server.submitResponse(member, listForm, { floor: 'oak' }, { responseId: 'floor' });
    await saveItem('tile');

    const { body } = await requestAs(member, '/responses/floor');

    expect(body.listsById.floors.items).toEqual([{ id: 'oak', label: 'oak' }]);
  });

  test('concurrent requests for a report all describe the file that downloads', async () => {
    const path = '/responses/own/reports/de';
    const requestHash = async () =>
      (await server.request.post(path).set(member.headers)).body.sha256;

    const hashes = await Promise.all([requestHash(), requestHash()]);

    const fileHash = calculateSha256((await requestAs(member, path)).body);
    expect(hashes).toEqual([fileHash, fileHash]);
  });

  test('the clean-up deletes an old report', async () => {
    await requestAs(member, '/responses/own/reports/de').expect(200);
    server.advanceClock(YEAR_MS);

    await deleteExpiredData(server.context);

    expect(await countDocuments('chunks')).toBe(0);
  });
});

describe("an anonymous respondent's receipt", () => {
  test('opens their own response and not a later one', async () => {
    const receipt = await submitAnonymously(VALUES);
    await submitAnonymously({ note: 'Rue du Lac 12' }, 'other');

    expect((await requestWithReceipt(receipt, '/receipt')).body.title).toBe(VALUES.note);
  });

  test("omits the isSessionHostOnly answers that a member's report has", async () => {
    const receipt = await submitAnonymously(VALUES);
    const manager = await server.createMember({ roles: ['manager'] });

    const memberReport = await requestAs(manager, '/responses/public/reports/en');
    const receiptReport = await requestWithReceipt(receipt, '/receipt/reports/en');

    expect(await extractPdfText(memberReport.body)).toContain(VALUES.internal);
    expect(await extractPdfText(receiptReport.body)).not.toContain(VALUES.internal);
  });

  test('is stored only as a hash', async () => {
    const { receiptToken } = await submitAnonymously(VALUES);

    const { docs } = await server.context.firestore.collection('receipts').get();

    expect(docs.map(({ id }) => id)).toEqual([calculateSha256(receiptToken)]);
  });

  test('is revoked, and its report deleted, with the response', async () => {
    const receipt = await submitAnonymously(VALUES);
    await requestWithReceipt(receipt, '/receipt/reports/en').expect(200);

    await deleteResponse(server.context, RESOURCES, 'public');

    expect((await requestWithReceipt(receipt, '/receipt')).body.error.code).toBe('receiptRevoked');
    expect(await countDocuments('chunks')).toBe(0);
  });
});

describe.each([
  ['guest', 'joinAsGuest'],
  ['member', 'joinAsMember'],
])('the receipt of a %s in a session', (_type, joinMethodName) => {
  let session;
  let participant;

  beforeEach(async () => {
    session = await startServerSession(server);
    participant = await session[joinMethodName]();
  });

  function submitAsHost() {
    const ids = { responseId: session.draftId, sessionId: session.id };
    return server.submitResponse(session.host, session.form, VALUES, ids).expect(200);
  }

  const requestReport = () => requestWithReceipt(participant, '/receipt/reports/en');

  test('has no report until the host submits', async () => {
    expect((await requestReport()).body.error.code).toBe('responseNotSubmitted');
  });

  test("opens the report after the session's data is deleted", async () => {
    await submitAsHost();
    server.advanceClock(YEAR_MS);
    await deleteExpiredData(server.context);

    expect(await extractPdfText((await requestReport()).body)).toContain(VALUES.note);
  });

  test('is revoked when the host removes them', async () => {
    await session.requestRemoval(participant).expect(200);
    await submitAsHost();

    expect((await requestReport()).body.error.code).toBe('receiptRevoked');
  });
});

test("a disabled member's receipt opens nothing", async () => {
  const participant = await (await startServerSession(server)).joinAsMember();

  await server.context.firestore.doc(`members/${participant.id}`).update({ isDisabled: true });

  expect((await requestWithReceipt(participant, '/receipt')).body.error.code).toBe(
    'receiptRevoked',
  );
});
