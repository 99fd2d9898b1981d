import { streamResponses } from '../functions/responses/responseStore.js';
import { closeConfirmation, expectQueued, expectSent } from './pages/confirmationPage.js';
import {
  chooseSegment,
  closeRow,
  fillField,
  getCard,
  getInput,
  getRow,
  getTab,
  selectSection,
  showCard,
  submitForm,
  waitUntilSaved,
} from './pages/formFillPage.js';
import { getDraft, openDraft, openForm } from './pages/formListPage.js';
import { test as baseTest, expect } from './support/fixtures.js';

const SITE_FIELD = { id: 'site', type: 'text', required: true };

const buildTextFields = count =>
  Array.from({ length: count }, (_, index) => ({
    id: `note${index}`,
    type: 'text',
    isMultiline: true,
  }));

const test = baseTest.extend({
  /** `startDraft(fields)` publishes a form and opens a new draft of it as a new member. */
  startDraft: ({ createMember, openPhone, publishForm, serverContext }, provide) =>
    provide(async (fields, phoneOptions) => {
      const form = await publishForm({ fields });
      const phone = await openPhone({ member: await createMember(), ...phoneOptions });
      await openForm(phone, 'Test form');

      async function listSubmittedValues() {
        const range = { formId: form.id, startTime: new Date(0), endTime: new Date() };
        const submittedValues = [];
        for await (const response of streamResponses(serverContext, range)) {
          submittedValues.push(response.values);
        }
        return submittedValues;
      }
      return { phone, listSubmittedValues };
    }),
});

function applyRemoteEdits({ page }, edits) {
  return page.evaluate(async remoteEdits => {
    const { drafts, store } = window.services;
    const editor = await drafts.openDraft(store.getState().drafts.ids[0]);
    editor.applyEdits(remoteEdits, 'remote');
    await editor.release();
  }, edits);
}

test('acceptance 3: a draft keeps its progress and values when the app is killed', async ({
  startDraft,
}) => {
  const { phone } = await startDraft([
    SITE_FIELD,
    { id: 'area', type: 'number' },
    ...buildTextFields(2),
  ]);
  await fillField(phone, 'site', 'Seefeldstrasse 41');
  await fillField(phone, 'area', '82,5');
  await waitUntilSaved(phone);

  await phone.restart();

  await expect(getDraft(phone, 'Seefeldstrasse 41')).toContainText('50%');
  await openDraft(phone, 'Seefeldstrasse 41');
  await expect(getInput(phone, 'site')).toHaveValue('Seefeldstrasse 41');
  await expect(getInput(phone, 'area')).toHaveValue('82.5');
});

test('acceptance 10: a form submitted offline is sent once when the connection returns', async ({
  startDraft,
}) => {
  const { phone, listSubmittedValues } = await startDraft([SITE_FIELD]);
  await fillField(phone, 'site', 'Seefeldstrasse 41');
  await phone.setOffline(true);
  await submitForm(phone);
  await expectQueued(phone);
  await closeConfirmation(phone);
  await expect(getDraft(phone, 'Seefeldstrasse 41')).toContainText('Not sent');
  expect(await listSubmittedValues()).toEqual([]);

  await phone.setOffline(false);

  await expect(phone.page.getByText('No drafts')).toBeVisible();
  expect(await listSubmittedValues()).toEqual([{ site: 'Seefeldstrasse 41' }]);
});

test('acceptance 11: a required field whose condition is false does not block Submit', async ({
  startDraft,
}) => {
  const condition = { fieldId: 'hasDamage', op: 'eq', value: 'yes' };
  const { phone, listSubmittedValues } = await startDraft([
    { id: 'hasDamage', type: 'reflist', listId: 'yes-no' },
    { id: 'details', type: 'text', required: true, condition },
  ]);
  await chooseSegment(phone, 'hasDamage', 'Yes');
  await submitForm(phone);
  await expect(getCard(phone, 'details')).toContainText('Please fill in this field.');

  await chooseSegment(phone, 'hasDamage', 'No');
  await expect(getCard(phone, 'details')).toBeHidden();
  await submitForm(phone);

  await expectSent(phone);
  expect(await listSubmittedValues()).toEqual([{ hasDamage: 'no' }]);
});

