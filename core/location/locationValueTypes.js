import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { formatNumber } from '../text/index.js';
import { validatePolygon } from './polygon.js';

// JavaScript engines differ in the last digits of their trigonometric functions.
const AREA_TOLERANCE_M2 = 0.1;

const coordinateSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export function formatCoordinate({ lat, lon }) {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

export function formatAccuracy(accuracyM) {
  return `±${formatNumber(Math.ceil(accuracyM))} m`;
}

export function formatArea(areaM2) {
  return `${formatNumber(areaM2, areaM2 < 1000 ? 1 : 0)} m²`;
}

function findAreaError({ polygon, areaM2 }) {
  const { isValid, errorCode, value } = validatePolygon(polygon);
  if (!isValid) {
    return { code: errorCode };
  }
  if (areaM2 === null) {
    return { code: 'polygonNotClosed' };
  }
  return Math.abs(areaM2 - value.areaM2) > AREA_TOLERANCE_M2 ? { code: 'invalidValue' } : null;
}

export const locationValueTypes = {
  gps: {
    schema: coordinateSchema.extend({ accuracyM: z.number().nonnegative() }),
    format: position => `${formatCoordinate(position)} (${formatAccuracy(position.accuracyM)})`,
  },
  area: {
    // `areaM2` is null while the polygon is still open.
    schema: z.strictObject({
      polygon: z.array(coordinateSchema).min(1).max(LIMITS.polygonVertexCount),
      areaM2: z.number().nullable(),
    }),
    findError: findAreaError,
    format: ({ areaM2 }) => (areaM2 === null ? '– m²' : formatArea(areaM2)),
  },
};
