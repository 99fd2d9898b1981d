import { buildForm } from '../../dev/testing/formBuilders.js';
import { validateResponse } from '../forms/index.js';
import { LIMITS } from '../limits.js';
import { validatePolygon } from './polygon.js';
import { projectOutline } from './region.js';

/** Converts points in metres east and north of a corner in Zurich to vertices. */
function buildVertices(...points) {
  return points.map(([east, north]) => ({
    lat: 47.3769 + north / 111178,
    lon: 8.5417 + east / 75520,
  }));
}

const RECTANGLE = buildVertices([0, 0], [20, 0], [20, 10], [0, 10]);

function getErrorCodes(plot) {
  return validateResponse(buildForm([{ id: 'plot', type: 'area' }]), { plot }).map(
    error => error.code,
  );
}

test('a rectangle of 20 m by 10 m measures 200 m²', () => {
  expect(validatePolygon(RECTANGLE).value.areaM2).toBeCloseTo(200, 0);
});

test('a U shape with two edges on one line is valid', () => {
  const vertices = buildVertices([0, 0], [9, 0], [9, 9], [6, 9], [6, 3], [3, 3], [3, 9], [0, 9]);

  expect(validatePolygon(vertices).isValid).toBe(true);
});

test('regression 18: crossing edges are refused with the reason', () => {
  const [first, second, third, fourth] = RECTANGLE;

  expect(validatePolygon([first, third, second, fourth])).toEqual({
    isValid: false,
    errorCode: 'crossingEdges',
  });
});

test('regression 18: a vertex that was tapped twice is stored once', () => {
  const [first, second, third, fourth] = RECTANGLE;

  expect(validatePolygon([first, second, second, third, fourth, first]).value.polygon).toEqual(
    RECTANGLE,
  );
});

test.each([
  ['tooFewVertices', buildVertices([0, 0], [5, 5])],
  ['emptyArea', buildVertices([0, 0], [5, 0], [9, 0])],
  ['crossingEdges', buildVertices([0, 0], [10, 0], [10, 10], [5, 0], [0, 10])],
])('validatePolygon reports %s', (errorCode, vertices) => {
  expect(validatePolygon(vertices)).toEqual({ isValid: false, errorCode });
});

test('an open polygon blocks submission', () => {
  expect(getErrorCodes({ polygon: RECTANGLE, areaM2: null })).toEqual(['polygonNotClosed']);
});

test('an area that does not match its polygon blocks submission', () => {
  expect(getErrorCodes({ polygon: RECTANGLE, areaM2: 250 })).toEqual(['invalidValue']);
});

test('the outline of a rectangle keeps its proportions', () => {
  const [southWest, , northEast] = projectOutline(RECTANGLE, { width: 100, height: 100 });

  expect((northEast.x - southWest.x) / (southWest.y - northEast.y)).toBeCloseTo(2, 1);
});

test.each([
  [LIMITS.polygonVertexCount, []],
  [LIMITS.polygonVertexCount + 1, ['invalidValue']],
])('an area of %i vertices gives the errors %j', (vertexCount, expectedCodes) => {
  const points = Array.from({ length: vertexCount }, (_, index) => [index, index ** 2 / 100]);

  expect(getErrorCodes(validatePolygon(buildVertices(...points)).value)).toEqual(expectedCodes);
});
