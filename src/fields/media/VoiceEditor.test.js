import { LIMITS } from '@constata/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findButton, pressButton, queryButton } from '../../../dev/testing/buttons';
import { renderFormFill } from '../../../dev/testing/formFillHarness';

let app;

beforeEach(async () => {
  app = await renderFormFill([{ id: 'notes', type: 'voice' }]);
});

const listPlaybacks = () => app.adapters.audioPlayer.listPlaybacks();

function emitProgress(durationMs) {
  return act(async () => app.adapters.audioRecorder.emitProgress({ durationMs, decibels: -20 }));
}

async function startRecording(durationMs) {
  await pressButton('Record a voice note');
  await findButton('Stop and save');
  await emitProgress(durationMs);
}

async function recordNote(number = 1) {
  await startRecording(42000);
  await pressButton('Stop and save');
  await findButton(`Play voice note ${number}`);
}

test('the timer follows the recorder', async () => {
  await startRecording(65000);

  expect(screen.getByRole('timer')).toHaveTextContent('1:05');
});

test('a note is saved when it reaches the duration limit', async () => {
  await startRecording(LIMITS.voiceDurationMs);

  expect(await findButton('Play voice note 1')).toBeOnTheScreen();
});

test('regression 16: a note is saved when the phone is locked for six minutes', async () => {
  await startRecording(20000);

  await act(async () => app.adapters.appState.setActive(false));
  await emitProgress(380000);

  await findButton('Play voice note 1');
  expect(app.editor.getValue('notes')).toMatchObject([{ durationMs: 20000 }]);
  expect(app.editor.getSaveStatus()).toBe('saved');
});

test('Discard stops the recorder and attaches nothing', async () => {
  await startRecording(3000);

  await pressButton('Discard');

  await waitFor(async () => expect(await findButton('Record a voice note')).toBeEnabled());
  expect(app.adapters.audioRecorder.isRecording()).toBe(false);
  expect(app.editor.getValue('notes')).toBeNull();
});

test('a denied microphone replaces the record button with a Settings link', async () => {
  app.adapters.permissions.setStatus('microphone', 'denied');

  await pressButton('Record a voice note');

  expect(await findButton('Open Settings')).toBeOnTheScreen();
  expect(queryButton('Record a voice note')).toBeNull();
});

test('playing a note stops the other one', async () => {
  await recordNote(1);
  await recordNote(2);
  await pressButton('Play voice note 1');

  await pressButton('Play voice note 2');

  const { localUri } = app.editor.getValue('notes')[1];
  expect(listPlaybacks()).toMatchObject([{ uri: `file:///documents/${localUri}` }]);
});

test('a paused note resumes at its position', async () => {
  await recordNote();
  await pressButton('Play voice note 1');
  act(() => listPlaybacks()[0].emitProgress(7000));
  await pressButton('Pause voice note 1');

  await pressButton('Play voice note 1');

  expect(listPlaybacks()).toMatchObject([{ positionMs: 7000 }]);
});

test('a screen reader seeks in steps of five seconds', async () => {
  await recordNote();
  await pressButton('Play voice note 1');

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(listPlaybacks()).toMatchObject([{ positionMs: 5000 }]);
});
