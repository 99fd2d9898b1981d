import { getButton } from './pages/controls.js';
import {
  addRow,
  closeRow,
  fillField,
  getCard,
  getRow,
  getRowButton,
} from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import { test as baseTest, expect } from './support/fixtures.js';

const TABLE = { id: 'keys', type: 'table', columns: [{ id: 'door', type: 'text' }] };

const test = baseTest.extend({
  /** A phone with animations, whose open draft has the rows Cellar and Attic. */
  async phone({ createMember, openPhone, publishForm }, provide) {
    await publishForm({ fields: [TABLE] });
    const phone = await openPhone({ member: await createMember(), reducedMotion: 'no-preference' });
    await openForm(phone, 'Test form');
    for (const door of ['Cellar', 'Attic']) {
      await addRow(phone, 'keys');
      await fillField(phone, 'door', door);
      await closeRow(phone);
    }
    await provide(phone);
  },
});

test('a second tap on Delete does not delete the next row', async ({ phone }) => {
  await getRowButton(phone, 'keys', 1, 'deleteRow').dblclick({ delay: 100 });

  await expect(getButton(phone, 'fields:table.deleteRow', { title: 'Attic' })).toBeVisible();
});

test('a second tap on Add row adds no second row', async ({ phone }) => {
  await getButton(phone, 'fields:table.addRow').dblclick();
  await fillField(phone, 'door', 'Garage');
  await closeRow(phone);

  await expect(getCard(phone, 'keys')).toContainText('3 rows');
});

test('the rows after a deleted one are renumbered', async ({ phone }) => {
  await getRowButton(phone, 'keys', 1, 'deleteRow').click();

  await expect(getRow(phone, 'keys', 1)).toContainText('Attic');
});

test('a swipe from the left edge closes the row editor', async ({ phone }) => {
  const { mouse } = phone.page;
  await addRow(phone, 'keys');
  // Hovering waits for the end of the transition.
  await getButton(phone, 'common:done').hover();

  await mouse.move(8, 400);
  await mouse.down();
  await mouse.move(160, 400, { steps: 8 });
  await mouse.up();

  await expect(getButton(phone, 'fields:table.addRow')).toBeVisible();
});
