import { getBounds } from 'geolib';

// A region is `{ lat, lon, lonSpan }`: the centre and the width of a north-up view, in degrees.
// At the scale of a building site, a linear projection is accurate to well under a pixel.

const METERS_PER_DEGREE = 111320;

const getLonScale = lat => Math.cos((lat * Math.PI) / 180);

/** Returns the degrees of latitude that one pixel covers when `region` is shown `width` pixels wide. */
function getLatPerPixel(region, { width }) {
  return (region.lonSpan * getLonScale(region.lat)) / width;
}

export function getMetersPerPixel(region, size) {
  return getLatPerPixel(region, size) * METERS_PER_DEGREE;
}

/**
 * Returns the region that centres `coordinates` in a view of the given size. They span at most
 * `fillRatio` of the view, which is at least `minSpanM` metres wide.
 */
export function fitRegion(coordinates, { width, height }, { fillRatio = 0.8, minSpanM = 1 } = {}) {
  const { minLat, maxLat, minLng, maxLng } = getBounds(coordinates);
  const lat = (minLat + maxLat) / 2;
  const lonSpan = Math.max(
    (maxLng - minLng) / fillRatio,
    ((maxLat - minLat) * width) / height / fillRatio / getLonScale(lat),
    minSpanM / METERS_PER_DEGREE / getLonScale(lat),
  );
  return { lat, lon: (minLng + maxLng) / 2, lonSpan };
}

export function convertCoordinateToPoint({ lat, lon }, region, size) {
  return {
    x: (0.5 + (lon - region.lon) / region.lonSpan) * size.width,
    y: size.height / 2 - (lat - region.lat) / getLatPerPixel(region, size),
  };
}

export function convertPointToCoordinate({ x, y }, region, size) {
  return {
    lat: region.lat + (size.height / 2 - y) * getLatPerPixel(region, size),
    lon: region.lon + (x / size.width - 0.5) * region.lonSpan,
  };
}

/** Returns the points `{ x, y }` that draw `polygon` north up and centred in a box of `size`. */
export function projectOutline(polygon, size) {
  const region = fitRegion(polygon, size);
  return polygon.map(vertex => convertCoordinateToPoint(vertex, region, size));
}
