import { createPathListeners } from './pathListeners';

function addListenerAt(fieldPath) {
  const listeners = createPathListeners();
  const listener = jest.fn();
  return { listeners, listener, removeListener: listeners.addListener(listener, fieldPath) };
}

test.each([
  ['its own path', 'keys.row1', 'keys.row1'],
  ['a cell of its row', 'keys.row1', 'keys.row1.count'],
  ['the row of its cell', 'keys.row1.count', 'keys.row1'],
])('a listener is notified of an edit at %s', (_name, fieldPath, editedPath) => {
  const { listeners, listener } = addListenerAt(fieldPath);

  listeners.notifyEditedPaths([{ fieldPath: 'note' }, { fieldPath: editedPath }]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['keys.row10', undefined])('an edit at keys.row1 skips fieldPath %s', fieldPath => {
  const { listeners, listener } = addListenerAt(fieldPath);

  listeners.notifyEditedPaths([{ fieldPath: 'keys.row1' }]);

  expect(listener).not.toHaveBeenCalled();
});

test.each(['note', undefined])('notifyAllListeners includes fieldPath %s', fieldPath => {
  const { listeners, listener } = addListenerAt(fieldPath);

  listeners.notifyAllListeners();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a removed listener is not notified', () => {
  const { listeners, listener, removeListener } = addListenerAt('note');

  removeListener();
  listeners.notifyEditedPaths([{ fieldPath: 'note' }]);
  listeners.notifyAllListeners();

  expect(listener).not.toHaveBeenCalled();
});
