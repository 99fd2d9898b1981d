// Uses the app's services as a member would, and saves what they stored on the phone with the inputs
// that produced it. Run it once per schemaVersion. Node needs a bundler to load the app's modules:
//   npx esbuild dev/scripts/writePhoneFixture.js --bundle --platform=node | node
import { writeFile } from 'node:fs/promises';
import { validatePolygon } from '@constata/core';
import { createFakeAdapters } from '../fakes/createFakeAdapters.js';
import { createFakeInstance } from '../fakes/createFakeInstance.js';
import { buildForm } from '../testing/formBuilders.js';
import { attachCapture } from '../testing/mediaHarness.js';
import { buildSignature } from '../testing/signatures.js';
import { signInMember } from '../testing/signInMember.js';

const LIST = { id: 'floors', version: 1, items: [{ id: 'oak', label: 'Oak' }] };
const FORM = buildForm([
  { id: 'tenant', type: 'text' },
  { id: 'date', type: 'date' },
  { id: 'floor', type: 'reflist', listId: LIST.id },
  { id: 'keys', type: 'table', columns: [{ id: 'count', type: 'number' }] },
  { id: 'address', type: 'address' },
  { id: 'company', type: 'company' },
  { id: 'position', type: 'gps' },
  { id: 'garden', type: 'area' },
  { id: 'photos', type: 'photo' },
  { id: 'videos', type: 'video' },
  { id: 'signature', type: 'signature' },
]);
const GARDEN_VERTICES = [
  { lat: 47.36, lon: 8.55 },
  { lat: 47.36, lon: 8.551 },
  { lat: 47.361, lon: 8.55 },
];
const ANSWERS = {
  tenant: 'Zoé Müller',
  date: '2027-04-01',
  floor: 'oak',
  'keys.row1': { sortIndex: 0 },
  'keys.row1.count': 3,
  address: { text: 'Seefeldstrasse 41, Zürich', isUnverified: true },
  company: { uid: 'CHE-123.456.788', name: 'Blitzblank AG', legalForm: 'AG', city: 'Zürich' },
  position: { lat: 47.36, lon: 8.55, accuracyM: 5 },
  garden: validatePolygon(GARDEN_VERTICES).value,
};

async function saveDraft({ services }, principal, valuesByPath) {
  const source = { principal, formId: FORM.id, formVersion: FORM.version };
  const editor = await services.drafts.openDraft((await services.drafts.createDraft(source)).id);
  editor.applyEdits(
    Object.entries(valuesByPath).map(([fieldPath, value]) => ({ fieldPath, value })),
  );
  await editor.save();
  return editor;
}

async function saveSignedDraft(app, member) {
  const editor = await saveDraft(app, member, ANSWERS);
  await attachCapture(app, editor, 'photos.photo1');
  await attachCapture(app, editor, 'videos.video1');
  const fieldPath = 'signature.signature1';
  editor.applyEdits([{ fieldPath, value: buildSignature(FORM, editor.getValues(), fieldPath) }]);
  await editor.save();
  return editor;
}

/** Resolves to the editors of one draft in each state, by the name of that state. */
async function saveDrafts(app, member, anonymous) {
  const { submissions, liveSessions } = app.services;
  const editors = {
    signed: await saveSignedDraft(app, member),
    anonymous: await saveDraft(app, anonymous, { tenant: 'Anonymous' }),
    unconfirmed: await saveDraft(app, member, { tenant: 'Unconfirmed' }),
    queued: await saveDraft(app, member, { tenant: 'Queued' }),
    hosted: await saveDraft(app, member, { tenant: 'Before the session' }),
  };
  await attachCapture(app, editors.queued, 'photos.photo1');
  await liveSessions.startSession(editors.hosted.draftId);

  await new Promise(resolve => {
    app.instance.addRoute('PUT /responses/:id', resolve);
    submissions.submitDraft(editors.unconfirmed.draftId);
  });
  app.adapters.connectivity.setOnline(false);
  await submissions.submitDraft(editors.queued.draftId);
  editors.hosted.applyEdits([{ fieldPath: 'tenant', value: 'Entered offline' }]);
  await editors.hosted.save();
  return editors;
}

function readStoredData({ keyValueStorage, secureStorage, fileSystem }) {
  const readFileEntry = path => [path, fileSystem.readFile(path).toString('base64')];
  return {
    keyValueStorage: Object.fromEntries(keyValueStorage.entries),
    secureStorage: Object.fromEntries(secureStorage.entries),
    files: Object.fromEntries(fileSystem.listFilePaths('media').map(readFileEntry)),
  };
}

/** Runs the real services on fake adapters, and resolves to their stored data and its inputs. */
async function populatePhone() {
  const instance = createFakeInstance({ forms: [FORM], lists: [LIST] });
  const adapters = createFakeAdapters({ instance });
  // The Node build of the Firebase Auth SDK keeps the global `fetch` that it finds when it loads.
  global.fetch = adapters.fetch;
  const { createServices } = await import('../../src/services/createServices.js');
  const services = createServices(adapters);
  const app = { services, adapters, instance };

  await services.start();
  await services.preferences.setLanguage('it');
  const member = await signInMember(app);
  const anonymous = { type: 'anonymous', instanceHost: instance.host, publicToken: 'public-token' };
  await Promise.all([member, anonymous].map(services.forms.syncCatalog));
  const editors = await saveDrafts(app, member, anonymous);
  const { schemaVersion, sessionId } = services.drafts.getDraft(editors.hosted.draftId);
  const { edits, presence, ...session } = instance.sessions.getSession(sessionId);
  const describeDraft = ([name, editor]) => [
    name,
    { id: editor.draftId, values: editor.getValues() },
  ];
  await services.stop();

  return {
    schemaVersion,
    writtenAt: new Date(),
    form: FORM,
    list: LIST,
    member,
    session: { ...session, edits: [...edits] },
    drafts: Object.fromEntries(Object.entries(editors).map(describeDraft)),
    ...readStoredData(adapters),
  };
}

populatePhone().then(async fixture => {
  const fixturePath = `dev/fixtures/phone-v${fixture.schemaVersion}.json`;
  // An existing fixture is never replaced: installed apps hold data in its format.
  await writeFile(fixturePath, JSON.stringify(fixture), { flag: 'wx' });
  console.log(`Wrote ${fixturePath}. Run "npm run format".`);
});
