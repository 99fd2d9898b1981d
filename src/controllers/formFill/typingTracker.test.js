import { installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildForm } from '../../../dev/testing/formBuilders';
import { createTypingTracker } from './typingTracker';

installFakeTimers();

const FORM = buildForm([
  { id: 'remarks', type: 'text' },
  { id: 'floor', type: 'reflist', listId: 'condition' },
  { id: 'cause', type: 'text' },
  { id: 'details', type: 'text', condition: { fieldId: 'cause', op: 'eq', value: 'water' } },
]);

function createTrackerAfterEdit(fieldPath, value, origin = 'user') {
  const tracker = createTypingTracker(FORM);
  tracker.recordEdits({
    edits: [{ fieldPath, value }],
    origin,
    previousValues: { remarks: 'Old' },
  });
  return tracker;
}

test('the next keystroke in the same text is a continuation', () => {
  const tracker = createTrackerAfterEdit('remarks', 'K');

  expect(tracker.isContinuation([{ fieldPath: 'remarks', value: 'Ke' }])).toBe(true);
});

test.each([
  ['another text', 'details', 'K', 'remarks'],
  ['a blank text', 'remarks', ' ', 'remarks'],
  ['an unchanged text', 'remarks', 'Old', 'remarks'],
  ['a choice', 'floor', 'ok', 'floor'],
  ['a text that a condition reads', 'cause', 'wate', 'cause'],
])('an edit after one of %s is no continuation', (_name, previousPath, value, fieldPath) => {
  const tracker = createTrackerAfterEdit(previousPath, value);

  expect(tracker.isContinuation([{ fieldPath, value: 'water' }])).toBe(false);
});

test('a remote edit, which can be a signature, ends the typing', () => {
  const tracker = createTrackerAfterEdit('remarks', 'K');

  tracker.recordEdits({ edits: [{ fieldPath: 'floor', value: 'ok' }], origin: 'remote' });

  expect(tracker.isContinuation([{ fieldPath: 'remarks', value: 'Ke' }])).toBe(false);
});

test('a pause ends the typing', () => {
  const tracker = createTrackerAfterEdit('remarks', 'K');

  jest.advanceTimersByTime(2000);

  expect(tracker.isContinuation([{ fieldPath: 'remarks', value: 'Ke' }])).toBe(false);
});
