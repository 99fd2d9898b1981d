import { buildPhoto, LOCAL_PROPERTIES, REMOTE_KEY } from '../../dev/testing/liveAttachments.js';
import { LIMITS } from '../limits.js';
import { decodeEditDocument, isEditOversized } from './editDocuments.js';

const form = {
  fields: [
    { id: 'remarks', type: 'text' },
    { id: 'internal', type: 'text', isSessionHostOnly: true },
    { id: 'photos', type: 'photo' },
    { id: 'keys', type: 'table', columns: [{ id: 'count', type: 'number' }] },
  ],
};

function decodeValue(fieldPath, value) {
  return decodeEditDocument(form, { id: `guest-1~phone~${fieldPath}`, value, logicalTimestamp: 7 });
}

test('decodeEditDocument reads the editor, device and path from the document id', () => {
  expect(decodeValue('remarks', '"Scratch"')).toEqual({
    editorId: 'guest-1',
    deviceId: 'phone',
    fieldPath: 'remarks',
    value: 'Scratch',
    logicalTimestamp: 7,
  });
});

test.each([
  ['an unknown field', 'unknown', '"text"'],
  ['a value of another type', 'remarks', '{"a":1}'],
  ['a value that is not JSON', 'remarks', 'Scratch'],
  ['a row that is not JSON', 'keys.a', '{'],
  ['a host-only field', 'internal', '"text"'],
  ['a whole table', 'keys', '[]'],
  ['a reserved row id', 'keys.__proto__', '{"sortIndex":0}'],
  ['an attachment that was not uploaded', 'photos.a', JSON.stringify(buildPhoto())],
])('decodeEditDocument ignores %s', (_description, fieldPath, value) => {
  expect(decodeValue(fieldPath, value)).toBeNull();
});

test('decodeEditDocument removes a local file path from an attachment', () => {
  const photo = buildPhoto({ remoteKey: REMOTE_KEY });

  const edit = decodeValue('photos.a', JSON.stringify({ ...photo, ...LOCAL_PROPERTIES }));

  expect(edit.value).toEqual(photo);
});

test('the longest text fits in an edit even if every character is escaped', () => {
  expect(isEditOversized({ value: '\u0001'.repeat(LIMITS.textLength) })).toBe(false);
});
