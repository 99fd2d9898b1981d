import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage';
import { createJsonStorage } from './jsonStorage';

const LARGE_TEXT = '🏠'.repeat(1000000);

async function storeLargeText() {
  const keyValueStorage = createFakeKeyValueStorage();
  const storage = createJsonStorage(keyValueStorage);
  await storage.setLargeItem('list', LARGE_TEXT);
  return { storage, entries: keyValueStorage.entries };
}

test('every entry of a large item stays under 2 MB', async () => {
  const { entries } = await storeLargeText();

  expect(Math.max(...[...entries.values()].map(text => Buffer.byteLength(text)))).toBeLessThan(
    2000000,
  );
});

test('a large item reads back whole after its entries were encoded as UTF-8', async () => {
  const { storage, entries } = await storeLargeText();
  entries.forEach((text, key) => entries.set(key, Buffer.from(text).toString()));

  expect((await storage.getLargeItem('list')) === LARGE_TEXT).toBe(true);
});
