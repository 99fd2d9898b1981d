import { annotationsSchema, createAnnotation, getAnnotationPaths } from './annotations.js';

function getPath(shape, coordinates) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return getAnnotationPaths({
    width: 1000,
    height: 750,
    annotations: [{ shape, color: 'red', points }],
  })[0];
}

const LONG_DRAG = Array.from({ length: 1000 }, (_, index) => ({ x: index + 0.2, y: 2 * index }));

test('an arrow has its head at the end of the drag', () => {
  expect(
    getPath('arrow', [
      [100, 100],
      [500, 400],
    ]).pathData,
  ).toBe('M100 100 L500 400 M482 359 L500 400 L455 395');
});

test('a circle fills the dragged rectangle', () => {
  expect(
    getPath('circle', [
      [500, 300],
      [100, 100],
    ]).pathData,
  ).toBe('M500 200 A200 100 0 0 0 100 200 A200 100 0 0 0 500 200 Z');
});

test('a freehand line curves from its first to its last point', () => {
  expect(
    getPath('freehand', [
      [0, 0],
      [100, 0],
      [100, 100],
    ]).pathData,
  ).toBe('M0 0 Q100 0 100 50 L100 100');
});

test('an arrow keeps only the rounded ends of a drag', () => {
  const { points } = createAnnotation({ shape: 'arrow', color: 'red', dragPoints: LONG_DRAG });

  expect(points).toEqual([
    { x: 0, y: 0 },
    { x: 999, y: 1998 },
  ]);
});

test('a long freehand drag is thinned out to a valid annotation', () => {
  const annotation = createAnnotation({ shape: 'freehand', color: 'red', dragPoints: LONG_DRAG });

  expect(annotationsSchema.safeParse([annotation]).success).toBe(true);
});

test('a colour outside the palette is refused, so that no text reaches the SVG', () => {
  const annotation = createAnnotation({
    shape: 'arrow',
    color: '"/><text>',
    dragPoints: LONG_DRAG,
  });

  expect(annotationsSchema.safeParse([annotation]).success).toBe(false);
});
