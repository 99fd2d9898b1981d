import { mapCursorIndex } from './mapCursorIndex';

// "|" marks the cursor.
test.each([
  ['text is appended after it', 'crack| in wall', 'crack| in wall, 5 cm'],
  ['text is inserted before it', 'crack| in wall', 'deep crack| in wall'],
  ['text is removed before it', 'deep crack| in wall', 'crack| in wall'],
  ['the text is replaced', 'cra|ck', 'sta|in'],
  ['the text becomes shorter than its index', 'crack in| wall', 'hole|'],
])('mapCursorIndex keeps the cursor in place when %s', (_, before, expected) => {
  const removeMark = text => text.replace('|', '');

  const cursorIndex = mapCursorIndex(before.indexOf('|'), removeMark(before), removeMark(expected));

  expect(cursorIndex).toBe(expected.indexOf('|'));
});
