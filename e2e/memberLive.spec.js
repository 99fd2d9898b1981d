import { getText, getTopmostButton } from './pages/controls.js';
import { fillField, getInput, submitForm } from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import {
  getJoinLink,
  joinAsGuest,
  returnToForm,
  startSession,
  waitUntilLive,
} from './pages/liveSessionPage.js';
import { downloadReportText } from './pages/reportPage.js';
import { expect, test } from './support/fixtures.js';

let host;
let colleague;
let code;

test.beforeEach(async ({ createMember, openPhone, publishForm }) => {
  await publishForm({
    title: { en: 'Walk-through', de: 'Rundgang' },
    fields: [
      { id: 'tenant', type: 'text' },
      { id: 'internal', type: 'text', isSessionHostOnly: true },
    ],
  });
  host = await openPhone({ member: await createMember() });
  colleague = await openPhone({ member: await createMember({ displayName: 'Marie Favre' }) });
  await openForm(host, 'Walk-through');
  code = await startSession(host);
  await colleague.openLink(getJoinLink(code));
  await getTopmostButton(colleague, 'live:join.submit').click();
  await waitUntilLive(colleague);
});

test('a colleague stays connected when the host removes a guest', async ({ openPhone }) => {
  const guest = await openPhone();
  await joinAsGuest(guest, code);
  await waitUntilLive(guest);
  await getTopmostButton(host, 'live:participants.remove', { name: 'Luca Rossi' }).click();
  await getTopmostButton(host, 'live:remove.action').click();
  await expect(getText(guest, 'live:ended.removed.title')).toBeVisible();
  await returnToForm(host);

  await fillField(colleague, 'tenant', 'Rossi');

  await expect(getInput(host, 'tenant')).toHaveValue('Rossi');
});

test('a colleague gets a PDF without the host-only answers', async () => {
  await returnToForm(host);
  await fillField(host, 'tenant', 'Rossi');
  await fillField(host, 'internal', 'Late payer');
  await submitForm(host);

  const text = await downloadReportText(colleague, 'sent:report.save', 'English');

  expect(text).toContain('Rossi');
  expect(text).not.toContain('Late payer');
});
