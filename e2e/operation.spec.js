import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { execa } from 'execa';
import sharp from 'sharp';
import { LINK_BASE_URL, PROJECT_ID } from '../dev/localInstance.js';
import { EMULATOR_ENVIRONMENT, ROOT_DIRECTORY } from '../dev/scripts/environment.js';
import { seedLocalInstance } from '../dev/seed/seedInstance.js';
import { deleteAllDocuments } from '../dev/testing/serverDocuments.js';
import { expectSent } from './pages/confirmationPage.js';
import { fillField, showCard, submitForm } from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import { addFromGallery } from './pages/mediaPage.js';
import { createSamplePhotos } from './pages/sampleMedia.js';
import { enrolSecondFactor, enterWorkspaceAddress, submitPassword } from './pages/signInPage.js';
import { expect, test } from './support/fixtures.js';

const CREDENTIALS = { email: 'claire@regie.example', password: 'correct horse battery' };
const FORM = {
  id: 'cellar',
  title: { en: 'Cellar inspection' },
  visibleToRoles: ['inspector'],
  fields: [
    { id: 'building', type: 'text', label: { en: 'Building' }, required: true },
    { id: 'humidity', type: 'number', label: { en: 'Humidity' }, unit: '%' },
    { id: 'photos', type: 'photo', label: { en: 'Photos' } },
  ],
};

test.beforeEach(() => deleteAllDocuments(PROJECT_ID));
test.afterEach(async ({ serverContext }) => {
  await deleteAllDocuments(PROJECT_ID);
  await seedLocalInstance(serverContext);
});

/** Runs `npm run admin -- <command> <values…>` and returns its output. */
async function runAdmin(command, ...values) {
  const npmArguments = ['run', '--silent', 'admin', '--', ...command.split(' '), ...values];
  const options = { cwd: ROOT_DIRECTORY, env: EMULATOR_ENVIRONMENT };
  return (await execa('npm', npmArguments, options)).stdout;
}

async function setPassword(browserContext, invitationLink) {
  const page = await browserContext.newPage();
  await page.goto(invitationLink.replace(LINK_BASE_URL, '/api'));
  await page.getByLabel('New password').fill(CREDENTIALS.password);
  await page.getByLabel('Repeat password').fill(CREDENTIALS.password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await page.close();
}

test('an organisation goes from an empty instance to an export @exclusive', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await test.step('configure the instance', () =>
    runAdmin('instance configure --require-2fa --name', 'Régie du Lac'));

  await test.step('invite a member, who sets a password', async () => {
    const command = `members invite ${CREDENTIALS.email} --roles inspector --name`;
    const output = await runAdmin(command, 'Claire Favre');
    await setPassword(phone.context, output.match(/https:\S+/)[0]);
  });

  await test.step('sign in and enrol a second factor', async () => {
    await enterWorkspaceAddress(phone.page);
    await submitPassword(phone.page, CREDENTIALS);
    await enrolSecondFactor(phone.page);
    await expect(phone.page.getByText('No forms yet')).toBeVisible();
  });

  await test.step('publish a form, which appears in the open list', async () => {
    const formPath = test.info().outputPath('cellar.json');
    await writeFile(formPath, JSON.stringify(FORM));
    await runAdmin('forms publish', formPath);
    await openForm(phone, 'Cellar inspection');
  });

  await test.step('fill it in and submit it', async () => {
    await fillField(phone, 'building', 'Rue du Rhône 12');
    await fillField(phone, 'humidity', '62,5');
    await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));
    await submitForm(phone);
    await expectSent(phone);
  });

  await test.step('export the response', async () => {
    const outputDirectory = test.info().outputPath('export');
    await runAdmin('responses export cellar --output', outputDirectory);

    const csv = await readFile(path.join(outputDirectory, 'responses.csv'));
    const rows = parse(csv, { bom: true, delimiter: ';', columns: true });
    expect(rows).toMatchObject([
      {
        submittedBy: 'Claire Favre',
        'Building [building]': 'Rue du Rhône 12',
        'Humidity (%) [humidity]': '62.5',
      },
    ]);
    const photo = sharp(path.join(outputDirectory, rows[0]['Photos [photos]']));
    expect(await photo.metadata()).toMatchObject({ format: 'jpeg' });
  });
});
