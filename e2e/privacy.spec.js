import { PUBLIC_FORM_LINK } from '../dev/localInstance.js';
import { LOOPBACK_HOST, PORTS } from '../dev/scripts/environment.js';
import { closeConfirmation, expectSent } from './pages/confirmationPage.js';
import { goBack } from './pages/controls.js';
import { fillField, showCard, submitForm, waitUntilSaved } from './pages/formFillPage.js';
import { openDraft, openForm } from './pages/formListPage.js';
import { endSession, joinAsGuest, startSession, waitUntilLive } from './pages/liveSessionPage.js';
import { addFromGallery } from './pages/mediaPage.js';
import { createSamplePhotos } from './pages/sampleMedia.js';
import { signInWithPassword } from './pages/signInPage.js';
import { pickSuggestion } from './pages/swissFieldsPage.js';
import { expect, test } from './support/fixtures.js';

// Letters only, so that no URL or JSON encoding changes them.
const MEMBER_ANSWER = 'ConfidentialMemberAnswer';
const PUBLIC_ANSWER = 'ConfidentialPublicAnswer';

// The preview's own origin serves the instance's API.
const INSTANCE_ORIGINS = [PORTS.builtPreview, PORTS.auth, PORTS.firestore].map(
  port => `http://${LOOPBACK_HOST}:${port}`,
);

/** Adds every network request of `phone` to `requests`, starting with a launch. */
async function recordRequests(phone, requests) {
  phone.context.on('request', request => {
    const url = new URL(request.url());
    if (!['blob:', 'data:'].includes(url.protocol)) {
      const content = [url, JSON.stringify(request.headers()), request.postData()].join('\n');
      requests.push({ url, method: request.method(), content });
    }
  });
  phone.page.on('websocket', socket => requests.push({ url: new URL(socket.url()), content: '' }));
  await phone.restart();
}

function listPathsContaining(requests, text) {
  return requests.filter(({ content }) => content.includes(text)).map(({ url }) => url.pathname);
}

function listApiWrites(requests) {
  return requests
    .filter(({ method, url }) => method !== 'GET' && /^\/api\/(?!sign-in)/.test(url.pathname))
    .map(({ url }) => url.pathname);
}

test('a full run contacts only the instance and sends no answer before Submit', async ({
  createMember,
  openPhone,
  publishForm,
}) => {
  await publishForm({
    title: { en: 'Cellar check' },
    titleFieldId: 'note',
    fields: [
      { id: 'note', type: 'text' },
      { id: 'address', type: 'address' },
      { id: 'photos', type: 'photo' },
    ],
  });
  const requests = [];
  const phone = await openPhone();
  await recordRequests(phone, requests);

  await test.step('sign in and fill in a form', async () => {
    await signInWithPassword(phone.page, await createMember({ password: 'a long test password' }));
    await openForm(phone, 'Cellar check');
    await fillField(phone, 'note', MEMBER_ANSWER);
    await pickSuggestion(phone, 'address', 'Bahnhofstr', 'Bahnhofstrasse');
    await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));
    await goBack(phone);
  });

  await test.step('fill in a public form and restart', async () => {
    await phone.openLink(PUBLIC_FORM_LINK);
    await fillField(phone, 'location', PUBLIC_ANSWER);
    await fillField(phone, 'description', PUBLIC_ANSWER);
    await waitUntilSaved(phone);
    await phone.restart();
    await openDraft(phone, PUBLIC_ANSWER);
  });

  expect(listPathsContaining(requests, 'Confidential')).toEqual([]);
  expect(listApiWrites(requests)).toEqual([]);

  await test.step('submit the public form', async () => {
    await submitForm(phone);
    await expectSent(phone);
    await closeConfirmation(phone);
  });

  await test.step("share the member's form with a guest and submit it", async () => {
    const guestPhone = await openPhone();
    await recordRequests(guestPhone, requests);
    await openDraft(phone, MEMBER_ANSWER);
    await joinAsGuest(guestPhone, await startSession(phone));
    await waitUntilLive(guestPhone);
    await endSession(phone);
    await submitForm(phone);
    await expectSent(phone);
  });

  expect(listPathsContaining(requests, PUBLIC_ANSWER)).toEqual([
    expect.stringMatching(/^\/api\/responses\//),
  ]);
  expect(new Set(requests.map(({ url }) => url.origin))).toEqual(new Set(INSTANCE_ORIGINS));
});
