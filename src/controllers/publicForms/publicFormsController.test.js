import { createFakeInstance } from '../../../dev/fakes/createFakeInstance';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { enterValues } from '../../../dev/testing/draftHarness';
import { buildForm } from '../../../dev/testing/formBuilders';

const DAMAGE_FIELD = { id: 'damage', type: 'text' };
const form = buildForm([DAMAGE_FIELD, { id: 'floor', type: 'reflist', listId: 'floors' }]);
const list = { id: 'floors', items: [{ id: 'cellar', label: 'Cellar' }] };

let app;
let draftId;

function openLink(publicToken, instanceHost = app.instance.host) {
  return app.services.publicForms.openLink({ instanceHost, publicToken });
}

beforeEach(async () => {
  const instance = createFakeInstance({ forms: [form], lists: [list] });
  const otherInstance = createFakeInstance({ host: 'other.test', forms: [form], lists: [list] });
  const revokedTokens = new Set();
  function handleRequest(request) {
    if (revokedTokens.has(request.headers.get('X-Public-Token'))) {
      return createErrorReply(403, 'publicLinkRevoked');
    }
    const recipient = request.url.includes('//other.test/') ? otherInstance : instance;
    return recipient.handleRequest(request);
  }
  app = await createTestServices({ instance: { ...instance, handleRequest }, isSignedIn: false });
  draftId = (await openLink('old')).id;
  const editor = await app.services.drafts.openDraft(draftId);
  enterValues(editor, { damage: 'Broken lamp' });
  await editor.release();
  revokedTokens.add('old');
});

describe('the draft of a revoked link', () => {
  test('stays with the new link after a restart', async () => {
    await openLink('new');

    app = await app.restart({ isOnline: false });

    const editor = await app.services.drafts.openDraft((await openLink('new')).id);
    expect(editor.getValue('damage')).toBe('Broken lamp');
  });

  test('continues in a newer version that has dropped one of its lists', async () => {
    app.instance.publishForm({ ...form, version: 2, fields: [DAMAGE_FIELD] });
    app.instance.addRoute('GET /forms', () => ({ forms: [{ ...form, version: 2 }], lists: [] }));
    app.instance.addRoute('GET /lists/:id', () => createErrorReply(403, 'forbidden'));

    const editor = await app.services.drafts.openDraft((await openLink('new')).id);

    expect([editor.form.version, editor.getValue('damage')]).toEqual([2, 'Broken lamp']);
  });

  test('leaves no entry behind when it is deleted after the move', async () => {
    await app.services.drafts.deleteDraft((await openLink('new')).id);

    expect(await app.services.storage.listKeys('draft')).toEqual([]);
  });

  test('does not move to a link of another form', async () => {
    app.instance.withdrawForm(form.id);
    app.instance.publishForm({ ...form, id: 'other' });

    expect((await openLink('new')).id).not.toBe(draftId);
  });

  test('does not move to another instance with the same form id', async () => {
    expect((await openLink('new', 'other.test')).id).not.toBe(draftId);
  });
});
