import { getAreaOfPolygon } from 'geolib';

const MIN_VERTEX_COUNT = 3;
const MIN_AREA_M2 = 0.01;

const isSameVertex = (first, second) => first.lat === second.lat && first.lon === second.lon;

/** Drops each vertex that repeats its predecessor, and a last vertex that repeats the first. */
export function removeRepeatedVertices(vertices) {
  const distinctVertices = vertices.filter(
    (vertex, index) => index === 0 || !isSameVertex(vertex, vertices[index - 1]),
  );
  const repeatsFirstVertex =
    distinctVertices.length > 1 && isSameVertex(distinctVertices[0], distinctVertices.at(-1));
  return repeatsFirstVertex ? distinctVertices.slice(0, -1) : distinctVertices;
}

/** Returns the geodesic area in m² that `vertices` (`{ lat, lon }`, in either winding) enclose. */
export function calculatePolygonArea(vertices) {
  return getAreaOfPolygon(vertices);
}

/** Returns the edges between `vertices` as `[start, end]`; the last one closes the polygon. */
export function listEdges(vertices) {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
}

/** Returns the indexes, in listEdges, of the edges that cross or touch a non-adjacent edge. */
export function findCrossingEdgeIndexes(vertices) {
  const edges = listEdges(vertices);
  const crossingIndexes = new Set();
  edges.forEach((edge, index) => {
    const endIndex = index === 0 ? edges.length - 1 : edges.length;
    for (let otherIndex = index + 2; otherIndex < endIndex; otherIndex += 1) {
      if (doEdgesIntersect(edge, edges[otherIndex])) {
        crossingIndexes.add(index).add(otherIndex);
      }
    }
  });
  return [...crossingIndexes];
}

function doEdgesIntersect(first, second) {
  return (
    doRangesOverlap(first, second, 'lat') &&
    doRangesOverlap(first, second, 'lon') &&
    doesEdgeReachLine(first, second) &&
    doesEdgeReachLine(second, first)
  );
}

function doRangesOverlap([firstStart, firstEnd], [secondStart, secondEnd], axis) {
  return (
    Math.min(firstStart[axis], firstEnd[axis]) <= Math.max(secondStart[axis], secondEnd[axis]) &&
    Math.min(secondStart[axis], secondEnd[axis]) <= Math.max(firstStart[axis], firstEnd[axis])
  );
}

/** Returns whether the ends of an edge lie on opposite sides of a line, or on it. */
function doesEdgeReachLine([edgeStart, edgeEnd], [lineStart, lineEnd]) {
  const calculateCrossProduct = vertex =>
    (lineEnd.lon - lineStart.lon) * (vertex.lat - lineStart.lat) -
    (lineEnd.lat - lineStart.lat) * (vertex.lon - lineStart.lon);
  return calculateCrossProduct(edgeStart) * calculateCrossProduct(edgeEnd) <= 0;
}

/**
 * Returns `{ isValid: true, value }`, where `value` is the answer to an area field, or
 * `{ isValid: false, errorCode }`.
 */
export function validatePolygon(vertices) {
  const polygon = removeRepeatedVertices(vertices);
  if (polygon.length < MIN_VERTEX_COUNT) {
    return { isValid: false, errorCode: 'tooFewVertices' };
  }
  if (findCrossingEdgeIndexes(polygon).length > 0) {
    return { isValid: false, errorCode: 'crossingEdges' };
  }
  const areaM2 = Number(calculatePolygonArea(polygon).toFixed(2));
  return areaM2 < MIN_AREA_M2
    ? { isValid: false, errorCode: 'emptyArea' }
    : { isValid: true, value: { polygon, areaM2 } };
}
