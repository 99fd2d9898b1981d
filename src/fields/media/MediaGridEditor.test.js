import { LIMITS } from '@constata/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { findButton, pressButton, queryButton } from '../../../dev/testing/buttons';
import { renderFormFill } from '../../../dev/testing/formFillHarness';

const PHOTOS = { id: 'photos', type: 'photo' };

let app;

async function takePhoto() {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
}

/** Takes a photo that the picker returns only when the resolved function is called. */
async function takePendingPhoto() {
  const { mediaPicker } = app.adapters;
  const captures = await mediaPicker.pickMedia({ mediaType: 'photo' });
  let completePick;
  jest.spyOn(mediaPicker, 'pickMedia').mockReturnValue(
    new Promise(resolve => {
      completePick = () => resolve(captures);
    }),
  );
  await takePhoto();
  await waitFor(() => expect(mediaPicker.pickMedia).toHaveBeenCalled());
  return completePick;
}

test('the camera permission is requested at first use', async () => {
  app = await renderFormFill([PHOTOS]);
  expect(app.adapters.permissions.getRequestedNames()).toEqual([]);

  await takePhoto();

  await findButton('Photo 1');
  expect(app.adapters.permissions.getRequestedNames()).toEqual(['camera']);
});

test('a denied camera is offered again after it was allowed in Settings', async () => {
  app = await renderFormFill([PHOTOS]);
  const { permissions, appState } = app.adapters;
  permissions.setStatus('camera', 'denied');
  await takePhoto();
  await pressButton('Open Settings');
  expect(permissions.getSettingsOpenCount()).toBe(1);

  permissions.setStatus('camera', 'granted');
  await act(async () => appState.setActive(true));

  expect(screen.queryByText('No camera access')).toBeNull();
});

test('a gallery selection stops at maxCount', async () => {
  app = await renderFormFill([{ ...PHOTOS, maxCount: 2 }]);
  app.adapters.mediaPicker.setNextResult([{}, {}, {}]);

  await pressButton('Add a photo');
  await pressButton('Choose from the gallery');

  await screen.findByText(/The maximum for this field is 2/);
  expect(app.editor.getValue('photos')).toHaveLength(2);
  expect(queryButton('Add a photo')).toBeNull();
});

test('a gallery video over the duration limit is refused with the limit', async () => {
  app = await renderFormFill([{ id: 'videos', type: 'video' }]);
  app.adapters.mediaPicker.setNextResult([{ durationMs: LIMITS.videoDurationMs + 1000 }]);

  await pressButton('Add a video');
  await pressButton('Choose from the gallery');

  expect(await screen.findByText(/longer than 2 minutes/)).toBeOnTheScreen();
});

test('a missing camera is explained', async () => {
  app = await renderFormFill([PHOTOS]);
  app.adapters.mediaPicker.setNextResult({ code: 'cameraUnavailable' });

  await takePhoto();

  expect(await screen.findByText(/No camera is available/)).toBeOnTheScreen();
});

test('Undo restores a removed photo', async () => {
  app = await renderFormFill([PHOTOS]);
  await takePhoto();
  await pressButton('Remove photo 1');
  expect(app.editor.getValue('photos')).toEqual([]);

  await pressButton('Undo');

  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('the viewer edits the caption', async () => {
  app = await renderFormFill([PHOTOS]);
  await takePhoto();
  await pressButton('Photo 1');

  await app.user.type(await screen.findByLabelText('Caption'), 'Crack');

  expect(app.editor.getValue('photos')[0].caption).toBe('Crack');
});

test('the viewer says when another participant removes the shown photo', async () => {
  app = await renderFormFill([PHOTOS]);
  await takePhoto();
  await pressButton('Photo 1');
  const [{ id }] = app.editor.getValue('photos');

  await act(async () =>
    app.editor.applyEdits([{ fieldPath: `photos.${id}`, value: null }], 'remote'),
  );

  expect(await screen.findByText('Photo removed')).toBeOnTheScreen();
});

test('Submit waits for photos that the picker is still resizing', async () => {
  app = await renderFormFill([PHOTOS]);
  const completePick = await takePendingPhoto();
  await pressButton('Submit');

  await act(async () => completePick());

  await waitFor(() => expect(app.instance.getResponses()).toHaveLength(1));
  expect(app.instance.getResponses()[0].values.photos).toHaveLength(1);
});

test('a new row that is left while its photo is being resized keeps the photo', async () => {
  app = await renderFormFill([{ id: 'defects', type: 'table', columns: [PHOTOS] }]);
  await pressButton('Add row');
  const completePick = await takePendingPhoto();
  await pressButton('Done');

  await act(async () => completePick());

  await waitFor(() => expect(app.editor.getValue('defects')[0]?.cells.photos).toHaveLength(1));
});

test('a video field says that its video is being prepared', async () => {
  app = await renderFormFill([{ id: 'clips', type: 'video' }]);
  jest.spyOn(app.adapters.mediaPicker, 'pickMedia').mockReturnValue(new Promise(() => {}));

  await pressButton('Add a video');
  await pressButton('Record a video');

  expect(await screen.findByText(/^Preparing the video/)).toBeOnTheScreen();
});

test('a field with many photos shows the earlier ones on request', async () => {
  app = await renderFormFill([PHOTOS]);
  app.adapters.mediaPicker.setNextResult(Array(25).fill({}));
  await pressButton('Add a photo');
  await pressButton('Choose from the gallery');
  await findButton('Photo 25');
  expect(queryButton('Photo 3')).not.toBeOnTheScreen();

  await pressButton('Show earlier ones (+3)');

  expect(queryButton('Photo 1')).toBeOnTheScreen();
});
