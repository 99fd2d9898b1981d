import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { attachCapture } from '../../../dev/testing/mediaHarness';
import { FILE_DELETION_DELAY_MS } from '../media/fileCleaner';
import { createDeletedRows } from './deletedRows';

const COLUMNS = [
  { id: 'room', type: 'text' },
  { id: 'photos', type: 'photo' },
];

let app;
let editor;
let deletedRows;
let stopRecording;

installFakeTimers();
beforeEach(async () => {
  ({ app, editor } = await startAppWithDraft([{ id: 'defects', type: 'table', columns: COLUMNS }], {
    'defects.hall': { sortIndex: 0 },
    'defects.hall.room': 'Hall',
    'defects.empty': { sortIndex: 1 },
  }));
  deletedRows = createDeletedRows({ editor, retainFiles: app.services.media.retainFiles });
  stopRecording = deletedRows.startRecording();
});

const listRowIds = () => deletedRows.listAllRows('defects').map(row => row.id);
const listFiles = () => app.adapters.fileSystem.listFilePaths('media');

test('a deleted row is listed at its former index', () => {
  enterValues(editor, { 'defects.hall': null });

  expect(listRowIds()).toEqual(['hall', 'empty']);
});

test('a deleted row without an answer is not retained', () => {
  enterValues(editor, { 'defects.empty': null });

  expect(listRowIds()).toEqual(['hall']);
});

test('a row that another participant deletes is not retained', () => {
  editor.applyEdits([{ fieldPath: 'defects.hall', value: null }], 'remote');

  expect(listRowIds()).toEqual(['empty']);
});

test('a deleted row that another participant restores is listed once', () => {
  enterValues(editor, { 'defects.hall': null });

  editor.applyEdits([{ fieldPath: 'defects.hall', value: { sortIndex: 2 } }], 'remote');

  expect(listRowIds()).toEqual(['empty', 'hall']);
});

test('a photo that arrives after the deletion joins the retained row', async () => {
  enterValues(editor, { 'defects.hall': null });

  await attachCapture(app, editor, 'defects.hall.photos.a');

  expect(deletedRows.findRow('defects.hall').cells.photos).toHaveLength(1);
});

test('the file of a retained row outlasts the deletion delay', async () => {
  const photo = await attachCapture(app, editor, 'defects.hall.photos.a');

  enterValues(editor, { 'defects.hall': null });
  await advanceTime(FILE_DELETION_DELAY_MS);

  expect(listFiles()).toEqual([photo.localUri]);
});

test('the file of a deleted row is removed after the recording has stopped', async () => {
  await attachCapture(app, editor, 'defects.hall.photos.a');
  enterValues(editor, { 'defects.hall': null });
  await advanceTime(FILE_DELETION_DELAY_MS);

  stopRecording();
  await advanceTime(FILE_DELETION_DELAY_MS);

  expect(listFiles()).toEqual([]);
});