test('regression 2: 1 April picked at 00:30 in Zurich is 1 April in UTC−5', async ({
  startDraft,
}) => {
  const fields = [SITE_FIELD, { id: 'today', type: 'date' }, { id: 'picked', type: 'date' }];
  const { phone, listSubmittedValues } = await startDraft(fields, {
    timezoneId: undefined,
  });
  const session = await phone.context.newCDPSession(phone.page);
  const firstOfApril = phone.page.getByRole('radio', { name: '1 April 2026', exact: true });
  const calendarButton = getCard(phone, 'picked').getByRole('button', { name: 'Open calendar' });
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Zurich' });
  await phone.page.clock.setSystemTime('2026-04-01T00:30:00+02:00');
  await fillField(phone, 'site', 'Seefeld');
  await getCard(phone, 'today').getByRole('button', { name: 'Today' }).click();
  await calendarButton.click();
  await firstOfApril.click();
  await expect(getInput(phone, 'picked')).toHaveValue('01.04.2026');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Bogota' });
  await calendarButton.click();

  await expect(firstOfApril).toBeChecked();
  await firstOfApril.click();
  await submitForm(phone);
  await expectSent(phone);
  expect(await listSubmittedValues()).toMatchObject([
    { today: '2026-04-01', picked: '2026-04-01' },
  ]);
});

test('Submit scrolls to an error far off screen', async ({ startDraft }) => {
  const { phone } = await startDraft(buildTextFields(400).toSpliced(300, 0, SITE_FIELD));

  await submitForm(phone);

  await expect(getCard(phone, 'site')).toBeInViewport({ ratio: 1 });
});

test('Submit shows an error in the last column of a row far off screen', async ({ startDraft }) => {
  const columns = [...buildTextFields(20), SITE_FIELD];
  const { phone } = await startDraft([{ id: 'visits', type: 'table', columns }]);
  const rowEdits = Array.from({ length: 200 }, (_, sortIndex) => [
    { fieldPath: `visits.row${sortIndex}`, value: { sortIndex } },
    { fieldPath: `visits.row${sortIndex}.site`, value: sortIndex === 149 ? null : 'Seefeld' },
  ]);
  await showCard(phone, 'visits');
  await applyRemoteEdits(phone, rowEdits.flat());

  await submitForm(phone);

  await expect(getCard(phone, 'site')).toBeInViewport({ ratio: 1 });
  await closeRow(phone);
  await expect(getRow(phone, 'visits', 150)).toBeInViewport({ ratio: 1 });
});

test.describe('a form with 40 sections', () => {
  async function openLongForm({ createMember, openPhone, publishForm }) {
    const fields = [...buildTextFields(39), SITE_FIELD];
    const sections = fields.map(({ id }) => ({ id, title: { en: id }, firstFieldId: id }));
    await publishForm({ fields, sections });
    const phone = await openPhone({ member: await createMember() });
    await openForm(phone, 'Test form');
    return phone;
  }

  test('scrolling the tabs reaches the last', async ({ createMember, openPhone, publishForm }) => {
    const phone = await openLongForm({ createMember, openPhone, publishForm });

    await selectSection(phone, 'site');

    await expect(getCard(phone, 'site')).toBeVisible();
  });

  test('Submit scrolls to the tab of the error', async ({
    createMember,
    openPhone,
    publishForm,
  }) => {
    const phone = await openLongForm({ createMember, openPhone, publishForm });

    await submitForm(phone);

    await expect(getTab(phone, 'site')).toBeInViewport({ ratio: 0.9 });
  });
});

test('a remote edit of the focused field does not move the cursor', async ({ startDraft }) => {
  const { phone } = await startDraft([SITE_FIELD]);
  await fillField(phone, 'site', 'crack!');
  await phone.page.keyboard.press('ArrowLeft');

  await applyRemoteEdits(phone, [{ fieldPath: 'site', value: 'deep crack!' }]);
  await expect(getInput(phone, 'site')).toHaveValue('deep crack!');
  await phone.page.keyboard.type('s');

  await expect(getInput(phone, 'site')).toHaveValue('deep cracks!');
});

test('fields that a remote edit reveals above do not move or blur the focused input', async ({
  startDraft,
}) => {
  const condition = { fieldId: 'site', op: 'filled' };
  const notes = buildTextFields(40).map((field, index) =>
    index < 5 ? { ...field, condition } : field,
  );
  const { phone } = await startDraft([SITE_FIELD, ...notes]);
  const input = getInput(phone, 'note20');
  await fillField(phone, 'note20', 'crack');
  await waitUntilSaved(phone);
  const initialBounds = await input.boundingBox();

  await applyRemoteEdits(phone, [{ fieldPath: 'site', value: 'Seefeld' }]);

  await expect(phone.page.getByRole('heading', { name: 'Seefeld' })).toBeVisible();
  await expect(input).toBeFocused();
  expect(await input.boundingBox()).toEqual(initialBounds);
});
