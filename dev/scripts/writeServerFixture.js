// Uses an empty instance as an organisation would, and saves its documents with the inputs that
// produced them. Run it once per SCHEMA_VERSION, with the Auth and Firestore emulators running.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { saveReferenceList } from '../../functions/lists/listStore.js';
import { createPasswordLink } from '../../functions/members/memberLinks.js';
import { SCHEMA_VERSION } from '../../functions/storage/documents.js';
import { seedReferenceData } from '../seed/seedReferenceData.js';
import { readAllDocuments } from '../testing/serverDocuments.js';
import { startTestServer } from '../testing/serverHarness.js';
import { createMediaClient } from '../testing/serverUploads.js';
import { createSignInDriver } from '../testing/signInDriver.js';

const FIXTURE_PATH = path.join(import.meta.dirname, `../fixtures/server-v${SCHEMA_VERSION}.json`);
const WRITTEN_AT = new Date('2027-01-08T08:00:00Z');
const PHOTO = { width: 8, height: 6, channels: 3, background: 'gray' };
const FIELDS = [
  { id: 'building', type: 'text' },
  { id: 'floor', type: 'reflist', listId: 'floors' },
  { id: 'keys', type: 'table', columns: [{ id: 'count', type: 'number' }] },
  { id: 'photos', type: 'photo' },
];

async function signInEnrolledMember(server) {
  const driver = createSignInDriver(server);
  const { id, email, password, totpSecret, recoveryCodes } = await driver.createEnrolledMember();
  const page = await driver.submitPassword({ email, password });
  const redirect = await driver.submitStep(page, 'recoveryCode', recoveryCodes[0]);
  const login = { id, email, password, totpSecret, recoveryCode: recoveryCodes[1] };
  return { login, member: { headers: await driver.finishSignIn(redirect) } };
}

async function submitSharedResponse(server, member, form) {
  const draft = { draftId: 'shared', formId: form.id, formVersion: form.version };
  const hostReply = await server.request.post('/sessions').set(member.headers).send(draft);
  const { id: sessionId, code } = hostReply.body.session;
  const guestReply = await server.request
    .post('/sessions/join')
    .send({ code, displayName: 'Luca Rossi' });

  const content = await sharp({ create: PHOTO }).jpeg().toBuffer();
  const file = await createMediaClient(server, member).uploadFile({ draftId: 'shared', content });
  const values = {
    building: 'Seefeldstrasse 41, Zürich',
    floor: 'oak',
    keys: [{ id: 'row1', sortIndex: 0, cells: { count: 3 } }],
    photos: [{ id: 'photo1', sortIndex: 0, width: PHOTO.width, height: PHOTO.height, ...file }],
  };
  await server
    .submitResponse(member, form, values, { responseId: 'shared', sessionId })
    .expect(200);
  return { values, sessionCode: code, guestReceiptToken: guestReply.body.receiptToken };
}

async function submitPublicResponse(server, form) {
  const caller = await server.createAnonymousCaller(form);
  const { body } = await server
    .submitResponse(caller, form, { building: 'Rue du Lac 12' }, { responseId: 'public' })
    .expect(200);
  return { publicToken: caller.token, publicReceiptToken: body.receiptToken };
}

async function populateInstance(server) {
  const { context } = server;
  await seedReferenceData(context);
  await saveReferenceList(context, { id: 'floors', items: [{ id: 'oak', label: 'Oak' }] });
  const form = await server.publishForm({ id: 'handover', isPublic: true, fields: FIELDS });
  const { login, member } = await signInEnrolledMember(server);
  const inputs = {
    form,
    login,
    passwordLink: await createPasswordLink(context, login),
    ...(await submitSharedResponse(server, member, form)),
    ...(await submitPublicResponse(server, form)),
  };
  await saveReferenceList(context, { id: 'floors', items: [{ id: 'tile', label: 'Tile' }] });
  return inputs;
}

const testServer = await startTestServer({ getNow: () => WRITTEN_AT });
try {
  const inputs = await populateInstance(testServer);
  const documents = await readAllDocuments(testServer.projectId);
  const fixture = { writtenAt: WRITTEN_AT, ...inputs, documents };
  // An existing fixture is never replaced: deployed instances hold data in its format.
  await writeFile(FIXTURE_PATH, JSON.stringify(fixture), { flag: 'wx' });
  console.log(`Wrote ${FIXTURE_PATH}. Run "npm run format".`);
} finally {
  await testServer.stop();
}
